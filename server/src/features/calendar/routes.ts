import type { Feature } from '../../http/feature';

export const calendar: Feature = {};
