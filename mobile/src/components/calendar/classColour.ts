import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { PRIVATE_COLOUR } from '../../theme/contrast';

export type StudiosById = ReadonlyMap<string, Studio>;

export function studioOf(session: Session, studios: StudiosById): Studio | undefined {
  return session.studioId === null ? undefined : studios.get(session.studioId);
}

export function colourOf(session: Session, studios: StudiosById): string {
  return studioOf(session, studios)?.colour ?? PRIVATE_COLOUR;
}
