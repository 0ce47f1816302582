import type { Session } from '@classbook/core/sessions/session';
import { needsConfirming } from '@classbook/core/sessions/standing';
import type { Instant } from '@classbook/core/time/days';
import type { CapsuleTone } from '../common/Capsule';

export function statusOf(session: Session, now: Instant): { label: string; tone: CapsuleTone } {
  if (session.status === 'cancelled') return { label: 'Cancelled', tone: 'neutral' };
  if (session.status === 'taught') return { label: 'Taught', tone: 'paid' };
  if (needsConfirming(session, now)) return { label: 'Needs confirming', tone: 'alert' };
  return { label: 'Scheduled', tone: 'accent' };
}
