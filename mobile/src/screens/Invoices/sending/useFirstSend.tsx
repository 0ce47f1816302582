import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../data/account';
import { useInvoices } from '../../../data/invoices';
import { MissingDetailsDialog, SENDER_DETAILS } from './MissingDetailsDialog';

interface FirstSend {
  /** Sends at once, or before her first invoice, once she has been asked for missing details. */
  guard: (send: () => void) => void;
  dialog: ReactElement | null;
}

export function useFirstSend(): FirstSend {
  const account = useAccount();
  const hasSent = useInvoices().data?.some(({ sentAt }) => sentAt !== null) ?? false;
  const [held, setHeld] = useState<{ send: () => void } | null>(null);
  const [wasAsked, setAsked] = useState(false);
  const shouldAsk = !hasSent && !wasAsked && SENDER_DETAILS.some(({ name }) => !account[name]);

  function goOn(): void {
    setAsked(true);
    setHeld(null);
    held?.send();
  }

  return {
    guard: (send) => (shouldAsk ? setHeld({ send }) : send()),
    dialog: held && <MissingDetailsDialog onDone={goOn} onClose={() => setHeld(null)} />,
  };
}
