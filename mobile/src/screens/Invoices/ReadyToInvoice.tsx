import { sumBy } from '@classbook/core/collections';
import { formatMoney } from '@classbook/core/money/currency';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { EdgeRow } from '../../components/common/EdgeRow';
import { SectionLabel } from '../../components/common/SectionLabel';
import { AmountLine } from '../../components/invoices/AmountLine';
import { useAccount } from '../../data/account';
import { useNavigate } from '../../navigation/routes';
import { chargeOf, paramsFor, type Payer } from './payers';

export function ReadyToInvoice({ payers }: { payers: Payer[] }): ReactElement | null {
  const { currency } = useAccount();
  const navigation = useNavigate();
  const ready = payers.filter(({ billable }) => billable.length > 0);
  if (ready.length === 0) return null;
  const total = sumBy(ready, ({ billable }) => sumBy(billable, chargeOf));
  return (
    <>
      <SectionLabel title="Ready to invoice" detail={formatMoney(total, currency)} />
      {ready.map((payer) => {
        const { key, name, colour, billable } = payer;
        const amount = formatMoney(sumBy(billable, chargeOf), currency);
        const count = countClasses(billable.length);
        return (
          <EdgeRow
            key={key}
            colour={colour}
            label={`Invoice ${name}, ${count}, ${amount}`}
            onPress={() => navigation.navigate('NewInvoice', paramsFor(payer))}
          >
            <AmountLine title={name} detail={count} amount={amount} />
          </EdgeRow>
        );
      })}
    </>
  );
}
