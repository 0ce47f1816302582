import { toAmount } from '@classbook/core/money/amount';
import { valueOf } from '@classbook/core/earnings/classValue';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/common/Notice';
import { useAccount } from '../../../data/account';
import { useNavigate } from '../../../navigation/routes';

/** Says so when a class is no longer worth what its invoice line charges. */
export function InvoiceNotice({ session }: { session: Session }): ReactElement | null {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const { invoiceId, invoicedAmount, cancellationFee } = session;
  const worth = cancellationFee ?? toAmount(valueOf(session));
  if (invoiceId === null || invoicedAmount === null || invoicedAmount === worth) return null;
  return (
    <Notice
      message={`Invoiced at ${formatMoney(invoicedAmount, currency)}, but worth ${formatMoney(worth, currency)} now.`}
      action={{
        label: 'Amend',
        onPress: () => navigate('AmendInvoice', { id: invoiceId, start: 'classes' }),
      }}
    />
  );
}
