import { datedIn, RECEIPT_KINDS, sumOf, type Receipt } from '@classbook/core/earnings/ledger';
import { quartersOf } from '@classbook/core/earnings/taxYear';
import { formatRange } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { HeadlineCard } from '../../../components/common/HeadlineCard';
import { Loaded } from '../../../components/common/Loaded';
import { ProblemText } from '../../../components/common/ProblemText';
import { Screen } from '../../../components/common/Screen';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Figure, FigureRow, LeadFigure } from '../../../components/earnings/Figure';
import { MoneyRow, MoneyRows } from '../../../components/earnings/MoneyRow';
import { shareTaxYear, useReceipts } from '../../../data/earnings';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/routes';
import { EntryList } from '../EntryList';
import { PeriodArrows } from '../PeriodPicker';
import { useMoney } from '../useMoney';
import { usePeriod } from '../usePeriod';
import { YearStart } from './YearStart';

const HELP =
  'Money by the day that it reached you, less refunds: payments on invoices, classes paid ' +
  'directly, and bookings and tickets. So March classes paid in April count in April. The CSV ' +
  'has a row for each payment, for your accountant.';

function Received({ year, receipts }: { year: DayRange; receipts: Receipt[] }): ReactElement {
  const money = useMoney();
  const [opened, setOpened] = useState<string | null>(null);
  const quarters = quartersOf(year).map((range, index) => ({
    range,
    name: `Quarter ${index + 1}`,
    entries: datedIn(receipts, range),
  }));
  const open = quarters.find(({ range }) => range.from === opened);
  const sources = Object.entries(RECEIPT_KINDS)
    .map(([kind, label]) => ({ label, own: receipts.filter((one) => one.kind === kind) }))
    .filter(({ own }) => own.length > 0);
  return (
    <>
      <HeadlineCard>
        <LeadFigure label="Received" value={money(sumOf(receipts))} detail={formatRange(year)} />
        {sources.length > 1 && (
          <FigureRow>
            {sources.map(({ label, own }) => (
              <Figure key={label} label={label} value={money(sumOf(own))} tone="paid" />
            ))}
          </FigureRow>
        )}
      </HeadlineCard>
      <SectionLabel title="By quarter" />
      <MoneyRows>
        {quarters.map(({ range, name, entries }) => (
          <MoneyRow
            key={name}
            name={name}
            amount={money(sumOf(entries))}
            detail={formatRange(range)}
            tone={range === open?.range ? 'accentText' : undefined}
            onPress={
              entries.length > 0
                ? () => setOpened(range === open?.range ? null : range.from)
                : undefined
            }
          />
        ))}
      </MoneyRows>
      {open && (
        <EntryList
          key={opened}
          title={open.name}
          total={sumOf(open.entries)}
          entries={open.entries}
        />
      )}
    </>
  );
}

export function TaxYearScreen({ navigation }: ScreenProps<'TaxYear'>): ReactElement {
  const picking = usePeriod('taxYear');
  const year = picking.period.range;
  const state = useReceipts(year);
  const { run, busy, problem } = useAction();
  return (
    <Screen
      title="Tax year"
      help={HELP}
      onBack={navigation.goBack}
      onRefresh={state.retry}
      footer={
        <Button
          grow
          label="Share CSV"
          busy={busy}
          onPress={() => void run(() => shareTaxYear(year))}
        />
      }
    >
      <PeriodArrows {...picking} />
      <ProblemText problem={problem} />
      <Loaded state={state}>{(receipts) => <Received year={year} receipts={receipts} />}</Loaded>
      <YearStart first={year.from} />
    </Screen>
  );
}
