import type { Session } from '@classbook/core/sessions/session';
import {
  minutesBetween,
  MINUTES_PER_DAY,
  type ClockMinutes,
  type Day,
} from '@classbook/core/time/days';
import { daySchema } from '@classbook/core/time/schemas';
import { formatClock } from '@classbook/core/time/format';
import { instantAt, wallClockOf } from '@classbook/core/time/zones';
import { deviceZone } from '../../../device/clock';
import { uses24Hours } from '../../../device/locale';
import type { ClassValues } from './classForm';

const USUAL_START: ClockMinutes = 9 * 60;
const USUAL_LENGTH = 60;

type Times = Pick<ClassValues, 'start' | 'end' | 'endsNextDay' | 'keptLength'>;

export function timesFrom(start: ClockMinutes, length: number): Times {
  return {
    start: formatClock(start, uses24Hours),
    end: formatClock(start + length, uses24Hours),
    endsNextDay: start + length >= MINUTES_PER_DAY,
    keptLength: length,
  };
}

function blankValues(day: Day, timeZone: string): ClassValues {
  return {
    type: 'studio',
    studioId: '',
    title: '',
    discipline: '',
    coveredFor: '',
    clientName: '',
    day,
    ...timesFrom(USUAL_START, USUAL_LENGTH),
    isStartChosen: false,
    timeZone,
    repeat: 'none',
    weekdays: [],
    ends: 'afterWeeks',
    weeks: '12',
    untilDate: '',
    rate: '',
    isTaught: false,
    headcount: '',
    isPublic: false,
    notes: '',
    scope: 'this',
    includeSettled: false,
  };
}

/** Where a new class was asked for. A link gives these as text, which may be anything. */
export interface Slot {
  day?: string;
  minutes?: number | string;
  studioId?: string;
}

/** A slot is tapped in the device's zone, and the editor takes times in the home zone. */
export function slotValues(slot: Slot, today: Day, homeZone: string): ClassValues {
  const day = daySchema.safeParse(slot.day).data ?? today;
  const minutes = Math.floor(Number(slot.minutes));
  const blank = { ...blankValues(day, homeZone), studioId: slot.studioId ?? '' };
  if (!(minutes >= 0 && minutes < MINUTES_PER_DAY)) return blank;
  const atHome = wallClockOf(instantAt(day, minutes, deviceZone()), homeZone);
  const times = timesFrom(atHome.minutes, USUAL_LENGTH);
  return { ...blank, ...times, day: atHome.day, isStartChosen: true };
}

export function valuesOf(session: Session): ClassValues {
  const { timeZone } = session;
  const [start, end] = [wallClockOf(session.start, timeZone), wallClockOf(session.end, timeZone)];
  return {
    ...blankValues(start.day, timeZone),
    type: session.type,
    studioId: session.studioId ?? '',
    title: session.title,
    discipline: session.discipline,
    coveredFor: session.coveredFor ?? '',
    clientName: session.clientName ?? '',
    start: formatClock(start.minutes, uses24Hours),
    end: formatClock(end.minutes, uses24Hours),
    endsNextDay: end.day > start.day,
    keptLength: minutesBetween(session.start, session.end),
    isStartChosen: true,
    // A copied rate stays blank, so that it can still follow a change of studio.
    rate: session.rateSource === 'typed' ? session.rate : '',
    headcount: session.headcount?.toString() ?? '',
    isPublic: session.isPublic,
    notes: session.notes,
  };
}

/** A duplicate is private and uncounted, and starts no earlier than today. */
export function copiedValues(session: Session, today: Day): ClassValues {
  const values = valuesOf(session);
  return {
    ...values,
    day: values.day < today ? today : values.day,
    // A session paid for online holds its value in its booking, and has a rate of nothing.
    rate: session.bookedAmount ?? values.rate,
    headcount: '',
    isPublic: false,
  };
}
