import type { Stage } from '@classbook/core/earnings/classValue';
import type { Earnings, Kind, Measure } from '@classbook/core/earnings/earnings';
import type { Studio } from '@classbook/core/studios/studio';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import type { Tone } from '../../theme/palettes';

/** What each figure is called and coloured, wherever it appears. */
export const MEASURES: Record<Measure, { label: string; tone: Tone }> = {
  all: { label: 'Total', tone: 'text' },
  actual: { label: 'Actual', tone: 'earned' },
  toConfirm: { label: 'To confirm', tone: 'owed' },
  forecast: { label: 'Forecast', tone: 'accentText' },
  paid: { label: 'Paid', tone: 'paid' },
};

/** The stages that add up to the total. To confirm is left out when there is none. */
export function stagesIn({ toConfirm }: Earnings): Stage[] {
  return toConfirm.total > 0 ? ['actual', 'toConfirm', 'forecast'] : ['actual', 'forecast'];
}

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
