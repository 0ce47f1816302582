import type { Session } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import type { ReactElement } from 'react';
import { Capsule } from '../common/Capsule';
import { statusOf } from './statusOf';

export function StatusCapsule({ session, now }: { session: Session; now: Instant }): ReactElement {
  return <Capsule {...statusOf(session, now)} />;
}
