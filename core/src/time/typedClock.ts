import type { ClockMinutes } from './days';

/** Reads "18:30", "1830", "18.30", "6:30pm" or "6 pm". Null when it is not a time of day. */
export function readTypedClock(text: string): ClockMinutes | null {
  const match = /^(\d{1,2})(?:[:.,h ]?(\d\d))?\s*(?:([ap])\.?(?:m\.?)?)?$/.exec(
    text.normalize('NFKC').trim().toLowerCase(),
  );
  if (!match) return null;
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return null;
  return (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
}
