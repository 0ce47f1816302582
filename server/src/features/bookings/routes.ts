import type { Feature } from '../../http/feature';

export const bookings: Feature = {};
