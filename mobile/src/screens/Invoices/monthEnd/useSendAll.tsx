import type { Invoice, InvoiceSummary } from '@classbook/core/invoices/invoice';
import { copyProblemOf } from '@classbook/core/invoices/letters';
import { useState, type ReactElement } from 'react';
import { reloadInvoice } from '../../../data/invoices';
import { dispatch, mayHaveGone } from '../../../data/invoiceSending';
import { announce } from '../../../hooks/announcements';
import { useAction } from '../../../hooks/useAction';
import { useFirstSend } from '../sending/useFirstSend';
import { useSharing } from '../sending/useSharing';
import { useTicks, type Ticks } from '../useTicks';
import { MailAllDialog, type Envelope } from './MailAllDialog';
import { useBatch } from './useBatch';

interface SendAll {
  ticks: Ticks;
  ticked: InvoiceSummary[];
  /** Why each draft did not go, by id. */
  failures: ReadonlyMap<string, string>;
  progress: string | null;
  busy: boolean;
  problem: string | null;
  shareNext: () => void;
  mailAll: () => void;
  dialogs: ReactElement;
}

export function useSendAll(drafts: InvoiceSummary[]): SendAll {
  const ticks = useTicks();
  const ticked = drafts.filter(({ id }) => ticks.has(id));
  const { run, busy, problem } = useAction();
  const { progress, runEach } = useBatch();
  const firstSend = useFirstSend();
  const sharing = useSharing();
  const [toMail, setToMail] = useState<Invoice[] | null>(null);
  const [failures, setFailures] = useState<ReadonlyMap<string, string>>(new Map());
  // Kept for a second try, when her words should not have to be typed again.
  const [postscript, setPostscript] = useState('');

  /** Read afresh, since one may have gone already: from another device, or with its reply lost. */
  async function stillDrafts(chosen: InvoiceSummary[]): Promise<Invoice[]> {
    const invoices = await Promise.all(chosen.map(({ id }) => reloadInvoice(id)));
    return invoices.filter(({ status }) => status === 'draft');
  }

  async function shareFirst(): Promise<void> {
    const [next] = await stillDrafts(ticked.slice(0, 1));
    if (next) await sharing.share(next);
  }

  async function askToMail(): Promise<void> {
    const invoices = await stillDrafts(ticked);
    if (invoices.length > 0) setToMail(invoices);
  }

  async function mailOne({ invoice, ...letter }: Envelope): Promise<void> {
    if (!letter.to) throw new Error('It has no e-mail address. Share it instead.');
    try {
      const message = copyProblemOf(await dispatch('send', invoice, { via: 'email', ...letter }));
      if (message) announce({ message });
    } catch (error) {
      // It goes a second time only if she ticks it again.
      if (mayHaveGone(error)) ticks.set([invoice.id], false);
      throw error;
    }
  }

  async function mail(envelopes: Envelope[], typed: string): Promise<void> {
    setToMail(null);
    setPostscript(typed);
    setFailures(new Map());
    const failed = await runEach(envelopes, mailOne);
    if (failed) setFailures(new Map([...failed].map(([{ invoice }, why]) => [invoice.id, why])));
  }

  const unsent = drafts.filter(({ id }) => failures.has(id)).length;
  return {
    ticks,
    ticked,
    failures,
    progress,
    busy: busy || progress !== null,
    problem: problem ?? (unsent > 0 ? `${unsent} not sent. The list says why.` : null),
    shareNext: () => firstSend.guard(() => void run(shareFirst)),
    mailAll: () => firstSend.guard(() => void run(askToMail)),
    dialogs: (
      <>
        {firstSend.dialog}
        {sharing.dialog}
        {toMail && (
          <MailAllDialog
            invoices={toMail}
            postscript={postscript}
            onSend={(envelopes, typed) => void mail(envelopes, typed)}
            onClose={() => setToMail(null)}
          />
        )}
      </>
    ),
  };
}
