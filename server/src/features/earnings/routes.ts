import type { Feature } from '../../http/feature';

export const earnings: Feature = {};
