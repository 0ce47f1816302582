import type { Session } from '@classbook/core/sessions/session';
import { initialsOf } from '@classbook/core/words';
import { clockOf } from '../../device/clockOf';
import { studioOf } from './classColour';
import type { Lens } from './lens';

/** The studio's initials, as in the legend, or the client's where there is no studio. */
export function initialsFor(session: Session, { studios }: Lens): string {
  return initialsOf(studioOf(session, studios)?.name ?? session.clientName ?? session.title);
}

/** "HR 7:00": all that a small block has room for. */
export function whereAndWhen(session: Session, lens: Lens): string {
  const start = clockOf(session.start, lens.zone);
  return `${initialsFor(session, lens)} ${start.replace(/^0|\s[ap]m$/g, '')}`;
}
