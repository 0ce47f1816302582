import type { Invoice } from '@classbook/core/invoices/invoice';
import { copyProblemOf } from '@classbook/core/invoices/letters';
import { canAmend, isOpen } from '@classbook/core/invoices/status';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { daysBetween } from '@classbook/core/time/days';
import { formatDayMonth } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { countClasses, countOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Callout } from '../../../components/invoices/Callout';
import { useAccount } from '../../../data/account';
import { useHomeToday } from '../../../data/invoices';
import { keepAsBilled } from '../../../data/invoiceWrites';
import { applyCredit } from '../../../data/payments';
import type { Action } from '../../../hooks/useAction';
import { useNavigate } from '../../../navigation/routes';
import { RefundDialog } from '../paying/RefundDialog';
import { paramsFor } from '../payerLook';

const MOST_CHANGES_NAMED = 5;

interface Props {
  invoice: Invoice;
  run: Action['run'];
  onRemind: () => void;
}

function ClassChanges({ invoice, run }: Omit<Props, 'onRemind'>): ReactElement {
  const navigation = useNavigate();
  const { id, status, classChanges } = invoice;
  const sentences = classChanges.slice(0, MOST_CHANGES_NAMED).map(({ message }) => message);
  const unnamed = classChanges.length - sentences.length;
  if (unnamed > 0) sentences.push(`And ${unnamed} more.`);
  const carriesOver =
    !canAmend(status) && classChanges.some(({ difference }) => toHundredths(difference) !== 0);
  if (carriesOver)
    sentences.push('This one is paid, so the difference goes on their next invoice.');
  return (
    <Callout
      title={`${countClasses(classChanges.length)} changed since`}
      sentences={sentences}
      actions={
        <>
          <Button
            kind="text"
            label="Keep as billed"
            onPress={() => void run(() => keepAsBilled(id))}
          />
          {canAmend(status) && (
            <Button
              kind="solid"
              label="Amend to match"
              onPress={() => navigation.navigate('AmendInvoice', { id, start: 'classes' })}
            />
          )}
          {carriesOver && (
            <Button
              kind="solid"
              label="Next invoice"
              onPress={() => navigation.push('NewInvoice', paramsFor(invoice))}
            />
          )}
        </>
      }
    />
  );
}

/** Whatever about an invoice needs her attention, each with the way to deal with it. */
export function InvoiceNotices({ invoice, run, onRemind }: Props): ReactElement {
  const { timeZone } = useAccount();
  const today = useHomeToday();
  const [isRefunding, setRefunding] = useState(false);
  const { id, status, remindedAt, credit, payerCredit, currency } = invoice;
  const reminded = remindedAt ? ` Reminded on ${formatDayMonth(dayOf(remindedAt, timeZone))}.` : '';
  const payerHas = `They have ${formatMoney(payerCredit, currency)} of credit`;
  const hasCredit = toHundredths(payerCredit) > 0;
  const copyProblem = copyProblemOf(invoice);
  return (
    <>
      {invoice.classChanges.length > 0 && <ClassChanges invoice={invoice} run={run} />}
      {invoice.hasUnsentRevision && (
        <Notice message="Amended since you last sent it. Resend it so that they have the changes." />
      )}
      {copyProblem && <Notice message={copyProblem} />}
      {invoice.overdue && (
        <Notice
          message={`${countOf(daysBetween(invoice.dueDate, today), 'day')} overdue.${reminded}`}
          action={{ label: 'Remind', onPress: onRemind }}
        />
      )}
      {hasCredit && status === 'draft' && (
        <Notice message={`${payerHas}, which you can apply once this is sent.`} />
      )}
      {hasCredit && isOpen(status) && (
        <Notice
          message={`${payerHas}.`}
          action={{ label: 'Apply credit', onPress: () => void run(() => applyCredit(id)) }}
        />
      )}
      {toHundredths(credit) > 0 && (
        <Callout
          title={`${formatMoney(credit, currency)} of credit`}
          sentences={[
            'They paid this before it was voided. Apply it from their next invoice, or pay it back.',
          ]}
          actions={<Button kind="solid" label="Mark refunded" onPress={() => setRefunding(true)} />}
        />
      )}
      {isRefunding && <RefundDialog invoice={invoice} onClose={() => setRefunding(false)} />}
    </>
  );
}
