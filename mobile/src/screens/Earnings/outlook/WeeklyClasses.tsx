import { update } from '@classbook/core/edits/change';
import type { Books, Prospects } from '@classbook/core/forecast/prospects';
import { worthAMonth } from '@classbook/core/forecast/regulars';
import { endingSeries, planExtension } from '@classbook/core/sessions/extend';
import type { Session } from '@classbook/core/sessions/session';
import { formatShortDay } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EdgeRow } from '../../../components/common/EdgeRow';
import { ProblemText } from '../../../components/common/ProblemText';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Text } from '../../../components/common/Text';
import { sourceOf } from '../../../components/earnings/measures';
import { saveUndoable } from '../../../data/undo';
import { useAction } from '../../../hooks/useAction';
import { space } from '../../../theme/metrics';
import { useMoney } from '../useMoney';

const WEEKS_ADDED = 12;
const FIRST_SHOWN = 3;

interface Props {
  books: Books;
  prospects: Prospects;
}

function EndingRow({ last, books, prospects }: Props & { last: Session }): ReactElement {
  const money = useMoney();
  const { run, problem } = useAction();
  const { sessions, studios, timeOff, now, zone } = books;
  const { name, colour } = sourceOf(last.studioId, studios);
  const { isFinal } = last;
  const facts = [
    last.clientName || name,
    `${last.start > now ? 'ends' : 'ended'} ${formatShortDay(dayOf(last.start, zone))}`,
    `${money(worthAMonth(last))} a month`,
  ];

  function extend(): Promise<void> {
    const series = sessions.filter(({ seriesId }) => seriesId === last.seriesId);
    const edit = planExtension(last, WEEKS_ADDED, prospects.prices, {
      series,
      timeOff,
      later: sessions,
    });
    if (edit.sessions?.length === 0) throw new Error('You already have classes at those times.');
    return saveUndoable(`${last.title} extended by ${WEEKS_ADDED} weeks`, edit);
  }

  function toggleFinal(): Promise<void> {
    const message = `${last.title} ${isFinal ? 'counted in' : 'left out of'} the outlook`;
    return saveUndoable(message, { sessions: update(last, { isFinal: !isFinal }) });
  }

  return (
    <EdgeRow colour={colour} label={[last.title, ...facts].join(', ')}>
      <Text variant="heading" numberOfLines={2}>
        {last.title}
      </Text>
      <Text variant="caption" tone="secondary">
        {facts.join(' · ')}
      </Text>
      <View style={styles.actions}>
        {isFinal ? (
          <Text variant="caption" tone="faint" style={styles.note}>
            Left out of the outlook after that.
          </Text>
        ) : (
          <Button
            kind="outlined"
            grow
            label={`Extend ${WEEKS_ADDED} weeks`}
            onPress={() => void run(extend)}
          />
        )}
        <Button
          kind="text"
          label={isFinal ? 'Count it' : 'Let it end'}
          onPress={() => void run(toggleFinal)}
        />
      </View>
      <ProblemText problem={problem} />
    </EdgeRow>
  );
}

/** The weekly classes that need a decision soon, and on request, all the others. */
export function WeeklyClasses(props: Props): ReactNode {
  const { sessions, now } = props.books;
  const [showsAll, setShowsAll] = useState(false);
  const soon = useMemo(() => endingSeries(sessions, now), [sessions, now]);
  const all = props.prospects.regulars.map(({ last }) => last);
  const ending = all.filter((last) => last.start <= now || soon.includes(last));
  const shown = showsAll ? all : ending.slice(0, FIRST_SHOWN);
  if (all.length === 0) return null;
  return (
    <>
      <SectionLabel
        title={showsAll || ending.length === 0 ? 'Weekly classes' : 'About to end'}
        detail={ending.length > 0 ? `${ending.length} ending soon` : 'None ending soon'}
      />
      {shown.map((last) => (
        <EndingRow key={last.id} last={last} {...props} />
      ))}
      {shown.length < all.length && (
        <Button kind="text" label="Show when each one ends" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs },
  note: { flex: 1 },
});
