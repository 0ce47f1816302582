import type { Instant } from '@classbook/core/time/days';
import type { Span } from '@classbook/core/time/periods';

export interface Appointment extends Span {
  id: string;
  summary: string;
  location?: string;
  sequence?: number;
}

/** As jCal (RFC 7265) writes one. */
export type Property = [name: string, parameters: object, type: string, value: string | number];

const text = (name: string, value: string): Property => [name, {}, 'text', value];
const time = (name: string, at: Instant): Property => [
  name,
  {},
  'date-time',
  `${at.slice(0, 19)}Z`,
];

function propertiesOf(appointment: Appointment, now: Instant): Property[] {
  const { id, start, end, summary, location, sequence = 0 } = appointment;
  return [
    text('uid', id),
    ['sequence', {}, 'integer', sequence],
    time('dtstamp', now),
    time('dtstart', start),
    time('dtend', end),
    text('summary', summary),
    ...(location ? [text('location', location)] : []),
  ];
}

export async function writeCalendar(
  appointments: readonly Appointment[],
  now: Instant,
  heading: readonly Property[] = [],
): Promise<string> {
  const { default: ICAL } = await import('ical.js');
  return ICAL.stringify([
    'vcalendar',
    [text('version', '2.0'), text('prodid', '-//Classbook//Classbook//EN'), ...heading],
    appointments.map((appointment) => ['vevent', propertiesOf(appointment, now), []]),
  ]);
}
