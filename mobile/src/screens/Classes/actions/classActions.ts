import type { Session, SessionPatch } from '@classbook/core/sessions/session';
import { isBillable } from '@classbook/core/sessions/standing';
import type { Instant } from '@classbook/core/time/days';
import type { IconName } from '../../../components/common/Icon';

export type Question = 'cancel' | 'unbook' | 'delete' | 'headcount' | 'confirm' | 'paid' | 'extend';

/** What pressing does: asks a question, saves a patch, or opens the editor. */
type Effect =
  | { asks: Question }
  | { patch: SessionPatch; outcome: string }
  | { opens: { id: string } | { copyOf: string } };

export type ClassAction = Effect & {
  label: string;
  icon: IconName;
  /** Why it cannot be taken as things stand. */
  obstacle?: string;
};

function statusStep(session: Session, now: Instant): ClassAction {
  const { status, invoiceId, cancellationFee, start, rateSource } = session;
  if (status === 'cancelled') {
    // A class was taught before it could be invoiced, unless it was its fee that was billed.
    const wasTaught = invoiceId !== null && cancellationFee === null && start <= now;
    const patch = { status: wasTaught ? 'taught' : 'scheduled' } as const;
    return { label: 'Restore class', icon: 'undo', patch, outcome: 'restored' };
  }
  if (status === 'taught') {
    return {
      label: 'Undo taught',
      icon: 'undo',
      patch: { status: 'scheduled' },
      outcome: 'is no longer marked taught',
      obstacle: invoiceId ? 'This class is on an invoice, so it stays taught.' : undefined,
    };
  }
  return {
    label: 'Mark taught',
    icon: 'done',
    obstacle: start > now ? 'You can mark this class taught once it starts.' : undefined,
    ...(rateSource === 'estimate'
      ? { asks: 'confirm' }
      : { patch: { status: 'taught' }, outcome: 'marked taught' }),
  };
}

function paymentStep(session: Session): ClassAction | null {
  if (isBillable(session)) return { label: 'Paid directly', icon: 'money', asks: 'paid' };
  if (session.paidDirectlyOn === null) return null;
  const patch = { paidDirectlyOn: null };
  return { label: 'Mark unpaid', icon: 'money', patch, outcome: 'marked unpaid' };
}

type Always = Record<'status' | 'edit' | 'duplicate' | 'remove', ClassAction>;
type Sometimes = Record<'cancel' | 'fee' | 'headcount' | 'payment' | 'extend', ClassAction | null>;

/** Everything that can be done to a class, for its detail screen and its quick actions alike. */
export function actionsOn(session: Session, now: Instant): Always & Sometimes {
  const { id, status, seriesId, start, bookingId, cancellationFee } = session;
  const isCancelled = status === 'cancelled';
  const obstacle = bookingId
    ? 'A client booked this. Cancel it, so that they are told.'
    : undefined;
  return {
    status: statusStep(session, now),
    edit: { label: 'Edit class', icon: 'edit', opens: { id } },
    duplicate: { label: 'Duplicate', icon: 'copy', opens: { copyOf: id } },
    remove: { label: 'Delete class', icon: 'delete', asks: 'delete', obstacle },
    cancel: isCancelled
      ? null
      : { label: 'Cancel class', icon: 'cancel', asks: bookingId ? 'unbook' : 'cancel' },
    fee: isCancelled
      ? { label: cancellationFee ? 'Change the fee' : 'Add a fee', icon: 'money', asks: 'cancel' }
      : null,
    headcount:
      isCancelled || start > now ? null : { label: 'Headcount', icon: 'people', asks: 'headcount' },
    payment: paymentStep(session),
    extend: seriesId ? { label: 'Extend series', icon: 'repeat', asks: 'extend' } : null,
  };
}
