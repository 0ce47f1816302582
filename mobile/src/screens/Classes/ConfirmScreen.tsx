import { indexById } from '@classbook/core/collections';
import { applyChange } from '@classbook/core/edits/change';
import { planConfirmation, toConfirm } from '@classbook/core/sessions/confirm';
import { NO_PRICES } from '@classbook/core/sessions/pricing';
import { revised } from '@classbook/core/sessions/revise';
import { describeWorth } from '@classbook/core/sessions/seriesWords';
import type { Session } from '@classbook/core/sessions/session';
import { countClasses } from '@classbook/core/words';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { FormScroller } from '../../components/form/FormScroller';
import { useAccount } from '../../data/account';
import { useOutstanding, usePriceList } from '../../data/sessions';
import { saveUndoable } from '../../data/undo';
import { useNow } from '../../device/clock';
import { useAction } from '../../hooks/useAction';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { CancelDialog } from './actions/CancelDialog';
import { subjectOf } from './classWords';
import { ConfirmRow } from './confirm/ConfirmRow';
import { useTally } from './confirm/useTally';

const HELP =
  'These classes have started but are not yet marked taught. Untick any that you did not teach, and cancel them here, with a fee if you are owed one. A class paid per head waits for its headcount. Only taught classes count as actual income.';

export function ConfirmScreen({ navigation }: ScreenProps<'Confirm'>): ReactElement {
  const { currency } = useAccount();
  const now = useNow();
  const state = allOf({ sessions: useOutstanding(), prices: usePriceList() });
  const { sessions, prices = NO_PRICES } = state.data ?? {};
  const { unticked, typed, headcounts, problems, tick, count } = useTally();
  const { run, busy, problem } = useAction();
  const [cancelling, setCancelling] = useState<Session[] | null>(null);
  const [isFinished, setFinished] = useState(false);

  // In an effect, so that the guard has heard of the save before the screen is left.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const studios = useMemo(() => indexById(prices.studios), [prices.studios]);
  const waiting = useMemo(() => toConfirm(sessions ?? [], now), [sessions, now]);
  const skipped = waiting.filter(({ id }) => unticked.includes(id));
  const ticked = waiting.filter(({ id }) => !unticked.includes(id));
  const changes = planConfirmation(ticked, headcounts, prices);
  const taught = changes.flatMap((change) => applyChange(undefined, change) ?? []);
  const uncounted = ticked.filter(
    ({ id, rateSource }) => rateSource === 'estimate' && !headcounts.has(id),
  ).length;

  async function confirm(): Promise<void> {
    const save = (): Promise<void> =>
      saveUndoable(`${subjectOf(taught)} marked taught`, { sessions: changes });
    if (await run(save)) setFinished(taught.length === waiting.length);
  }

  function drawRow({ item: session }: { item: Session }): ReactElement {
    const headcount = headcounts.get(session.id);
    return (
      <ConfirmRow
        session={session}
        priced={headcount === undefined ? session : revised(session, { headcount }, prices)}
        studio={studios.get(session.studioId ?? '')}
        currency={currency}
        isTicked={!unticked.includes(session.id)}
        typedCount={typed[session.id] ?? ''}
        countProblem={problems.get(session.id)}
        tick={tick}
        count={count}
        onCancel={setCancelling}
      />
    );
  }

  const footer = (
    <View style={styles.footer}>
      <ProblemText problem={problem} />
      {uncounted > 0 && (
        <Text variant="caption" tone="secondary" style={styles.note}>
          {countClasses(uncounted)} will wait for a headcount.
        </Text>
      )}
      <View style={styles.buttons}>
        {skipped.length > 1 && (
          <Button
            label={`Cancel ${skipped.length}`}
            kind="outlined"
            onPress={() => setCancelling(skipped)}
          />
        )}
        <Button
          label={taught.length > 0 ? `Mark ${taught.length} taught` : 'Mark taught'}
          disabled={taught.length === 0}
          busy={busy}
          grow
          onPress={() => void confirm()}
        />
      </View>
    </View>
  );

  return (
    <Screen
      title="Confirm classes"
      help={HELP}
      scroll={false}
      onBack={navigation.goBack}
      footer={waiting.length > 0 && footer}
    >
      <Loaded state={state}>
        {() =>
          waiting.length === 0 ? (
            <EmptyState
              icon="done"
              title="Nothing to confirm"
              hint="Classes appear here once they have started."
            />
          ) : (
            <>
              <SectionLabel
                title="Taught"
                detail={`${countClasses(taught.length)} · ${describeWorth(taught, currency)}`}
              />
              <FlatList
                data={waiting}
                keyExtractor={({ id }) => id}
                renderItem={drawRow}
                renderScrollComponent={FormScroller}
                windowSize={5}
              />
            </>
          )
        }
      </Loaded>
      {cancelling && <CancelDialog sessions={cancelling} onClose={() => setCancelling(null)} />}
      <DiscardGuard isDirty={!isFinished && waiting.some(({ id }) => typed[id])} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: space.sm },
  note: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: space.md },
});
