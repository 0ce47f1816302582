import { partAt, type Breakdown, type Earnings } from '@classbook/core/earnings/earnings';
import { trendOf, type TrendStep } from '@classbook/core/earnings/trend';
import type { Hundredths } from '@classbook/core/money/amount';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { partsOf } from '@classbook/core/time/days';
import { formatRange, monthName, weekdayName } from '@classbook/core/time/format';
import type { DayRange, PeriodKind } from '@classbook/core/time/periods';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Segments } from '../../components/common/Segments';
import { Text } from '../../components/common/Text';
import { BarChart, LIGHTER, type Bar } from '../../components/earnings/BarChart';
import { ChartKey } from '../../components/earnings/ChartKey';
import { KINDS, sourceOf, type Source } from '../../components/earnings/measures';
import { useAccount } from '../../data/account';
import { deviceZone, useNow, useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { tint } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { useMoney } from './useMoney';
import type { Period, PeriodName } from './usePeriod';

interface Cut {
  step: PeriodKind;
  labelOf: (range: DayRange) => string;
}

const BY_MONTH: Cut = { step: 'month', labelOf: ({ from }) => monthName(from).slice(0, 3) };
const CUTS: Record<PeriodName, Cut> = {
  week: { step: 'day', labelOf: ({ from }) => weekdayName(from).slice(0, 3) },
  month: {
    step: 'week',
    labelOf: ({ from, to }) => [...new Set([from, to])].map((day) => partsOf(day).date).join('–'),
  },
  year: BY_MONTH,
  taxYear: BY_MONTH,
};

const COLOURINGS = [
  { value: true, label: 'Studio' },
  { value: false, label: 'Type' },
];

type Layer = Source & { amountIn: (breakdown: Breakdown) => Hundredths };

interface Props {
  period: Period;
  sessions: readonly Session[];
  studios: readonly Studio[];
  earnings: Earnings;
}

export function PeriodChart({ period, sessions, studios, earnings }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const money = useMoney();
  const { colours } = useTheme();
  const [now, today, zone] = [useNow(), useToday(), deviceZone()];
  const [isByStudio, setByStudio] = useState(true);
  const { step, labelOf } = CUTS[period.name];
  const steps = useMemo(
    () => trendOf(sessions, { range: period.range, step, zone, now }),
    [sessions, period.range, step, zone, now],
  );
  const layers: Layer[] = isByStudio
    ? earnings.all.byStudio.map(({ studioId }) => ({
        ...sourceOf(studioId, studios),
        amountIn: (breakdown) => partAt(breakdown, studioId).total,
      }))
    : KINDS.map((kind) => ({ ...kind, amountIn: (breakdown) => breakdown[kind.kind] }));

  function barOf({ range, earnings: { all, actual } }: TrendStep): Bar {
    const isMarked = today >= range.from && today <= range.to;
    const shown = layers.filter(({ amountIn }) => amountIn(all) > 0);
    return {
      label: labelOf(range),
      spoken: [
        `${formatRange(range)}${isMarked ? ', now' : ''}: ${money(all.total)}`,
        `${money(actual.total)} taught`,
        ...shown.map(({ name, amountIn }) => `${money(amountIn(all))} from ${name}`),
      ].join(', '),
      total: all.total,
      shares: [
        ...shown.map(({ colour, amountIn }) => ({ colour, value: amountIn(actual) })),
        ...shown.map(({ colour, amountIn }) => ({
          colour: tint(colour, LIGHTER),
          value: amountIn(all) - amountIn(actual),
        })),
      ],
      isMarked,
      onPress: () => navigate('Breakdown', range),
    };
  }

  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>{`By ${step}`}</Text>
        <View style={styles.switch}>
          <Segments
            label="Colour the bars by"
            value={isByStudio}
            options={COLOURINGS}
            onChange={setByStudio}
          />
        </View>
      </View>
      <BarChart label={`Earnings by ${step}`} bars={steps.map(barOf)} currency={currency} />
      <ChartKey
        keys={[
          { name: 'Taught', colour: colours.secondary },
          { name: 'Not yet taught', colour: tint(colours.secondary, LIGHTER) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  switch: { width: 148 },
});
