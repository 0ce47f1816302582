import type { Books, Prospects } from '@classbook/core/forecast/prospects';
import { worthAMonth } from '@classbook/core/forecast/regulars';
import { planExtension } from '@classbook/core/sessions/extend';
import type { Session } from '@classbook/core/sessions/session';
import { formatShortDay } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EdgeRow } from '../../../components/common/EdgeRow';
import { ProblemText } from '../../../components/common/ProblemText';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Text } from '../../../components/common/Text';
import { sourceOf } from '../../../components/earnings/measures';
import { updateAccount } from '../../../data/account';
import { saveUndoable } from '../../../data/undo';
import { useAction } from '../../../hooks/useAction';
import { space } from '../../../theme/metrics';
import { useMoney } from '../useMoney';
import { useEnding } from './useEnding';

const WEEKS_ADDED = 12;
const FIRST_SHOWN = 2;

interface Props {
  books: Books;
  prospects: Prospects;
}

function EndingRow({ last, books, prospects }: Props & { last: Session }): ReactElement {
  const money = useMoney();
  const { run, problem } = useAction();
  const { sessions, studios, timeOff, finalClassIds, zone } = books;
  const { name, colour } = sourceOf(last.studioId, studios);
  const isFinal = finalClassIds.includes(last.id);
  const facts = [
    last.clientName || name,
    `ends ${formatShortDay(dayOf(last.start, zone))}`,
    `${money(worthAMonth(last))} a month`,
  ];

  function extend(): Promise<void> {
    const series = sessions.filter(({ seriesId }) => seriesId === last.seriesId);
    const edit = planExtension(last, WEEKS_ADDED, prospects.prices, { series, timeOff });
    return saveUndoable(`${last.title} extended by ${WEEKS_ADDED} weeks`, edit);
  }

  function toggleFinal(): Promise<void> {
    // Those that no longer end a running series are dropped, so that the list stays short.
    const others = prospects.regulars
      .map((regular) => regular.last.id)
      .filter((id) => id !== last.id && finalClassIds.includes(id));
    return updateAccount({ finalClassIds: isFinal ? others : [...others, last.id] });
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

export function EndingSeries(props: Props): ReactNode {
  const { undecided, final } = useEnding(props.books.sessions);
  const [showsAll, setShowsAll] = useState(false);
  const isStillLast = ({ id }: Session): boolean =>
    props.prospects.regulars.some(({ last }) => last.id === id);
  const ending = [...undecided, ...final.filter(isStillLast)];
  const shown = showsAll ? ending : ending.slice(0, FIRST_SHOWN);
  if (ending.length === 0) return null;
  return (
    <>
      <SectionLabel title="About to end" />
      {shown.map((last) => (
        <EndingRow key={last.id} last={last} {...props} />
      ))}
      {shown.length < ending.length && (
        <Button
          kind="text"
          label={`Show ${ending.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginTop: space.xs },
  note: { flex: 1 },
});
