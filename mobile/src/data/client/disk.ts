/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

// Android holds 6 MB in all. What these two leave is always there for queued edits.
export const MAX_SCHEDULE_BYTES = 2_500_000;
export const MAX_READS_BYTES = 1_500_000;
/** Android writes a row above 2 MB without complaint, and then cannot read it. */
export const MAX_ROW_BYTES = 1_800_000;

export const READS_PREFIX = 'read';
export const SCHEDULE_PREFIX = 'schedule/';

/** At least the text's size in UTF-8. */
export function bytesIn(text: string): number {
  return text.length + 2 * (text.match(/[^\u0000-\u007f]/g)?.length ?? 0);
}

export async function keysUnder(disk: Disk, prefix: string): Promise<string[]> {
  return (await disk.getAllKeys()).filter((key) => key.startsWith(prefix));
}

// AsyncStorage refuses an empty list of keys.
export async function readRows(disk: Disk, keys: string[]): Promise<Map<string, string | null>> {
  return new Map(keys.length > 0 ? await disk.multiGet(keys) : []);
}

export async function removeRows(disk: Disk, keys: string[]): Promise<void> {
  if (keys.length > 0) await disk.multiRemove(keys);
}

/** Resolves to whether the row was written. */
export async function tryWrite(disk: Disk, key: string, text: string): Promise<boolean> {
  if (bytesIn(text) > MAX_ROW_BYTES) return false;
  return disk.setItem(key, text).then(
    () => true,
    () => false,
  );
}
