import fc from 'fast-check';
import { createSessions } from '../sessions/create';
import { newStudio } from '../studios/studio';
import { addMinutes } from '../time/days';
import { instantAt } from '../time/zones';
import { readTypedClock } from '../time/typedClock';
import { deriveId } from '../ids';

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

export const LONDON = 'Europe/London';
export const ZONES = [
  LONDON,
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
];

let serial = 0;
export const nextId = () => deriveId('sample', serial++);

/** at('2027-03-16 18:30') is that wall-clock time in London. */
export const at = (text, zone = LONDON) =>
  instantAt(text.slice(0, 10), readTypedClock(text.slice(11) || '0:00'), zone);

export const aStudio = (fields = {}) =>
  newStudio({ id: nextId(), name: 'Studio A', defaultRate: '30.00', ...fields }, []);

export const STUDIO = aStudio();
export const pricesOf = (studios = [STUDIO], fields = {}) => ({
  studios,
  defaultRate: null,
  history: [],
  ...fields,
});

export const sessionsFrom = (when, fields = {}, prices = pricesOf()) => {
  const { minutes = 60, until, ...rest } = fields;
  const start = at(when, fields.timeZone);
  return createSessions(
    {
      id: nextId(),
      type: 'studio',
      studioId: prices.studios[0]?.id ?? null,
      title: 'Flow',
      timeZone: LONDON,
      start,
      end: addMinutes(start, minutes),
      repeat: until && { rule: 'weekly', untilDate: until },
      ...rest,
    },
    prices,
  );
};

export const aSession = (when, fields = {}, prices = pricesOf()) =>
  sessionsFrom(when, fields, prices)[0];

export const anyInstant = fc
  .integer({ min: Date.UTC(2020, 0) / 60_000, max: Date.UTC(2032, 0) / 60_000 })
  .map((minutes) => new Date(minutes * 60_000).toISOString());
