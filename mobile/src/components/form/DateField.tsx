import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerButton } from './PickerButton';

// The calendar library is large, and start-up never needs it.
const DayCalendar = lazy(async () => ({ default: (await import('./DayCalendar')).DayCalendar }));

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
          <Suspense fallback={<ActivityIndicator aria-label="Loading the calendar" />}>
            <DayCalendar
              selected={day}
              opensAt={day ?? opensAt ?? new Date().toISOString().slice(0, 10)}
              onPick={(picked) => {
                onChange(picked);
                close();
              }}
            />
          </Suspense>
        </Dialog>
      )}
    </FieldFrame>
  );
}
