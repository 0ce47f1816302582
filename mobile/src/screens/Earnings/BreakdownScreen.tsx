import { paidOf, valueOf } from '@classbook/core/earnings/classValue';
import {
  earningsOf,
  isBehind,
  KIND_OF,
  type Kind,
  type Measure,
} from '@classbook/core/earnings/earnings';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { formatRange } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Segments } from '../../components/common/Segments';
import { Text } from '../../components/common/Text';
import { LeadFigure } from '../../components/earnings/Figure';
import { KINDS, MEASURES, sourceOf, stagesIn } from '../../components/earnings/measures';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useNow, useToday } from '../../device/clock';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { QuickActions } from '../Classes/QuickActions';
import { useClassRows } from '../Classes/useClassRows';
import { rangeIn } from './rangeIn';
import { NO_STUDIO, Splits } from './Splits';
import { useMoney } from './useMoney';

interface Props {
  range: DayRange;
  asked: { measure?: Measure; studio?: string; kind?: Kind };
  sessions: readonly Session[];
  studios: readonly Studio[];
}

function Breakdown({ range, asked, sessions, studios }: Props): ReactElement {
  const { push } = useNavigate();
  const money = useMoney();
  const isPainted = useAfterFirstPaint();
  const now = useNow();
  const { rowOf, held } = useClassRows(studios, { showDate: true });
  const [wanted, setMeasure] = useState(asked.measure);
  const { studio, kind } = asked;
  const within = sessions.filter(
    ({ studioId, type }) =>
      (!studio || (studioId ?? NO_STUDIO) === studio) && (!kind || KIND_OF[type] === kind),
  );
  const earnings = earningsOf(within, now);
  const choices: Measure[] = ['all', ...stagesIn(earnings), 'paid'];
  const measure = choices.find((choice) => choice === wanted) ?? 'all';
  const listed = within.filter((session) => isBehind(measure, session, now));
  const source = studio
    ? sourceOf(studio === NO_STUDIO ? null : studio, studios)
    : KINDS.find((one) => one.kind === kind);

  const heading = (
    <View style={styles.list}>
      <HeadlineCard>
        <LeadFigure
          label={[source?.name, MEASURES[measure].label].filter(Boolean).join(' · ')}
          value={money(earnings[measure].total)}
          detail={formatRange(range)}
        />
      </HeadlineCard>
      <Segments
        label="Figure"
        value={measure}
        options={choices.map((value) => ({ value, label: MEASURES[value].label }))}
        onChange={setMeasure}
      />
      {listed.length > 0 && !source && (
        <Splits
          earnings={earnings}
          studios={studios}
          measure={measure}
          onOpen={(part) => push('Breakdown', { ...range, measure, ...part })}
        />
      )}
      {listed.length > 0 && <SectionLabel title="Classes" detail={countClasses(listed.length)} />}
    </View>
  );

  return (
    <>
      <FlatList
        // With no source, the splits fill the first screen.
        data={source || isPainted ? listed : []}
        keyExtractor={({ id }) => id}
        initialNumToRender={6}
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.list, styles.floor]}
        ListHeaderComponent={heading}
        ListEmptyComponent={
          listed.length > 0 ? null : (
            <EmptyState icon="earnings" title="No classes in this figure" />
          )
        }
        renderItem={({ item }) => (
          <>
            {rowOf(item)}
            {measure === 'paid' && paidOf(item) < valueOf(item) && (
              <Text variant="caption" tone="paid" style={styles.part}>
                {`${money(paidOf(item))} of it is paid`}
              </Text>
            )}
          </>
        )}
      />
      {held && <QuickActions {...held} />}
    </>
  );
}

/** The classes that add up to one figure or bar. */
export function BreakdownScreen({ navigation, route }: ScreenProps<'Breakdown'>): ReactElement {
  const range = rangeIn(route.params, useToday());
  const state = allOf({ sessions: useSessions(range), studios: useStudios() });
  return (
    <Screen title="Breakdown" onBack={navigation.goBack} scroll={false}>
      <Loaded state={state}>
        {(data) => <Breakdown range={range} asked={route.params ?? {}} {...data} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  floor: { paddingBottom: space.lg },
  part: { marginTop: space.xs, marginRight: space.lg, textAlign: 'right' },
});
