import type { Measure } from '@classbook/core/earnings/earnings';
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
