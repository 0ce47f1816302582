import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sessionSchema } from '../sessions/session';
import { studioSchema } from '../studios/studio';
import { aSession, at, sessionsFrom } from '../testing/samples';
import {
  monthsIn,
  outstandingFrom,
  packSessions,
  RECORDS_FORMAT,
  spanOfMonth,
  unpackSessions,
} from './months';

const SAMPLES = [
  ...sessionsFrom('2027-01-04 09:00', { until: '2027-01-25' }),
  ...sessionsFrom('2027-01-05 18:00', { until: '2027-01-26', title: 'Barre' }),
  aSession('2027-01-06 07:00'),
];

it('unpacks any classes exactly as they were packed', () => {
  const anySession = fc
    .tuple(fc.constantFrom(...SAMPLES), fc.string({ unit: 'binary' }), fc.option(fc.nat(30)))
    .map(([session, notes, headcount]) => ({ ...session, notes, headcount }));
  fc.assert(
    fc.property(fc.array(anySession), (sessions) => {
      expect(unpackSessions(packSessions(sessions))).toEqual(sessions);
    }),
  );
});

it('takes in the month before when a local month starts before the UTC one', () => {
  expect(monthsIn({ start: at('2027-07-01'), end: at('2027-08-01') })).toEqual([
    '2027-06',
    '2027-07',
  ]);
  expect(monthsIn(spanOfMonth('2027-12'))).toEqual(['2027-12']);
});

it('says from when a month needs confirming or invoicing', () => {
  const [first, second] = SAMPLES;
  const paid = { ...first, status: 'taught', paidDirectlyOn: '2027-01-04' };
  expect(outstandingFrom([paid])).toBeNull();
  expect(outstandingFrom([paid, second])).toBe(second.start);
  expect(outstandingFrom([{ ...first, status: 'taught' }, second])).toBe('');
});

it('changes the stored format whenever a class or a studio gains or loses a field', () => {
  const fields = [...Object.keys(sessionSchema.shape), ...Object.keys(studioSchema.shape)].join();
  expect(RECORDS_FORMAT).toBe(createHash('sha256').update(fields).digest('hex').slice(0, 8));
});
