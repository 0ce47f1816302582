import { groupBy } from '@classbook/core/collections';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { formatPeriod } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { Fragment, useDeferredValue, useState, type ReactElement } from 'react';
import { ClassRow } from '../../../components/classes/ClassRow';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Loaded } from '../../../components/common/Loaded';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { TickRow } from '../../../components/form/TickRow';
import { useAccount } from '../../../data/account';
import { usePendingIds } from '../../../data/edits';
import { useStudioHistory } from '../../../data/sessionLookups';
import { deviceZone, useNow } from '../../../device/clock';
import { useNavigate } from '../../../navigation/routes';

const PAGE_SIZE = 20;
const ROWS_IN_VIEW = 3;

const monthNameOf = ({ start }: Session): string =>
  formatPeriod('month', dayOf(start, deviceZone()));

export function StudioHistory({ studio }: { studio: Studio }): ReactElement {
  const navigation = useNavigate();
  const { currency } = useAccount();
  const now = useNow();
  const pendingIds = usePendingIds();
  const [coversOnly, setCoversOnly] = useState(false);
  const [shown, setShown] = useState(PAGE_SIZE);
  const drawn = useDeferredValue(shown, ROWS_IN_VIEW);
  // Stays in view while the next page loads, so the list does not jump.
  const [loadedSoFar, setLoadedSoFar] = useState<Session[]>();
  // One more than is shown tells whether there is another page.
  const history = useStudioHistory(studio.id, { coversOnly, limit: shown + 1 });

  return (
    <>
      <TickRow
        label="Covers only"
        checked={coversOnly}
        onChange={(checked) => {
          setCoversOnly(checked);
          setShown(PAGE_SIZE);
          setLoadedSoFar(undefined);
        }}
      />
      <Loaded state={{ ...history, data: history.data ?? loadedSoFar }}>
        {(sessions) => (
          <>
            {sessions.length === 0 && (
              <EmptyState
                icon="schedule"
                title={coversOnly ? 'No covers here yet' : 'No classes here yet'}
                hint="Add them in Schedule, and this studio’s history builds up here."
              />
            )}
            {[...groupBy(sessions.slice(0, drawn), monthNameOf)].map(([month, classes]) => (
              <Fragment key={month}>
                <SectionLabel title={month} />
                {classes.map((session) => (
                  <ClassRow
                    key={session.id}
                    session={session}
                    studio={studio}
                    now={now}
                    isPending={pendingIds.has(session.id)}
                    currency={currency}
                    zone={deviceZone()}
                    showDate
                    onPress={() => navigation.navigate('ClassDetail', { id: session.id })}
                  />
                ))}
              </Fragment>
            ))}
            {sessions.length > shown && (
              <Button
                label="Show earlier classes"
                kind="outlined"
                onPress={() => {
                  setLoadedSoFar(sessions);
                  setShown(shown + PAGE_SIZE);
                }}
              />
            )}
          </>
        )}
      </Loaded>
    </>
  );
}
