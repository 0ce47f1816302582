import { MAX_OCCURRENCES, tooManyOccurrences } from '@classbook/core/imports/calendarImport';
import { DAY_MS, MINUTE_MS } from '@classbook/core/time/days';
import type { Pace } from './pace';
import { daysUnder, type DayRule } from './ruleDays';
import { localIn, midnightOf, readTime, Unreadable, type Local } from './times';

/** Both ends are included. */
export interface Window {
  from: Local;
  to: Local;
}

interface Rule extends DayRule {
  count: number;
  until: Local;
}

const HOUR_MS = 60 * MINUTE_MS;
const YEAR_MS = 366 * DAY_MS;
const STEPS_MS: Record<string, number> = { SECONDLY: 1000, MINUTELY: MINUTE_MS, HOURLY: HOUR_MS };
const TIME_PARTS = [
  { name: 'BYHOUR', unitMs: HOUR_MS, size: 24 },
  { name: 'BYMINUTE', unitMs: MINUTE_MS, size: 60 },
  { name: 'BYSECOND', unitMs: 1000, size: 60 },
];
const WEEKDAY = '(MO|TU|WE|TH|FR|SA|SU)';
const RULE_PART = new RegExp(
  `^(${[
    'FREQ=(SECONDLY|MINUTELY|HOURLY|DAILY|WEEKLY|MONTHLY|YEARLY)',
    '(INTERVAL|COUNT)=0*[1-9]\\d*',
    'UNTIL=.+',
    `WKST=${WEEKDAY}`,
    `BYDAY=(([+-]?\\d\\d?)?${WEEKDAY}(,|$))+`,
    'BY(MONTH|MONTHDAY|YEARDAY|SETPOS|HOUR|MINUTE|SECOND)=([+-]?\\d{1,3}(,|$))+',
    'RSCALE=GREGORIAN',
    'X-.*',
  ].join('|')})$`,
);

const unreadableRule = (): Unreadable => new Unreadable('Its repeat rule cannot be read.');

export function readRule(text: string, zone: string): Rule {
  const written = text.toUpperCase().replace(/\s/g, '').split(';').filter(Boolean);
  if (text.length > 1000 || !written.every((part) => RULE_PART.test(part))) throw unreadableRule();
  const parts = new Map(written.map((part) => part.split('=') as [string, string]));
  const [frequency, untilText] = [parts.get('FREQ'), parts.get('UNTIL')];
  if (!frequency) throw unreadableRule();
  const until = untilText === undefined ? null : readTime(untilText);
  return {
    frequency,
    interval: Number(parts.get('INTERVAL') ?? 1),
    count: Number(parts.get('COUNT') ?? Infinity),
    until: until ? localIn(zone, until) + (until.isDate ? DAY_MS - 1 : 0) : Infinity,
    parts,
  };
}

/** The times of day at which a rule falls, in order. */
function timesOfDay({ parts }: Rule, start: Local): number[] {
  const own = start - midnightOf(start);
  return TIME_PARTS.reduce(
    (times, { name, unitMs, size }) => {
      const listed = parts.get(name)?.split(',').map(Number);
      const values = [...new Set(listed ?? [Math.floor(own / unitMs) % size])];
      if (values.some((value) => value < 0 || value >= size)) throw unreadableRule();
      values.sort((a, b) => a - b);
      return times.flatMap((time) => values.map((value) => time + value * unitMs));
    },
    [0],
  );
}

function steppedStarts(rule: Rule, start: Local, stepMs: number, window: Window): Local[] {
  const firstStep = Math.max(0, Math.ceil((window.from - start) / stepMs));
  const lastStep = Math.min(rule.count - 1, Math.floor((window.to - start) / stepMs));
  const length = Math.max(0, lastStep - firstStep + 1);
  const isFiltered = [...rule.parts.keys()].some((name) => name.startsWith('BY'));
  if (length > MAX_OCCURRENCES) throw tooManyOccurrences();
  if (isFiltered && length > 0) throw unreadableRule();
  return Array.from({ length }, (_, index) => start + (firstStep + index) * stepMs);
}

/** When a rule falls within a window, worked out a year at a time. */
export async function startsUnder(
  rule: Rule,
  start: Local,
  wanted: Window,
  pace: Pace,
): Promise<Local[]> {
  const window = { from: wanted.from, to: Math.min(wanted.to, rule.until) };
  if (window.to < Math.max(window.from, start)) return [];
  const stepMs = STEPS_MS[rule.frequency];
  if (stepMs) return steppedStarts(rule, start, stepMs * rule.interval, window);

  const first = midnightOf(start);
  const times = timesOfDay(rule, start);
  if (times.length > 1 && rule.parts.has('BYSETPOS')) throw unreadableRule();
  const starts: Local[] = [];
  let left = rule.count;
  // Only a count depends on what came before the window.
  let from = left === Infinity ? Math.max(first, midnightOf(window.from)) : first;
  for (; from <= window.to && left > 0; from += YEAR_MS) {
    for (const day of daysUnder(rule, first, from, Math.min(from + YEAR_MS - 1, window.to))) {
      const due = day === first ? times.filter((time) => day + time >= start) : times;
      if (left > 0 && day + DAY_MS > window.from) {
        const counted = due.slice(0, left).map((time) => day + time);
        for (const at of counted) if (at >= window.from && at <= window.to) starts.push(at);
        if (starts.length > MAX_OCCURRENCES) throw tooManyOccurrences();
      }
      left -= due.length;
    }
    await pace();
  }
  return starts;
}
