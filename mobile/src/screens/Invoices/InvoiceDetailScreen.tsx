import type { Invoice } from '@classbook/core/invoices/invoice';
import { canAmend, isOpen } from '@classbook/core/invoices/status';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { openInvoicePdf, sendInvoice, useInvoice, voidInvoice } from '../../data/invoices';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { ActionFooter } from './ActionFooter';
import { AmendForm } from './AmendForm';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';
import { InvoiceFacts } from './InvoiceFacts';
import { PaymentDialog } from './PaymentDialog';

function hasUnsentRevision(invoice: Invoice): boolean {
  const lastSending = invoice.history
    .filter(({ kind }) => kind === 'sent' || kind === 'resent')
    .at(-1);
  return (
    isOpen(invoice.status) && lastSending !== undefined && lastSending.revision < invoice.revision
  );
}

export function InvoiceDetailScreen({
  navigation,
  route,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const state = useInvoice(route.params.id);
  const invoice = state.data;
  const [task, setTask] = useState<'amend' | 'pay' | 'void' | null>(null);
  const { run, busy, problem } = useAction();
  const endTask = (): void => setTask(null);

  if (!invoice) {
    return (
      <Screen title="Invoice" onBack={navigation.goBack}>
        <Loaded state={state}>{() => null}</Loaded>
      </Screen>
    );
  }
  if (task === 'amend') return <AmendForm invoice={invoice} onClose={endTask} />;

  const { status } = invoice;
  const openPdf = (): void => void run(() => openInvoicePdf(invoice));
  const send = (): void => void run(() => sendInvoice(invoice.id));

  return (
    <Screen
      title={invoice.number}
      onBack={navigation.goBack}
      onRefresh={state.retry}
      actions={
        canAmend(status) && (
          <>
            {status !== 'draft' && (
              <IconButton icon="download" label="Preview PDF" onPress={openPdf} />
            )}
            <IconButton icon="edit" label="Amend" onPress={() => setTask('amend')} />
          </>
        )
      }
      footer={
        <ActionFooter problem={problem}>
          {status === 'draft' && (
            <>
              <Button kind="outlined" label="Preview PDF" disabled={busy} onPress={openPdf} />
              <Button grow label="Send" busy={busy} onPress={send} />
            </>
          )}
          {isOpen(status) && (
            <>
              <Button kind="outlined" label="Resend" busy={busy} onPress={send} />
              <Button grow label="Record payment" onPress={() => setTask('pay')} />
            </>
          )}
          {!canAmend(status) && (
            <Button grow kind="outlined" label="Share PDF" busy={busy} onPress={openPdf} />
          )}
        </ActionFooter>
      }
    >
      {hasUnsentRevision(invoice) && (
        <Notice message="Amended since you last sent it. Resend it so that they have the changes." />
      )}
      <Loaded state={state}>{(loaded) => <InvoiceFacts invoice={loaded} />}</Loaded>
      {canAmend(status) && (
        <Button kind="danger" label="Void invoice" onPress={() => setTask('void')} />
      )}
      {task === 'pay' && <PaymentDialog invoice={invoice} onClose={endTask} />}
      {task === 'void' && (
        <ConsequenceDialog
          title={`Void ${invoice.number}?`}
          consequence="Its classes can then be invoiced again, under a new number. This cannot be undone."
          confirmLabel="Void it"
          onConfirm={() => voidInvoice(invoice.id)}
          onClose={endTask}
        />
      )}
    </Screen>
  );
}
