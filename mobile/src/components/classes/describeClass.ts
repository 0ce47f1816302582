import { valueOf } from '@classbook/core/earnings/classValue';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { minutesBetween, type Instant } from '@classbook/core/time/days';
import { formatClock, formatDuration, formatShortDay } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import { uses24Hours } from '../../device/locale';
import { statusOf } from './statusOf';

export const BADGES = { studio: null, cover: 'Cover', private: 'Private' } as const;

export interface ClassSetting {
  studio?: Studio;
  now: Instant;
  isPending: boolean;
  currency: string;
  zone: string;
  showDate?: boolean;
}

export interface ClassWords {
  /** Its time, length and price. */
  facts: string;
  price: string | null;
  /** Its studio and client. */
  place: string;
  badge: string | null;
  status: string;
  pending: string | null;
  /** All of it, for a screen reader. */
  spoken: string;
}

function priceText(session: Session, currency: string): string | null {
  if (session.status === 'cancelled') {
    return session.cancellationFee && `${formatMoney(session.cancellationFee, currency)} fee`;
  }
  const price = formatMoney(valueOf(session), currency);
  return session.rateSource === 'estimate' ? `${price} estimated` : price;
}

export function describeClass(session: Session, setting: ClassSetting): ClassWords {
  const { studio, now, isPending, currency, zone, showDate } = setting;
  const { day, minutes } = wallClockOf(session.start, zone);
  const price = priceText(session, currency);
  const facts = [
    showDate && formatShortDay(day),
    formatClock(minutes, uses24Hours),
    formatDuration(minutesBetween(session.start, session.end)),
    price,
  ].filter(Boolean);
  const place = [studio?.name, session.clientName].filter(Boolean).join(' · ');
  const badge = BADGES[session.type];
  const status = statusOf(session, now).label;
  const pending = isPending ? 'Pending sync' : null;
  const spoken = [session.title, ...facts, place, badge, status, pending];
  return {
    facts: facts.join(' · '),
    price,
    place,
    badge,
    status,
    pending,
    spoken: spoken.filter(Boolean).join(', '),
  };
}
