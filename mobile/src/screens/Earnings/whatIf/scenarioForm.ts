import type { Prospects } from '@classbook/core/forecast/prospects';
import type { Scenario, Target } from '@classbook/core/forecast/whatIf';
import { optionalTypedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import { payOn } from '@classbook/core/studios/studio';
import { MINUTES_PER_DAY, weekdayOf } from '@classbook/core/time/days';
import { formatClock, weekdayName } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import { sourceOf } from '../../../components/earnings/measures';
import type { Choice } from '../../../components/form/ChoiceSheet';
import { uses24Hours } from '../../../device/locale';
import type { Money } from '../useMoney';

export interface ScenarioValues {
  kind: Scenario['kind'];
  /** A studio's id or a series'. */
  target: string;
  from: string;
  to: string;
  amount: string;
}

/** Her studios, then her weekly classes in the order of her week. */
export function targetsIn({ prices: { studios }, regulars, zone }: Prospects): Choice[] {
  const classes = regulars.map(({ usual }) => {
    const { day, minutes } = wallClockOf(usual.start, zone);
    const { name, colour } = sourceOf(usual.studioId, studios);
    const when = `${weekdayName(day).slice(0, 3)} ${formatClock(minutes, uses24Hours)}`;
    const label = `${when} ${usual.title}, ${usual.clientName || name}`;
    return {
      value: usual.seriesId ?? '',
      label,
      colour,
      place: weekdayOf(day) * MINUTES_PER_DAY + minutes,
    };
  });
  return [
    ...studios
      .filter(({ archived }) => !archived)
      .map(({ id, name, colour }) => ({ value: id, label: name, colour })),
    ...classes.sort((a, b) => a.place - b.place),
  ];
}

const PER = { flat: 'a class', hourly: 'an hour', perHead: 'before heads are counted' };

export function describePresentPay(
  { target, from }: ScenarioValues,
  { prices, regulars }: Prospects,
  money: Money,
): string | undefined {
  const studio = prices.studios.find(({ id }) => id === target);
  const rule = studio && payOn(studio, from);
  if (rule) return `Now ${money(rule.amount)} ${PER[rule.kind]}.`;
  const regular = regulars.find(({ last }) => last.seriesId === target);
  return regular && `Now ${money(regular.usual.rate)} a class.`;
}

type Reading = { scenario: Scenario } | { problem: string } | { prompt: string };

/** What the form says so far. It is read at every keystroke, so being unfinished is no fault. */
export function readScenario(
  { kind, target: id, from, to, amount: typed }: ScenarioValues,
  { prices, today }: Prospects,
  { style, timeOffId }: { style: AmountStyle; timeOffId: string },
): Reading {
  if (from < today) return { problem: 'Choose today or a later day.' };
  if (kind === 'timeOff') {
    if (to === '') return { prompt: 'Choose your last day off.' };
    if (to < from) return { problem: 'Time off cannot end before it starts.' };
    return { scenario: { kind, timeOff: { id: timeOffId, from, to, studioIds: null } } };
  }
  if (id === '') return { prompt: 'Choose a studio or a weekly class.' };
  const studio = prices.studios.find((one) => one.id === id);
  const target: Target = studio ? { studio } : { seriesId: id };
  if (kind === 'drop') return { scenario: { kind, target, from } };
  const { data: amount, error } = optionalTypedAmount(style).safeParse(typed);
  if (error) return { problem: error.issues[0]?.message ?? error.message };
  return amount ? { scenario: { kind, target, from, amount } } : { prompt: 'Type the new rate.' };
}
