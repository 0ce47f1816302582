import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { currentDay } from '../../device/clock';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { DayCalendar } from './DayCalendar';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { memoField } from './memoField';
import { PickerButton } from './PickerButton';

interface Props<Values extends FieldValues, Parsed> extends FieldProps<Values, Parsed> {
  placeholder?: string;
  /** Where the calendar opens while no date is chosen. */
  opensAt?: Day;
  /** How the chosen day is written. */
  format?: (day: Day) => string;
  /** Offers a way back to no date. */
  clearLabel?: string;
}

/** Holds a Day, or '' for none. */
export const DateField = memoField(function DateField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  placeholder = 'Choose a date',
  opensAt,
  format = formatDate,
  clearLabel,
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const day: Day | undefined = value || undefined;
  const close = (): void => setOpen(false);
  const pick = (picked: Day): void => {
    onChange(picked);
    close();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error?.message}>
      <PickerButton
        ref={ref}
        label={label}
        text={day && format(day)}
        placeholder={placeholder}
        isInvalid={error !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog
          visible
          title={label}
          onClose={close}
          actions={
            <>
              {clearLabel && day ? (
                <Button label={clearLabel} kind="text" onPress={() => pick('')} />
              ) : null}
              <Button label="Close" kind="text" onPress={close} />
            </>
          }
        >
          <DayCalendar selected={day} opensAt={day ?? opensAt ?? currentDay()} onPick={pick} />
        </Dialog>
      )}
    </FieldFrame>
  );
});
