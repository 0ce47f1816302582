import { insightsOf, type StudioInsight } from '@classbook/core/earnings/insights';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { formatDuration } from '@classbook/core/time/format';
import type { DayRange } from '@classbook/core/time/periods';
import { countClasses } from '@classbook/core/words';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EdgeRow } from '../../components/common/EdgeRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { sourceOf } from '../../components/earnings/measures';
import { ShareBar } from '../../components/earnings/ShareBar';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useNow } from '../../device/clock';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { PeriodPicker } from './PeriodPicker';
import { NO_STUDIO } from './Splits';
import { useMoney, type Money } from './useMoney';
import { usePeriod } from './usePeriod';

const HELP =
  'Each studio’s classes in the period, both taught and still ahead. A cancellation costs the ' +
  'class’s rate less any fee. Classes that your own time off cancelled are counted apart.';

const STUDIOS_IN_VIEW = 3;

function factsOf(insight: StudioInsight, money: Money): [string, string][] {
  const { share, minutes, classCount, perHour, covers, cancellations, timeOff } = insight;
  const facts: [string, string][] = [
    ['Share of income', `${Math.round(share * 100)}%`],
    ['Hours', `${formatDuration(minutes)} in ${countClasses(classCount)}`],
    ['Per hour', perHour === null ? 'No hours' : money(perHour)],
    ['Covers', covers.count ? `${covers.count}, earning ${money(covers.income)}` : 'None'],
    [
      'Cancellations',
      cancellations.count ? `${cancellations.count}, costing ${money(cancellations.cost)}` : 'None',
    ],
  ];
  const away = `${countClasses(timeOff.count)}, ${money(timeOff.cost)}`;
  return timeOff.count > 0 ? [...facts, ['Your time off', away]] : facts;
}

interface Props {
  range: DayRange;
  sessions: readonly Session[];
  studios: readonly Studio[];
}

function Insights({ range, sessions, studios }: Props): ReactNode {
  const { navigate } = useNavigate();
  const money = useMoney();
  const insights = insightsOf(sessions, useNow());
  const drawn = useDeferredValue(Infinity, STUDIOS_IN_VIEW);
  if (insights.length === 0) {
    const hint = 'Try another period, or add a class.';
    return <EmptyState icon="studio" title="No classes to compare" hint={hint} />;
  }
  return insights.slice(0, drawn).map((insight) => {
    const { studioId, income, share } = insight;
    const { name, colour } = sourceOf(studioId, studios);
    const facts = factsOf(insight, money);
    const studio = studioId ?? NO_STUDIO;
    return (
      <EdgeRow
        key={studio}
        colour={colour}
        label={[[name, money(income)], ...facts].map((fact) => fact.join(': ')).join('. ')}
        onPress={() => navigate('Breakdown', { ...range, studio })}
      >
        <View style={[styles.line, styles.spaced]}>
          <Text variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="heading">{money(income)}</Text>
        </View>
        <View style={styles.spaced}>
          <ShareBar
            shares={[
              { colour, value: share },
              { colour: 'transparent', value: 1 - share },
            ]}
          />
        </View>
        {facts.map(([label, value]) => (
          <View key={label} style={styles.line}>
            <Text tone="secondary">{label}</Text>
            <Text style={styles.value}>{value}</Text>
          </View>
        ))}
      </EdgeRow>
    );
  });
}

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactElement {
  const picking = usePeriod('month');
  const { range } = picking.period;
  const state = allOf({ sessions: useSessions(range), studios: useStudios() });
  return (
    <Screen title="Studio insights" help={HELP} onBack={navigation.goBack} onRefresh={state.retry}>
      <PeriodPicker {...picking} />
      <Loaded state={state}>{(data) => <Insights range={range} {...data} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  spaced: { marginBottom: space.xs },
  name: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
});
