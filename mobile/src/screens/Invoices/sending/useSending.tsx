import type { Invoice } from '@classbook/core/invoices/invoice';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../data/account';
import { reloadInvoice } from '../../../data/invoices';
import type { Purpose } from '../../../data/invoiceSending';
import type { Action } from '../../../hooks/useAction';
import { LetterDialog } from './LetterDialog';
import { useFirstSend } from './useFirstSend';
import { useSharing } from './useSharing';

export interface Sending {
  /** Offers e-mail where the payer has an address, and otherwise opens the share sheet. */
  send: () => void;
  /** Offers e-mail to an address that she types. */
  mail: () => void;
  remind: () => void;
  dialogs: ReactElement;
}

export function useSending(id: string, run: Action['run']): Sending {
  const { canMail } = useAccount();
  const firstSend = useFirstSend();
  const sharing = useSharing();
  const [letter, setLetter] = useState<{ purpose: Purpose; invoice: Invoice } | null>(null);

  function start(purpose: Purpose, isAlwaysWritten: boolean): void {
    void run(async () => {
      const invoice = await reloadInvoice(id);
      if (isAlwaysWritten || (canMail && invoice.recipient.to)) setLetter({ purpose, invoice });
      else await sharing.share(invoice);
    });
  }

  return {
    send: () => firstSend.guard(() => start('send', false)),
    mail: () => firstSend.guard(() => start('send', true)),
    remind: () => start('remind', true),
    dialogs: (
      <>
        {firstSend.dialog}
        {letter ? (
          <LetterDialog {...letter} shareInvoice={sharing.share} onClose={() => setLetter(null)} />
        ) : (
          sharing.dialog
        )}
      </>
    ),
  };
}
