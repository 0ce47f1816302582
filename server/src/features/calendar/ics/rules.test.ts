import '@classbook/core/testing/samples';
import fc from 'fast-check';
import ical from 'node-ical';
import { expect, it } from 'vitest';
import { WEEKDAY_CODES } from './ruleDays';
import { readRule, startsUnder } from './rules';

const expand = (text, start, to) =>
  startsUnder(readRule(text, 'UTC'), start, { from: start, to }, async () => {});

function nodeIcalExpands(text, start, to) {
  const stamp = new Date(start).toISOString().replace(/[-:]|\.000/g, '');
  const { rule } = ical.sync.parseICS(
    `BEGIN:VEVENT\nUID:rule\nDTSTART:${stamp}\nRRULE:${text}\nEND:VEVENT`,
  );
  return rule.rrule.between(new Date(start), new Date(to), true).map(Number);
}

const weekdays = fc.subarray(WEEKDAY_CODES, { minLength: 1, maxLength: 3 });
const weekday = fc.constantFrom(...WEEKDAY_CODES);
const nth = fc.constantFrom(1, 2, 4, -1, -2);
const month = fc.integer({ min: 1, max: 12 });
const spell = (words, ...parts) =>
  fc.tuple(...parts).map((values) => String.raw({ raw: words }, ...values));

const anyRule = fc.oneof(
  fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
  spell`WEEKLY;WKST=${weekday};BYDAY=${weekdays}`,
  spell`MONTHLY;BYDAY=${nth}${weekday}`,
  spell`MONTHLY;BYMONTHDAY=${fc.constantFrom(1, 15, 31, -1)}`,
  spell`MONTHLY;BYDAY=${weekdays};BYSETPOS=${nth}`,
  spell`YEARLY;BYMONTH=${month};BYDAY=${nth}${weekday}`,
  spell`YEARLY;BYYEARDAY=${fc.constantFrom(1, 100, -1)}`,
);

it('expands the rules that calendar apps write just as node-ical does', async () => {
  const interval = fc.integer({ min: 1, max: 3 });
  const date = fc.integer({ min: 1, max: 365 });
  const property = fc.asyncProperty(anyRule, interval, date, async (rule, every, day) => {
    const to = Date.UTC(2031, 0, day, 9);
    // The standard leaves a rule undefined unless it falls on its own first day.
    const [start] = await expand(`FREQ=${rule}`, Date.UTC(2027, 0, day, 9), to);
    const text = `FREQ=${rule};INTERVAL=${every};COUNT=12`;
    expect(await expand(text, start, to)).toEqual(nodeIcalExpands(text, start, to));
  });
  await fc.assert(property, { numRuns: 150 });
});
