import type { Kind, Measure } from '@classbook/core/earnings/earnings';
import type { Studio } from '@classbook/core/studios/studio';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import type { Tone } from '../../theme/palettes';

/** What each figure is called and coloured, wherever it appears. */
export const MEASURES: Record<Measure, { label: string; tone: Tone }> = {
  all: { label: 'Total', tone: 'text' },
  actual: { label: 'Actual', tone: 'positive' },
  toConfirm: { label: 'To confirm', tone: 'owed' },
  forecast: { label: 'Forecast', tone: 'accentText' },
  paid: { label: 'Paid', tone: 'paid' },
};

export const STAGES = ['actual', 'toConfirm', 'forecast'] as const;

export interface Source {
  name: string;
  colour: string;
}

export const KINDS: readonly (Source & { kind: Kind })[] = [
  { kind: 'classes', name: 'Studio classes', colour: '#7C3AED' },
  { kind: 'covers', name: 'Covers', colour: '#0E9AA7' },
  { kind: 'private', name: 'Private sessions', colour: PRIVATE_COLOUR },
];

/** A studio's name and colour, or those of the row for private sessions that have none. */
export function sourceOf(studioId: string | null, studios: readonly Studio[]): Source {
  const name = studioId === null ? 'Private clients' : 'Another studio';
  return studios.find(({ id }) => id === studioId) ?? { name, colour: PRIVATE_COLOUR };
}
