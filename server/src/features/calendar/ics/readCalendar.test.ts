import { MAX_OCCURRENCES } from '@classbook/core/imports/calendarImport';
import { describe, expect, it } from 'vitest';
import { calendarOf, eventAt } from '../testing/calendars';
import { readCalendar } from './readCalendar';

const YEAR = { from: '2027-01-01', to: '2027-12-31' };
const read = (file, range = YEAR) => readCalendar(Buffer.from(file), range, 'Europe/London');
const startsIn = async (file, range = YEAR) =>
  (await read(file, range)).found.map(({ start }) => start.slice(5, 16)).sort();
const startsOf = (...blocks) => startsIn(calendarOf(...blocks));
const UID = 'one-series@calendar.example.test';

describe('zones', () => {
  const custom = (name, standard, summer) => [
    'BEGIN:VTIMEZONE',
    `TZID:${name}`,
    ...['BEGIN:STANDARD', `TZOFFSETTO:${standard}`, 'END:STANDARD'],
    ...['BEGIN:DAYLIGHT', `TZOFFSETTO:${summer}`, 'END:DAYLIGHT'],
    'END:VTIMEZONE',
  ];

  it.each([
    ['GMT Standard Time', '08:30'],
    ['"GMT Standard Time"', '08:30'],
    ['"(UTC+00:00) Dublin, Edinburgh, Lisbon, London"', '08:30'],
    ['(UTC+01:00) Amsterdam, Berlin, Bern, Rome, Stockholm, Vienna', '07:30'],
    ['Pacific Standard Time', '16:30'],
    ['/mozilla.org/20050126_1/Europe/Paris', '07:30'],
    ['Customized Time Zone', '08:30'],
    ['tzone://Microsoft/Custom', '05:30'],
  ])('reads 09:30 in July in %s as %s UTC', async (name, time) => {
    const starts = await startsOf(
      custom('Customized Time Zone', '+0000', '+0100'),
      custom('tzone://Microsoft/Custom', '+0400', '+0400'),
      eventAt('20270706T093000', { zone: `;TZID=${name}` }),
    );
    expect(starts).toEqual([`07-06T${time}`]);
  });

  it('reads a time with no zone in the calendar’s, or else at home, never the server’s', async () => {
    const floating = eventAt('20270706T093000', { zone: '' });
    expect(await startsOf(floating)).toEqual(['07-06T08:30']);
    expect(await startsOf('X-WR-TIMEZONE:Europe/Paris', floating)).toEqual(['07-06T07:30']);
  });

  it('reports a zone that it does not know', async () => {
    const file = calendarOf(eventAt('20270706T093000', { zone: ';TZID=Middle Earth' }));
    expect(await read(file)).toMatchObject({
      found: [],
      skips: [{ message: 'Its time zone, “Middle Earth”, is not known.' }],
    });
  });

  it('keeps the wall clock across a clock change, up to an UNTIL in any form', async () => {
    for (const until of ['20270330T173000Z', '20270330T183000', '20270330']) {
      const event = eventAt('20270323T183000', { RRULE: `FREQ=WEEKLY;UNTIL=${until}` });
      expect(await startsOf(event)).toEqual(['03-23T18:30', '03-30T17:30']);
    }
  });
});

describe('repeats', () => {
  const tuesdays = (fields = {}) =>
    eventAt('20270202T180000', { UID, RRULE: 'FREQ=WEEKLY;COUNT=3', ...fields });
  const moved = (to, fields = {}) =>
    eventAt(to, { UID, 'RECURRENCE-ID;TZID=Europe/London': '20270209T180000', ...fields });

  it('gives a moved occurrence once, whichever comes first in the file', async () => {
    const expected = ['02-02T18:00', '02-10T19:00', '02-16T18:00'];
    expect(await startsOf(tuesdays(), moved('20270210T190000'))).toEqual(expected);
    expect(await startsOf(moved('20270210T190000'), tuesdays())).toEqual(expected);
  });

  it('follows a move into the range and out of it', async () => {
    const file = calendarOf(tuesdays(), moved('20270601T190000'));
    expect(await startsIn(file, { from: '2027-06-01', to: '2027-06-01' })).toEqual(['06-01T18:00']);
    expect(await startsIn(file, { from: '2027-02-09', to: '2027-02-09' })).toEqual([]);
  });

  it('takes the latest version of a move, and leaves out a cancelled one', async () => {
    const versions = [moved('20270211T190000', { SEQUENCE: 2 }), moved('20270210T190000')];
    expect(await startsOf(tuesdays(), ...versions)).toContain('02-11T19:00');
    const cancelled = moved('20270209T180000', { STATUS: 'CANCELLED' });
    expect(await startsOf(tuesdays(), cancelled)).toEqual(['02-02T18:00', '02-16T18:00']);
  });

  it('keeps a series whose one change cannot be read, and reports that', async () => {
    const broken = eventAt('20270210T190000', { UID, SEQUENCE: 3, 'RECURRENCE-ID': 'soon' });
    const { found, skips } = await read(calendarOf(tuesdays(), broken));
    expect([found.length, skips.length]).toEqual([3, 1]);
  });

  it.each([
    ['EXDATE;TZID=Europe/Paris', '20270209T190000'],
    ['EXDATE', '20270209T180000Z'],
    ['EXDATE', '20270209T180000'],
    ['EXDATE', '202702  \r\n 09T180000  '],
    ['EXDATE;VALUE=DATE', '20270101,20270209'],
  ])('honours %s:%s', async (name, value) => {
    expect(await startsOf(tuesdays({ [name]: value }))).toEqual(['02-02T18:00', '02-16T18:00']);
  });

  it.each([
    ['FREQ=MONTHLY;BYDAY=1TU;COUNT=3', ['02-02T18:00', '03-02T18:00', '04-06T17:00']],
    ['FREQ=MONTHLY;INTERVAL=6', ['02-02T18:00', '08-02T17:00']],
    ['FREQ=HOURLY;COUNT=2', ['02-02T18:00', '02-02T19:00']],
    ['FREQ=DAILY;BYHOUR=9,18;COUNT=3', ['02-02T18:00', '02-03T09:00', '02-03T18:00']],
  ])('expands %s', async (RRULE, expected) => {
    expect(await startsOf(tuesdays({ RRULE }))).toEqual(expected);
  });

  it('counts from a start years ago, and adds extra dates', async () => {
    const event = eventAt('20240105T180000', {
      RRULE: 'FREQ=MONTHLY;COUNT=38',
      RDATE: '20271225T100000',
    });
    expect(await startsOf(event)).toEqual(['01-05T18:00', '02-05T18:00', '12-25T10:00']);
  });
});

