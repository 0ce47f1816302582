import { partsOf, type Day } from '@classbook/core/time/days';
import { monthName } from '@classbook/core/time/format';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Dialog } from '../../../components/common/Dialog';
import { MenuRow } from '../../../components/common/MenuRow';
import { ProblemText } from '../../../components/common/ProblemText';
import { DayCalendar } from '../../../components/form/DayCalendar';
import { updateAccount } from '../../../data/account';
import { useAction } from '../../../hooks/useAction';

const COMMON_STARTS = ['01-01', '03-01', '04-01', '04-06', '07-01'];

const nameOf = (day: Day): string => `${partsOf(day).date} ${monthName(day)}`;

/** Shows the day on which her tax year starts, and lets her change it. */
export function YearStart({ first }: { first: Day }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { run, problem } = useAction();
  const close = (): void => setOpen(false);

  async function pick(day: Day): Promise<void> {
    // Three years in four have no 29 February.
    const taxYearStart = day.endsWith('02-29') ? '03-01' : day.slice(5);
    if (await run(() => updateAccount({ taxYearStart }))) close();
  }

  return (
    <Card>
      <MenuRow
        icon="schedule"
        label="Your tax year starts"
        detail={nameOf(first)}
        onPress={() => setOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title="Your tax year starts"
        onClose={close}
        actions={<Button kind="text" label="Close" onPress={close} />}
      >
        <ProblemText problem={problem} />
        <ChipRow role="radiogroup" label="Common days">
          {COMMON_STARTS.map((start) => first.slice(0, 5) + start).map((day) => (
            <Chip
              key={day}
              role="radio"
              label={nameOf(day)}
              chosen={day === first}
              onPress={() => void pick(day)}
            />
          ))}
        </ChipRow>
        <DayCalendar selected={first} opensAt={first} onPick={(day) => void pick(day)} />
      </Dialog>
    </Card>
  );
}
