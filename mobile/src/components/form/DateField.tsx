import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import type * as CalendarModule from './DayCalendar';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerButton } from './PickerButton';

// Start-up never needs the calendar library, so it is run on first use. Not import(): in a browser
// that is a download, which would fail with no connection.
function LazyCalendar(props: ComponentProps<typeof CalendarModule.DayCalendar>): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { DayCalendar } = require('./DayCalendar') as typeof CalendarModule;
  return <DayCalendar {...props} />;
}

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  placeholder?: string;
  /** Where the calendar opens while no date is chosen. */
  opensAt?: Day;
}

/** Holds a Day, or '' for none. */
export function DateField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  placeholder = 'Choose a date',
  opensAt,
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const day: Day | undefined = value || undefined;
  const close = (): void => setOpen(false);

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <PickerButton
        ref={ref}
        label={label}
        text={day && formatDate(day)}
        placeholder={placeholder}
        isInvalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          visible
          title={label}
          onClose={close}
          actions={<Button label="Close" kind="text" onPress={close} />}
        >
          <LazyCalendar
            selected={day}
            opensAt={day ?? opensAt ?? new Date().toISOString().slice(0, 10)}
            onPick={(picked) => {
              onChange(picked);
              close();
            }}
          />
        </Dialog>
      )}
    </FieldFrame>
  );
}
