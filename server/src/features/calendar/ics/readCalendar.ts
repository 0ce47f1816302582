import { groupBy } from '@classbook/core/collections';
import { deriveId } from '@classbook/core/ids';
import {
  MAX_OCCURRENCES,
  tooManyOccurrences,
  type Occurrence,
  type Skip,
} from '@classbook/core/imports/calendarImport';
import { DAY_MS, toInstant } from '@classbook/core/time/days';
import { isWithin, spanOf, type DayRange } from '@classbook/core/time/periods';
import { sessionIdInUid } from '../feedUid';
import { readComponents, withoutDistant } from './components';
import { readEvent, type CalendarEvent } from './events';
import { happeningsOf, mastersOf, type Happening } from './occurrences';
import { newPace } from './pace';
import { dayOfLocal, instantOf } from './times';
import { seasonalOffsets, zoneFinder } from './zones';

interface FoundOccurrence extends Occurrence {
  title: string;
  place: string;
}

export interface Reading {
  found: FoundOccurrence[];
  skips: Skip[];
}

const UNTITLED = 'Untitled';
// Calendar apps make UIDs far longer. One such as "1" says nothing about any other file.
const SHORTEST_TRUSTED_UID = 16;

/** Stays the same when the event is renamed or retimed in its own calendar, where that can be told. */
function idOf({ heading, timing, due }: Happening, isUidShared: boolean): string {
  const { uid, title, place } = heading;
  if (isUidShared || uid.length < SHORTEST_TRUSTED_UID) {
    return deriveId('import', uid, title, place, due?.at ?? timing.start);
  }
  if (!due) return sessionIdInUid(uid) ?? deriveId('import', uid);
  return deriveId('import', uid, due.isAloneOnItsDay ? dayOfLocal(due.at) : due.at);
}

function whyNotAClass({ heading, timing }: Happening): Pick<Skip, 'code' | 'message'> | null {
  const { isAllDay, lengthMs } = timing;
  if (heading.isCancelled) return { code: 'cancelled', message: 'It is cancelled.' };
  if (isAllDay) return { code: 'allDay', message: 'It is an all-day event.' };
  if (lengthMs === null) return { code: 'unreadable', message: 'It has no end time.' };
  if (lengthMs <= 0) return { code: 'unreadable', message: 'It does not end after it starts.' };
  if (lengthMs > DAY_MS) return { code: 'allDay', message: 'It lasts more than a day.' };
  return null;
}

/** The timed occurrences that start on some days in the home zone, and why others were left out. */
export async function readCalendar(file: Buffer, range: DayRange, home: string): Promise<Reading> {
  const pace = newPace();
  const year = range.from.slice(0, 4);
  const components = await readComponents(file, pace);
  const find = zoneFinder(components, home, year);
  const zones = { find, usual: (components.zoneName && find(components.zoneName)) || home };
  const events: CalendarEvent[] = [];
  for (const source of withoutDistant(components.events, range)) {
    events.push(readEvent(source, zones));
    await pace();
  }

  const span = spanOf(range, home);
  const window = { from: Date.parse(range.from), to: Date.parse(range.to) + DAY_MS };
  const homeOffsets = seasonalOffsets(home, year).join();
  const reading: Reading = { found: [], skips: [] };
  let counted = 0;

  for (const family of groupBy(events, (event) => event.uid || event).values()) {
    const isUidShared = mastersOf(family).length > 1;
    let series: { rule: string; timeZone: string } | undefined;

    for await (const finding of happeningsOf(family, window, pace)) {
      await pace();
      const title = finding.heading.title || UNTITLED;
      if ('problem' in finding) {
        reading.skips.push({
          code: 'unreadable',
          message: finding.problem.message,
          title,
          count: 1,
        });
        continue;
      }
      const { heading, timing, due } = finding;
      if (timing.start < window.from - 2 * DAY_MS || timing.start > window.to + 2 * DAY_MS)
        continue;
      const start = instantOf(timing.start, timing.isAllDay ? home : timing.zone);
      if (!isWithin(start, span)) continue;
      if (++counted > MAX_OCCURRENCES) throw tooManyOccurrences();
      const reason = whyNotAClass(finding);
      if (reason) {
        reading.skips.push({ ...reason, title, count: 1 });
        continue;
      }

      const id = idOf(finding, isUidShared);
      let weekly: Occurrence['weekly'] = null;
      if (due?.isWeekly && due.isAloneOnItsDay && !isUidShared) {
        // Outlook's name for a zone stands for several cities, hers perhaps among them.
        series ??= {
          rule: id,
          timeZone: seasonalOffsets(due.zone, year).join() === homeOffsets ? home : due.zone,
        };
        weekly = {
          ...series,
          day: dayOfLocal(due.at),
          moved: instantOf(due.at, due.zone) !== start,
        };
      }
      const end = toInstant(Date.parse(start) + (timing.lengthMs ?? 0));
      reading.found.push({ id, start, end, weekly, title, place: heading.place });
    }
  }
  return reading;
}