describe('how a file is saved', () => {
  const title = 'Barre à Łódź; 瑜伽, €';
  const text = calendarOf(eventAt('20270202T180000', { SUMMARY: title.replace(/[;,]/g, '\\$&') }));
  const bytes = Buffer.from(text);
  const midLetter = bytes.indexOf('瑜') + 1;

  it.each([
    ['LF', text.replaceAll('\r\n', '\n')],
    ['CR', text.replaceAll('\r\n', '\r')],
    ['a byte-order mark', `\ufeff${text}`],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['decomposed accents', text.normalize('NFD')],
    ['lower-case names', text.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['an alarm', text.replace('SUMMARY', 'BEGIN:VALARM\nSUMMARY:Go\nEND:VALARM\nSUMMARY')],
    [
      'a fold inside a letter',
      Buffer.concat([
        bytes.subarray(0, midLetter),
        Buffer.from('\r\n '),
        bytes.subarray(midLetter),
      ]),
    ],
  ])('makes no difference with %s', async (_name, file) => {
    const reading = await read(file);
    expect(reading.found[0].title).toBe(title);
    expect(reading).toEqual(await read(text));
  });

  it('keeps different events that share a UID, or have none', async () => {
    const events = [UID, UID, null, null].map((uid, day) =>
      eventAt(`2027020${day + 1}T180000`, { UID: uid }),
    );
    const { found } = await read(calendarOf(...events));
    expect(new Set(found.map(({ id }) => id)).size).toBe(4);
  });
});

describe('bad files', () => {
  it.each([
    [eventAt('20270230T180000'), '“20270230T180000” is not a date or time.'],
    [eventAt(null), 'It has no start.'],
    [eventAt('20270203T180000', { DURATION: null }), 'It has no end time.'],
    [eventAt('20270203T180000', { DTEND: '20270203T170000' }), 'It does not end after it starts.'],
    [eventAt('20270203T180000', { RRULE: 'FREQ=OFTEN' }), 'Its repeat rule cannot be read.'],
    [eventAt('20270203T180000', { 'EXDATE;TZID=': '20270203' }), 'Its EXDATE line is malformed.'],
    [eventAt('20270203T180000').slice(0, -1), 'It is cut short in the file.'],
  ])('reports broken event %# and reads the rest', async (broken, message) => {
    const { found, skips } = await read(calendarOf(broken, eventAt('20270202T180000')));
    expect(found).toHaveLength(1);
    expect(skips).toEqual([{ code: 'unreadable', title: 'Flow', message, count: 1 }]);
  });

  const upTo = (count) => Array.from({ length: count }, (_, index) => index);
  it.each([
    'FREQ=SECONDLY',
    'FREQ=MINUTELY;BYDAY=MO',
    `FREQ=HOURLY;INTERVAL=1;COUNT=${MAX_OCCURRENCES + 1}`,
    `FREQ=YEARLY;BYDAY=MO;BYHOUR=${upTo(24)};BYMINUTE=${upTo(60)};BYSECOND=${upTo(60)}`,
  ])('refuses dense rule %#', async (RRULE) => {
    const file = calendarOf(eventAt('20270101T000000', { RRULE }));
    await expect(read(file, { ...YEAR, to: '2030-01-01' })).rejects.toThrow('over 10,000');
  });

  it('finishes with a rule that never falls', async () => {
    const RRULE = 'FREQ=YEARLY;BYDAY=MO,TU,WE,TH,FR,SA,SU;BYSETPOS=367;COUNT=5';
    expect(await startsOf(eventAt('19900101T090000', { RRULE }))).toEqual([]);
  });

  it('follows an event whose later version has left the range', async () => {
    const versions = [
      eventAt('20270202T180000', { UID }),
      eventAt('20300202T180000', { UID, SEQUENCE: 1 }),
    ];
    expect(await startsOf(...versions)).toEqual([]);
  });

  it('lets other work run while it reads', async () => {
    const events = upTo(2000).map(() => eventAt('20270202T180000'));
    let turns = 0;
    const timer = setInterval(() => turns++, 1);
    await read(calendarOf(...events)).finally(() => clearInterval(timer));
    expect(turns).toBeGreaterThan(1);
  });
});
