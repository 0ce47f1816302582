import type { Session } from '@classbook/core/sessions/session';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Day, Instant } from '@classbook/core/time/days';
import type { ClassSetting } from '../classes/describeClass';
import { studioOf, type StudiosById } from './classColour';

/** Everything besides the classes themselves that decides how a calendar is drawn. */
export interface Lens {
  studios: StudiosById;
  timeOff: readonly TimeOff[];
  pendingIds: ReadonlySet<string>;
  currency: string;
  zone: string;
  today: Day;
  now: Instant;
}

export function settingOf(session: Session, lens: Lens): ClassSetting {
  const { studios, pendingIds, now, currency, zone } = lens;
  return {
    studio: studioOf(session, studios),
    isPending: pendingIds.has(session.id),
    now,
    currency,
    zone,
  };
}
