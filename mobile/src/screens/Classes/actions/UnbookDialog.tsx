import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { ReactElement } from 'react';
import { ConsequenceDialog } from '../../../components/common/ConsequenceDialog';
import { useAccount } from '../../../data/account';
import { cancelBooking } from '../../../data/bookings';

interface Props {
  session: Session;
  onClose: () => void;
  onDone: () => void;
}

/** Cancels a session that a client booked, by cancelling the booking. */
export function UnbookDialog({ session, onClose, onDone }: Props): ReactElement | null {
  const { currency } = useAccount();
  const { bookingId, bookedAmount, clientName } = session;
  if (bookingId === null) return null;
  const refund = bookedAmount ? ` They are refunded ${formatMoney(bookedAmount, currency)}.` : '';
  return (
    <ConsequenceDialog
      title="Cancel this booking?"
      consequence={`${clientName ?? 'Your client'} loses this session.${refund} It needs a connection and cannot be undone.`}
      confirmLabel="Cancel booking"
      onConfirm={() => cancelBooking(bookingId)}
      onDone={onDone}
      onClose={onClose}
    />
  );
}
