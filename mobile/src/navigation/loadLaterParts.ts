import { LATER_PARTS } from './laterParts';

/** A phone has the whole app already. */
export const loadLaterParts = async (): Promise<typeof LATER_PARTS> => LATER_PARTS;
