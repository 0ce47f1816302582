import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Day, Instant } from '@classbook/core/time/days';
import type { StudiosById } from './classColour';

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
