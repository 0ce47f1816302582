import { ENDINGS, type ClientBooking } from '@classbook/core/bookings/booking';
import { BEING_CHECKED } from '@classbook/core/bookings/wording';
import { formatMoney } from '@classbook/core/money/currency';
import type { IconName } from '../../components/common/Icon';
import { clockOf } from '../../device/clockOf';

interface BookingState {
  icon: IconName;
  title: string;
  hint: string;
  next?: 'pay' | 'bookAgain';
}

/** What to tell a client about their booking, and what they can do next. */
export function stateOf(booking: ClientBooking): BookingState {
  const { status, ending, awaitsProcessor } = booking;
  if (status === 'confirmed') {
    return {
      icon: 'done',
      title: 'You are booked',
      hint: `${booking.displayName} has your booking.`,
    };
  }
  if (status === 'refunded') {
    const amount = formatMoney(booking.amount, booking.currency);
    const refund = `${amount} ${awaitsProcessor ? 'is being' : 'has been'} refunded to your card.`;
    return {
      icon: 'undo',
      title: 'Refunded',
      hint: ending === 'late' ? ENDINGS.late : `${ENDINGS.calledOff} ${refund}`,
    };
  }
  if (status === 'pending') {
    const until = clockOf(booking.holdUntil, booking.timeZone);
    const hint = `Your place is held until ${until}.`;
    const title = awaitsProcessor ? BEING_CHECKED : 'Pay to confirm';
    return { icon: 'clock', title, hint, next: 'pay' };
  }
  if (awaitsProcessor) {
    const hint = 'If it went through, your place will be confirmed or your money refunded.';
    return { icon: 'clock', title: BEING_CHECKED, hint };
  }
  if (ending === 'declined') {
    return {
      icon: 'warning',
      title: ENDINGS.declined,
      hint: 'You can try again with another card.',
      next: 'bookAgain',
    };
  }
  return {
    icon: 'cancel',
    title: 'Not booked',
    hint: ENDINGS[ending ?? 'calledOff'],
    next: 'bookAgain',
  };
}
