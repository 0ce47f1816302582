export const AS_CALENDAR = { 'content-type': 'text/calendar' };

export const calendarOf = (...blocks: (string | string[])[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...blocks.flat(), 'END:VCALENDAR', ''].join('\r\n');

let serial = 0;

/** An hour's event in London from "20270202T180000". A field's key may carry parameters. */
export function eventAt(start: string, { zone = ';TZID=Europe/London', ...fields } = {}) {
  const all = {
    UID: `event-${serial++}@calendar.example.test`,
    SUMMARY: 'Flow',
    [`DTSTART${zone}`]: start,
    DURATION: 'PT1H',
    ...fields,
  };
  const lines = Object.entries(all).filter(([, value]) => value !== null);
  return ['BEGIN:VEVENT', ...lines.map((line) => line.join(':')), 'END:VEVENT'];
}
