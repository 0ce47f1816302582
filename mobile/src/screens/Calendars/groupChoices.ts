import type { ChosenGroup, FoundGroup } from '@classbook/core/imports/calendarImport';
import { likelyStudio, needsRate } from '@classbook/core/imports/planImport';
import { optionalTypedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import type { PriceList } from '@classbook/core/sessions/pricing';
import type { Studio } from '@classbook/core/studios/studio';

export const LEFT_OUT = 'leftOut';
export const PRIVATE = 'private';

export interface GroupChoice {
  /** A studio's id, PRIVATE or LEFT_OUT. */
  target: string;
  isCover: boolean;
  /** As typed. */
  rate: string;
}

/** What she has chosen herself, by group. The rest is guessed. */
export type Choices = ReadonlyMap<string, Partial<GroupChoice>>;

export interface MappedGroup extends GroupChoice {
  key: string;
  group: FoundGroup;
  studio: Studio | undefined;
  /** No studio or default rate applies, so one has to be typed. */
  mustHaveRate: boolean;
  rateProblem: string | undefined;
  /** Null when it is left out. */
  chosen: ChosenGroup | null;
}

interface Context {
  prices: PriceList;
  style: AmountStyle;
  zone: string;
}

/** One that falls wholly on classes she has already is likelier to be a copy of them. */
function guessTarget(group: FoundGroup, studios: readonly Studio[]): string {
  const isCopy = group.clashes === group.occurrences.length;
  return (!isCopy && likelyStudio(group, studios)?.id) || LEFT_OUT;
}

export function mapGroups(
  groups: readonly FoundGroup[],
  choices: Choices,
  { prices, style, zone }: Context,
): MappedGroup[] {
  const rateSchema = optionalTypedAmount(style);
  const targets = new Set([LEFT_OUT, PRIVATE, ...prices.studios.map(({ id }) => id)]);
  return groups.map((group) => {
    const { title, place, occurrences } = group;
    const key = `${title}\n${place}`;
    const {
      target: wanted,
      isCover = /\bcover(ing)?\b/i.test(title),
      rate = '',
    } = choices.get(key) ?? {};
    // A studio that she began to add and then abandoned is no target.
    const target = wanted && targets.has(wanted) ? wanted : guessTarget(group, prices.studios);
    const studio = prices.studios.find(({ id }) => id === target);
    const choice = { key, group, studio, target, isCover, rate };
    if (target === LEFT_OUT) {
      return { ...choice, mustHaveRate: false, rateProblem: undefined, chosen: null };
    }

    const studioId = studio?.id ?? null;
    const mustHaveRate = needsRate({ studioId, occurrences }, prices, zone);
    // Only a rate whose box is on show counts.
    const typed = rateSchema.safeParse(mustHaveRate || !studio ? rate : '');
    const isMissing = mustHaveRate && typed.data === null;
    const type = studio ? (isCover ? 'cover' : 'studio') : 'private';
    return {
      ...choice,
      mustHaveRate,
      rateProblem: isMissing ? 'Enter a rate.' : typed.error?.issues[0]?.message,
      chosen: { title, type, studioId, rate: typed.data ?? null, occurrences },
    };
  });
}

export function withChoice(
  choices: Choices,
  groups: readonly MappedGroup[],
  choice: Partial<GroupChoice>,
): Choices {
  const next = new Map(choices);
  for (const { key } of groups) next.set(key, { ...choices.get(key), ...choice });
  return next;
}

/** A group, and the others at its place for which she has chosen nothing yet. */
export function withSamePlace(
  one: MappedGroup,
  all: readonly MappedGroup[],
  choices: Choices,
): MappedGroup[] {
  const { place } = one.group;
  const follows = ({ key, group, target }: MappedGroup): boolean =>
    place !== '' &&
    group.place === place &&
    target === LEFT_OUT &&
    group.clashes === 0 &&
    !choices.get(key)?.target;
  return [one, ...all.filter(follows)];
}
