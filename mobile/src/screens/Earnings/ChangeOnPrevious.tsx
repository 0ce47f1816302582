import { compareWith } from '@classbook/core/earnings/comparison';
import type { Session } from '@classbook/core/sessions/session';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Text } from '../../components/common/Text';
import { useSessions } from '../../data/sessions';
import { deviceZone, useNow } from '../../device/clock';
import { PERIOD_NOUNS, type Period } from './usePeriod';
import { useMoney } from './useMoney';

interface Props {
  period: Period;
  sessions: readonly Session[];
}

function Change({ period, sessions }: Props): ReactElement {
  const money = useMoney();
  const now = useNow();
  const previous = useSessions(period.previous);
  const noun = PERIOD_NOUNS[period.name];
  if (!previous.data) return <Line>{previous.problem && `The ${noun} before is not loaded`}</Line>;
  if (previous.data.length === 0) return <Line>{`No classes in the ${noun} before`}</Line>;

  const { isSoFar, before, change } = compareWith(
    { range: period.range, sessions },
    { range: period.previous, sessions: previous.data },
    { now, zone: deviceZone() },
  );
  const against = isSoFar ? `this point last ${noun}` : `the ${noun} before`;
  if (change === 0) return <Line>{`Level with ${against}`}</Line>;
  const share = before > 0 ? Math.round((Math.abs(change) / before) * 100) : 0;
  const percent = share > 0 ? ` (${share}%)` : '';
  return (
    <Line>
      <Text variant="label" tone={change > 0 ? 'positive' : 'owed'}>
        {`${change > 0 ? 'Up' : 'Down'} ${money(Math.abs(change))}${percent}`}
      </Text>
      {` on ${against}`}
    </Line>
  );
}

function Line({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Text variant="caption" tone="secondary">
      {children ?? ' '}
    </Text>
  );
}

/** Follows a frame behind, since it needs a second period's classes. Its line is kept meanwhile. */
export function ChangeOnPrevious({ period, sessions }: Props): ReactElement {
  const settled = useDeferredValue<Period | null>(period, null);
  return settled === period ? <Change period={period} sessions={sessions} /> : <Line />;
}
