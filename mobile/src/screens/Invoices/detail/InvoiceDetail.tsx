import type { Invoice } from '@classbook/core/invoices/invoice';
import { canAmend, isOpen } from '@classbook/core/invoices/status';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Loaded } from '../../../components/common/Loaded';
import { Screen } from '../../../components/common/Screen';
import { ActionFooter } from '../../../components/invoices/ActionFooter';
import { useAccount } from '../../../data/account';
import { sharePdf } from '../../../data/invoiceSending';
import { useAction } from '../../../hooks/useAction';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import type { Loadable } from '../../../loadable';
import { useNavigate } from '../../../navigation/routes';
import { PaymentDialog } from '../paying/PaymentDialog';
import { PaymentList } from '../paying/PaymentList';
import { useSending } from '../sending/useSending';
import { History } from './History';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoiceHeading } from './InvoiceHeading';
import { InvoiceNotices } from './InvoiceNotices';
import { Revisions } from './Revisions';
import { VoidButton } from './VoidButton';

interface Props {
  invoice: Invoice;
  state: Loadable<Invoice>;
}

export function InvoiceDetail({ invoice, state }: Props): ReactElement {
  const { canMail } = useAccount();
  const navigation = useNavigate();
  const isPainted = useAfterFirstPaint();
  const { id, status } = invoice;
  const { run, busy, problem } = useAction();
  const sending = useSending(id, run);
  const [isPaying, setPaying] = useState(false);
  const openPdf = (revision?: number): void => void run(() => sharePdf(invoice, revision));

  const actions = canAmend(status) && (
    <>
      {isOpen(status) && (
        <IconButton icon="document" label="Preview PDF" onPress={() => openPdf()} />
      )}
      <IconButton
        icon="edit"
        label="Amend"
        onPress={() => navigation.navigate('AmendInvoice', { id })}
      />
    </>
  );
  const footer = (
    <ActionFooter problem={problem}>
      {status === 'draft' && (
        <>
          <Button kind="outlined" label="Preview PDF" disabled={busy} onPress={openPdf} />
          <Button grow label="Send" busy={busy} onPress={sending.send} />
        </>
      )}
      {isOpen(status) && (
        <>
          <Button kind="outlined" label="Resend" busy={busy} onPress={sending.send} />
          <Button grow label="Record payment" onPress={() => setPaying(true)} />
        </>
      )}
      {status === 'paid' && (
        <Button kind="outlined" label="Resend" disabled={busy} onPress={sending.send} />
      )}
      {!canAmend(status) && (
        <Button grow kind="outlined" label="Share PDF" busy={busy} onPress={openPdf} />
      )}
    </ActionFooter>
  );

  return (
    <Screen
      title={invoice.number}
      help="Send the invoice, then record each payment as it arrives. The page icon opens its PDF and the pencil amends it. Amending a sent invoice makes a new revision under the same number."
      onBack={navigation.goBack}
      onRefresh={state.retry}
      actions={actions}
      footer={footer}
    >
      <Loaded state={state}>{() => <InvoiceHeading invoice={invoice} />}</Loaded>
      <InvoiceNotices invoice={invoice} run={run} onRemind={sending.remind} />
      <InvoiceFacts invoice={invoice} />
      {isPainted && (
        <>
          <PaymentList invoice={invoice} />
          <Revisions invoice={invoice} onOpen={openPdf} />
          <History invoice={invoice} />
          {canMail && canAmend(status) && invoice.recipient.to === '' && (
            <Button kind="outlined" label="Send by e-mail" onPress={sending.mail} />
          )}
          {canAmend(status) && <VoidButton invoice={invoice} />}
        </>
      )}
      {isPaying && <PaymentDialog invoices={[invoice]} onClose={() => setPaying(false)} />}
      {sending.dialogs}
    </Screen>
  );
}
