import type { Invoice } from '@classbook/core/invoices/invoice';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { dispatch, sharePdf } from '../../../data/invoiceSending';
import { useAction } from '../../../hooks/useAction';

interface Sharing {
  /** Marks it sent first, since that fixes the dates which the PDF prints. */
  share: (invoice: Invoice) => Promise<void>;
  /** Shown when it was marked sent but its PDF did not follow. */
  dialog: ReactElement | null;
}

export function useSharing(): Sharing {
  const [stranded, setStranded] = useState<Invoice | null>(null);
  const { run, busy, problem } = useAction();
  const close = (): void => setStranded(null);

  async function handOver(sent: Invoice): Promise<void> {
    setStranded((await run(() => sharePdf(sent))) ? null : sent);
  }

  return {
    share: async (invoice) => handOver(await dispatch('send', invoice, { via: 'share' })),
    dialog: stranded && (
      <Dialog
        visible
        title="The PDF did not open"
        onClose={close}
        actions={
          <>
            <Button kind="text" label="Later" onPress={close} />
            <Button
              kind="solid"
              label="Try again"
              busy={busy}
              onPress={() => void handOver(stranded)}
            />
          </>
        }
      >
        <ProblemText problem={problem} />
        <Text tone="secondary">
          {stranded.number} is marked sent, but {stranded.payerName} does not have it yet. Try
          again, or press Resend on it later. Its number and dates stay the same.
        </Text>
      </Dialog>
    ),
  };
}
