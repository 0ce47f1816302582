import type { Feature } from '../../http/feature';

export const invoices: Feature = {};
