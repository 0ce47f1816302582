import { nameTaxYear, taxYearOf } from '@classbook/core/earnings/taxYear';
import { addDays } from '@classbook/core/time/days';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Dialog } from '../../../components/common/Dialog';
import { MenuRow } from '../../../components/common/MenuRow';
import { ProblemText } from '../../../components/common/ProblemText';
import { useAccount } from '../../../data/account';
import { useHomeToday } from '../../../data/invoices';
import { shareCsv } from '../../../data/invoiceSending';
import { useAction } from '../../../hooks/useAction';

export function ExportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { taxYearStart } = useAccount();
  const thisYear = taxYearOf(useHomeToday(), taxYearStart);
  const years = [thisYear, taxYearOf(addDays(thisYear.from, -1), taxYearStart)];
  const [chosenFrom, setChosenFrom] = useState<string>();
  const range = years.find(({ from }) => from === chosenFrom);
  const { run, busy, problem } = useAction();

  return (
    <Dialog
      visible
      title="Export for a spreadsheet"
      onClose={onClose}
      actions={<Button kind="text" label="Close" busy={busy} onPress={onClose} />}
    >
      <ChipRow label="Dates" role="radiogroup">
        {[undefined, ...years].map((year) => (
          <Chip
            key={year?.from ?? 'all'}
            role="radio"
            label={year ? `Tax year ${nameTaxYear(year)}` : 'Everything'}
            chosen={year === range}
            onPress={() => setChosenFrom(year?.from)}
          />
        ))}
      </ChipRow>
      <MenuRow
        icon="invoices"
        label="Invoices"
        detail="One row each, by issue date"
        onPress={() => void run(() => shareCsv('invoices', range))}
      />
      <MenuRow
        icon="bank"
        label="Payments"
        detail="Money in and out, by the day it was paid"
        onPress={() => void run(() => shareCsv('payments', range))}
      />
      <ProblemText problem={problem} />
    </Dialog>
  );
}
