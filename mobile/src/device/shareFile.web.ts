import { kindOf, type FileName } from './fileKinds';

// Some browsers read the link only after asking where to save.
const LINK_LIFETIME_MS = 60_000;

/** Most desktop browsers have no share sheet for files, so the file is downloaded. */
export async function shareFile(fileName: FileName, bytes: Uint8Array): Promise<void> {
  const url = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: kindOf(fileName).mimeType }),
  );
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), LINK_LIFETIME_MS);
}
