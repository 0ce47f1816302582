import { MINUTE_MS } from '@classbook/core/time/days';
import { zoneSchema } from '@classbook/core/time/schemas';
import { instantAt } from '@classbook/core/time/zones';
import ical, { type VEvent } from 'node-ical';
import type { Components } from './components';

/** The IANA zone that a calendar means by a name, or null when that cannot be told. */
export type ZoneFinder = (name: string) => string | null;

const isZone = (name: string | undefined): name is string => zoneSchema.safeParse(name).success;

/** Minutes ahead of UTC in January and in July. */
export function seasonalOffsets(zone: string, year: string): number[] {
  return [`${year}-01-15`, `${year}-07-15`].map(
    (day) => (Date.parse(day) - Date.parse(instantAt(day, 0, zone))) / MINUTE_MS,
  );
}

function windowsZone(name: string): string | undefined {
  // For these, node-ical would answer with the server's own zone.
  if (/^(tzone:|Customized Time Zone|\(no TZ)/.test(name) || !name.includes(' ')) return undefined;
  const probe = `BEGIN:VEVENT\nUID:probe\nDTSTART;TZID="${name}":20270101T120000\nEND:VEVENT`;
  try {
    return (ical.sync.parseICS(probe).probe as VEvent).start.tz;
  } catch {
    return undefined;
  }
}

/** A zone with a made-up name is hers if it keeps her offsets, or else a fixed one. */
function zoneWithOffsets(written: string[], home: string, year: string): string | undefined {
  const offsets = new Set(
    written.map((text) => {
      const hhmm = Number(text.slice(0, 5));
      return Math.trunc(hhmm / 100) * 60 + (hhmm % 100);
    }),
  );
  const atHome = new Set(seasonalOffsets(home, year));
  if (offsets.size === atHome.size && [...offsets].every((one) => atHome.has(one))) return home;
  const [only] = offsets;
  if (only === undefined || offsets.size > 1) return undefined;
  return `Etc/GMT${only > 0 ? '-' : '+'}${Math.abs(only) / 60}`;
}

export function zoneFinder({ zoneOffsets }: Components, home: string, year: string): ZoneFinder {
  function find(name: string): string | null {
    if (name.length > 200) return null;
    const candidates = [
      () => name,
      // Thunderbird and Evolution put a path of their own in front.
      () => /[A-Z]\w+(\/[A-Z][\w-]+)+$/.exec(name.replace('/Tzfile/', '/'))?.[0],
      () => windowsZone(name),
      () => zoneWithOffsets(zoneOffsets.get(name) ?? [], home, year),
    ];
    for (const candidate of candidates) {
      const zone = candidate();
      if (isZone(zone)) return zone;
    }
    return null;
  }

  const known = new Map<string, string | null>();
  return (name) => {
    if (!known.has(name)) known.set(name, find(name));
    return known.get(name) ?? null;
  };
}
