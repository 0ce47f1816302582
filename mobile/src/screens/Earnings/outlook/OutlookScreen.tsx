import { WEEKS_NEEDED } from '@classbook/core/forecast/habits';
import { outlookOf, type Estimate } from '@classbook/core/forecast/outlook';
import { prospectsOf, type Books } from '@classbook/core/forecast/prospects';
import { formatPeriod, monthName } from '@classbook/core/time/format';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { HeadlineCard } from '../../../components/common/HeadlineCard';
import { Loaded } from '../../../components/common/Loaded';
import { Screen } from '../../../components/common/Screen';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Text } from '../../../components/common/Text';
import { BarChart, LIGHTER, type Bar } from '../../../components/earnings/BarChart';
import { ChartKey } from '../../../components/earnings/ChartKey';
import { Figure, FigureRow, LeadFigure } from '../../../components/earnings/Figure';
import { useAccount } from '../../../data/account';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import { useNavigate, type ScreenProps } from '../../../navigation/routes';
import { tint } from '../../../theme/contrast';
import { useTheme } from '../../../theme/useTheme';
import { useBooks } from '../useBooks';
import { useMoney } from '../useMoney';
import { EstimateParts } from './EstimateParts';
import { SelfCheck } from './SelfCheck';
import { WeeklyClasses } from './WeeklyClasses';
import { assumptionsOf, describeRange } from './words';

const HELP =
  'An estimate of what your classes will earn. It starts from your schedule, carries your ' +
  'weekly classes on, adds the covers and private sessions that usually come up, and takes off ' +
  'your usual cancellations and time off. None of that enters the Forecast figure in Earnings, ' +
  'which counts only classes that are really scheduled.';

const TOO_LITTLE =
  `There is too little history to estimate from: that takes ${WEEKS_NEEDED} weeks of past ` +
  'classes. Until then, this shows only what is in your schedule.';

function OutlookView({ books }: { books: Books }): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const { colours } = useTheme();
  const money = useMoney();
  const isPainted = useAfterFirstPaint();
  const prospects = useMemo(() => prospectsOf(books), [books]);
  const { thisMonth, months, year } = useMemo(() => outlookOf(prospects), [prospects]);
  // Null is the twelve months together.
  const [chosen, setChosen] = useState<number | null>(0);
  const { habits } = prospects;
  const [next = thisMonth] = months;
  const detailed = chosen === null ? year : (months[chosen] ?? next);
  const verb = habits ? 'Expected' : 'Scheduled';
  const rangeOf = (estimate: Estimate): string | undefined =>
    habits ? describeRange(estimate, money) : undefined;
  const keys = [
    { name: 'Scheduled', colour: colours.accentText },
    { name: 'Estimated', colour: tint(colours.accentText, LIGHTER) },
  ];

  function barOf(month: Estimate, index: number): Bar {
    const { range, expected, parts } = month;
    const sure = Math.min(parts.scheduled, expected);
    const facts = [`${money(parts.scheduled)} scheduled`, rangeOf(month)].filter(Boolean);
    return {
      label: monthName(range.from).slice(0, 3),
      spoken: `${formatPeriod('month', range.from)}: ${money(expected)}, ${facts.join(', ')}`,
      total: expected,
      shares: keys.map(({ colour }, place) => ({ colour, value: place ? expected - sure : sure })),
      isMarked: index === chosen,
      onPress: () => setChosen(index),
    };
  }

  return (
    <>
      <HeadlineCard>
        <LeadFigure
          label={`${verb} in ${monthName(next.range.from)}`}
          value={money(next.expected)}
          detail={habits ? `An estimate. ${rangeOf(next)}` : undefined}
          onPress={() => setChosen(0)}
        />
        <FigureRow>
          <Figure
            label="This month"
            value={money(thisMonth.expected)}
            onPress={() => navigate('Breakdown', thisMonth.range)}
          />
          <Figure
            label="Next 12 months"
            tone="accentText"
            value={money(year.expected)}
            onPress={() => setChosen(null)}
          />
        </FigureRow>
        {!habits && <Text tone="secondary">{TOO_LITTLE}</Text>}
      </HeadlineCard>
      <Card>
        <BarChart label={`${verb} by month`} bars={months.map(barOf)} currency={currency} />
        {habits && <ChartKey keys={keys} />}
      </Card>
      {isPainted && (
        <EstimateParts
          title={chosen === null ? 'Next 12 months' : formatPeriod('month', detailed.range.from)}
          estimate={detailed}
          isEstimated={habits !== null}
        />
      )}
      {isPainted && <WeeklyClasses books={books} prospects={prospects} />}
      {isPainted && habits && (
        <>
          <SectionLabel title="What it assumes" />
          <Card>
            {assumptionsOf(habits, money).map((assumption) => (
              <Text key={assumption} tone="secondary">
                {assumption}
              </Text>
            ))}
          </Card>
          <SelfCheck books={books} />
        </>
      )}
      <Button kind="outlined" label="Try a change" onPress={() => navigate('WhatIf')} />
    </>
  );
}

export function OutlookScreen({ navigation }: ScreenProps<'Outlook'>): ReactElement {
  const state = useBooks();
  return (
    <Screen title="Outlook" help={HELP} onBack={navigation.goBack} onRefresh={state.retry}>
      <Loaded state={state}>{(books) => <OutlookView books={books} />}</Loaded>
    </Screen>
  );
}
