import { sumBy } from '@classbook/core/collections';
import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { Unbilled } from '@classbook/core/invoices/ready';
import { isReady, standingsOf, unpaidOf } from '@classbook/core/invoices/standings';
import { formatMoney } from '@classbook/core/money/currency';
import { countOf } from '@classbook/core/words';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Bounded } from '../../../components/common/Bounded';
import { Button } from '../../../components/common/Button';
import { MoneyStrip } from '../../../components/common/MoneyStrip';
import { RuledList } from '../../../components/invoices/RuledList';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { useAccount } from '../../../data/account';
import { useNavigate } from '../../../navigation/routes';
import { usePayerColour } from '../payerLook';
import { PaymentDialog } from '../paying/PaymentDialog';
import { PayerRow } from './PayerRow';

const FIRST_PAYERS = 8;

interface Props {
  invoices: InvoiceSummary[];
  unbilled: Unbilled[];
}

function OverviewOf({ invoices, unbilled }: Props): ReactElement {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const colourOf = usePayerColour();
  const [paying, setPaying] = useState<InvoiceSummary[] | null>(null);
  const standings = useMemo(() => standingsOf(invoices, unbilled), [invoices, unbilled]);
  const ready = standings.filter(isReady);
  const draftCount = invoices.filter(({ status }) => status === 'draft').length;
  const sum = (field: 'owed' | 'overdue' | 'ready'): number =>
    sumBy(standings, (each) => each[field]);

  return (
    <>
      <MoneyStrip
        currency={currency}
        cells={[
          { label: 'Owed', value: sum('owed'), tone: 'owed' },
          { label: 'Overdue', value: sum('overdue'), tone: 'destructive' },
        ]}
      />
      {standings.length > 0 && (
        <>
          <SectionLabel
            title={ready.length > 0 ? 'Ready to invoice' : 'Waiting to be paid'}
            detail={ready.length > 0 ? formatMoney(sum('ready'), currency) : undefined}
          />
          <Bounded items={standings} first={FIRST_PAYERS}>
            {(shown) => (
              <RuledList label="Studios and clients">
                {shown.map((standing) => (
                  <PayerRow
                    key={standing.key}
                    standing={standing}
                    colour={colourOf(standing)}
                    currency={currency}
                    onPay={() => setPaying(unpaidOf(invoices, standing.key))}
                  />
                ))}
              </RuledList>
            )}
          </Bounded>
        </>
      )}
      {ready.length + draftCount > 1 && (
        <Button
          label={
            ready.length > 0
              ? 'Month end: invoice everyone'
              : `Month end: send ${countOf(draftCount, 'draft')}`
          }
          kind="outlined"
          onPress={() => navigation.navigate('MonthEnd')}
        />
      )}
      {paying && <PaymentDialog invoices={paying} onClose={() => setPaying(null)} />}
    </>
  );
}

export const Overview = memo(OverviewOf);
