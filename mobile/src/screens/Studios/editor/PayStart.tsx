import type { PayRule } from '@classbook/core/studios/payRule';
import { addDays, addMonths, type Day } from '@classbook/core/time/days';
import { formatDate, formatDayMonth } from '@classbook/core/time/format';
import { periodOf } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { DateField } from '../../../components/form/DateField';
import type { StudioControl } from './studioForm';

interface Props {
  control: StudioControl;
  rules: readonly PayRule[];
  today: Day;
}

/** The day on which new pay starts, with the likeliest ones a tap away. */
export function PayStart({ control, rules, today }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: 'pay.from' }).field;
  const thisMonth = periodOf('month', today).from;
  const likely = [...new Set([thisMonth, today, addMonths(thisMonth, 1)])];
  const [next] = rules.flatMap(({ from }) => (from !== null && from > value ? from : [])).sort();
  return (
    <>
      <DateField
        control={control}
        name="pay.from"
        label="New pay starts on"
        hint={
          next && `It lasts until ${formatDate(addDays(next, -1))}, when the next change starts.`
        }
      />
      <ChipRow label="Likely start dates" role="radiogroup">
        {likely.map((day) => (
          <Chip
            key={day}
            role="radio"
            label={day === today ? 'Today' : formatDayMonth(day)}
            chosen={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </ChipRow>
    </>
  );
}
