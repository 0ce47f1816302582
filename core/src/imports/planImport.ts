import { compareText, groupBy } from '../collections';
import { deriveId } from '../ids';
import { invalid } from '../refusal';
import { createSessions } from '../sessions/create';
import type { PriceList } from '../sessions/pricing';
import { searchKey } from '../sessions/search';
import { MAX_SERIES_LENGTH, type Session } from '../sessions/session';
import { payOn, type Studio } from '../studios/studio';
import { daysBetween, weekdayOf, type Instant } from '../time/days';
import { dayOf } from '../time/zones';
import type { ChosenGroup, FoundGroup, ImportChoice, Occurrence } from './calendarImport';

type Place = Pick<Session, 'seriesId' | 'seriesIndex' | 'moved' | 'timeZone'>;

/** One series for each weekday of a rule, and a new one every 104 weeks. */
function placesInSeries(occurrences: readonly Occurrence[]): Map<string, Place> {
  const weekly = occurrences
    .flatMap(({ id, weekly: due }) => (due ? [{ id, ...due }] : []))
    .sort((a, b) => compareText(a.day, b.day));
  const places = new Map<string, Place>();
  for (const run of groupBy(weekly, ({ rule, day }) => rule + weekdayOf(day)).values()) {
    let series: { id: string; firstDay: string } | undefined;
    for (const { id, day, moved, timeZone } of run) {
      if (!series || daysBetween(series.firstDay, day) / 7 >= MAX_SERIES_LENGTH) {
        series = { id: deriveId(id, 'series'), firstDay: day };
      }
      const seriesIndex = daysBetween(series.firstDay, day) / 7;
      places.set(id, { seriesId: series.id, seriesIndex, moved, timeZone });
    }
  }
  return places;
}

/** Whether some class of a group would end up with no rate, were none typed. */
export function needsRate(
  { studioId, occurrences }: Pick<ChosenGroup, 'studioId' | 'occurrences'>,
  prices: PriceList,
  zone: string,
): boolean {
  if (prices.defaultRate !== null) return false;
  const studio = prices.studios.find(({ id }) => id === studioId);
  return occurrences.some(({ start }) => !studio || !payOn(studio, dayOf(start, zone)));
}

/** An estimate is never actual income, so such a class still waits for its headcount. */
function alreadyPaid(session: Session): Session {
  const status = session.rateSource === 'estimate' ? 'scheduled' : 'taught';
  return { ...session, status, paidDirectlyOn: dayOf(session.start, session.timeZone) };
}

/** The classes that the chosen groups become. `zone` is the instructor's home zone. */
export function planImport(
  { groups, pastPaid }: ImportChoice,
  prices: PriceList,
  { now, zone }: { now: Instant; zone: string },
): Session[] {
  const places = placesInSeries(groups.flatMap(({ occurrences }) => occurrences));
  return groups.flatMap((group) => {
    const { occurrences, ...details } = group;
    if (group.rate === null && needsRate(group, prices, zone)) {
      throw invalid('rate', `Enter a rate for ${group.title}. There is no studio or default rate.`);
    }
    return occurrences.flatMap(({ id, start, end }) => {
      const input = { ...details, id, start, end, timeZone: zone, ...places.get(id) };
      const sessions = createSessions(input, prices);
      return pastPaid && end <= now ? sessions.map(alreadyPaid) : sessions;
    });
  });
}

/** The studio whose whole name is in a group's place or title. The longest name wins. */
export function likelyStudio(
  { title, place }: Pick<FoundGroup, 'title' | 'place'>,
  studios: readonly Studio[],
): Studio | undefined {
  const wordsOf = (text: string): string =>
    ` ${searchKey(text)
      .replace(/[\s\-–@,.:;()/|]+/g, ' ')
      .trim()} `;
  const named = (text: string): Studio | undefined =>
    studios
      .filter(({ name, archived }) => !archived && wordsOf(text).includes(wordsOf(name)))
      .sort((a, b) => b.name.length - a.name.length)[0];
  return named(place) ?? named(title);
}
