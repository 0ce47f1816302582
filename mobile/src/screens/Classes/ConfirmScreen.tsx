import { formatMoney } from '@classbook/core/money/currency';
import { byStart, needsConfirming, type Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { tallyOf } from '../../components/calendar/tally';
import { ClassRow } from '../../components/classes/ClassRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { useOutstanding } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { deviceZone, useNow } from '../../device/clock';
import { useAction } from '../../hooks/useAction';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { ConfirmRow } from './ConfirmRow';
import { CancelDialog } from './CancelDialog';
import { saveStatus } from './saveStatus';

const HELP =
  'These classes have started but are not yet marked taught. Untick any that you did not teach: they stay here, so that you can mark them cancelled. Only taught classes count as actual income.';

export function ConfirmScreen({ navigation }: ScreenProps<'Confirm'>): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const now = useNow();
  const pendingIds = usePendingIds();
  const state = allOf({ sessions: useOutstanding(), studios: useStudios() });
  const { run, busy, problem } = useAction();
  // Holding the exceptions means that a class which loads later arrives ticked too.
  const [unticked, setUnticked] = useState<readonly string[]>([]);
  const [cancelling, setCancelling] = useState<Session[] | null>(null);

  const waiting = (state.data?.sessions ?? [])
    .filter((session) => needsConfirming(session, now))
    .sort(byStart);
  const estimated = waiting.filter(({ rateSource }) => rateSource === 'estimate');
  const ready = waiting.filter(({ rateSource }) => rateSource !== 'estimate');
  const ticked = ready.filter(({ id }) => !unticked.includes(id));

  const studioOf = ({ studioId }: Session): Studio | undefined =>
    state.data?.studios.find(({ id }) => id === studioId);
  const tick = (id: string, checked: boolean): void =>
    setUnticked((ids) => (checked ? ids.filter((other) => other !== id) : [...ids, id]));
  const markTaught = async (): Promise<void> => {
    const isSaved = await run(() => saveStatus(ticked, 'taught'));
    if (isSaved && ticked.length === waiting.length) navigation.goBack();
  };

  const isNoneTicked = ticked.length === 0;
  const footer = (
    <>
      <Button
        label="Not taught"
        kind="outlined"
        disabled={isNoneTicked}
        onPress={() => setCancelling(ticked)}
      />
      <Button
        label={isNoneTicked ? 'Mark taught' : `Mark ${ticked.length} taught`}
        kind="main"
        disabled={isNoneTicked}
        busy={busy}
        grow
        onPress={markTaught}
      />
    </>
  );

  return (
    <Screen
      title="Confirm classes"
      help={HELP}
      onBack={navigation.goBack}
      onRefresh={state.retry}
      footer={ready.length > 0 ? footer : undefined}
    >
      {problem && <Notice message={problem} />}
      <Loaded state={state}>
        {() => (
          <>
            {waiting.length === 0 && (
              <EmptyState
                icon="check"
                title="Nothing to confirm"
                hint="Classes appear here once they have started."
              />
            )}
            {ready.length > 0 && (
              <>
                <SectionLabel
                  title="Did you teach these?"
                  detail={`${countClasses(ticked.length)} · ${formatMoney(tallyOf(ticked).earnings, currency)}`}
                />
                <Card>
                  {ready.map((session) => (
                    <ConfirmRow
                      key={session.id}
                      session={session}
                      studio={studioOf(session)}
                      currency={currency}
                      checked={!unticked.includes(session.id)}
                      onChange={(checked) => tick(session.id, checked)}
                    />
                  ))}
                </Card>
              </>
            )}
            {estimated.length > 0 && <SectionLabel title="Needs a headcount or rate" />}
            {estimated.map((session) => (
              <ClassRow
                key={session.id}
                session={session}
                studio={studioOf(session)}
                now={now}
                isPending={pendingIds.has(session.id)}
                currency={currency}
                zone={deviceZone()}
                showDate
                onPress={() => navigate('ClassDetail', { id: session.id })}
              />
            ))}
          </>
        )}
      </Loaded>
      {cancelling && <CancelDialog sessions={cancelling} onClose={() => setCancelling(null)} />}
    </Screen>
  );
}
