import type { LATER_PARTS } from './laterParts';

// One download, since the bundler moves whatever two would share into the first.
export const loadLaterParts = async (): Promise<typeof LATER_PARTS> =>
  (await import('./laterParts')).LATER_PARTS;
