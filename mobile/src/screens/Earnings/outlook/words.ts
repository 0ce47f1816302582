import { sumBy } from '@classbook/core/collections';
import type { Kind } from '@classbook/core/earnings/earnings';
import type { Habits } from '@classbook/core/forecast/habits';
import { daysOffUnplanned, type Estimate, type Parts } from '@classbook/core/forecast/outlook';
import type { Hundredths } from '@classbook/core/money/amount';
import { countOf } from '@classbook/core/words';
import type { Money } from '../useMoney';

export const PART_NAMES: [keyof Parts, string][] = [
  ['scheduled', 'In your schedule'],
  ['carryingOn', 'Regular classes carrying on'],
  ['covers', 'Covers not yet booked'],
  ['private', 'Private sessions not yet booked'],
  ['classes', 'One-off classes not yet booked'],
  ['cancellations', 'Usual cancellations'],
  ['timeOff', 'Time off'],
];

const DAYS_A_MONTH = 365 / 12;

function whole(amount: Hundredths, money: Money): string {
  return money(Math.round(amount / 100) * 100).slice(0, -3);
}

export function describeRange({ low, high }: Estimate, money: Money): string {
  return `Likely ${whole(low, money)} to ${whole(high, money)}`;
}

/** What the outlook takes for granted, with her own figures in it. */
export function assumptionsOf(habits: Habits, money: Money): string[] {
  const monthly = (kind: Kind): number =>
    DAYS_A_MONTH * sumBy(habits.occasional, (work) => (work.kind === kind ? work.perDay : 0));
  const occasional = (
    [
      ['covers', 'covers'],
      ['private', 'one-off private sessions'],
      ['classes', 'one-off classes'],
    ] as const
  ).flatMap(([kind, name]) =>
    monthly(kind) > 0 ? `${whole(monthly(kind), money)} of ${name}` : [],
  );
  const percent = Number((habits.cancelledShare * 100).toFixed(1));
  const unplanned = daysOffUnplanned(habits);
  const lately = `your last ${habits.weeks} weeks`;
  return [
    'Your weekly classes carry on after their series end, at the pay you have recorded.',
    percent > 0
      ? `${percent}% of them are cancelled, as in ${lately}.`
      : `None of them is cancelled, as in ${lately}.`,
    occasional.length > 0
      ? `A month brings about ${occasional.join(' and ')}, counting those already booked.`
      : 'No covers or one-off sessions come up, as you have had none lately.',
    unplanned > 0
      ? `You take ${countOf(habits.daysOffTaken, 'day')} off, as in the past year. The ${unplanned} not yet planned are spread over the months after next.`
      : 'You take only the time off that you have planned.',
    'The likely range should hold about 8 months in 10. It comes from how your weeks have varied, and widens with time, as classes are lost and gained.',
  ];
}
