import { getDocumentAsync } from 'expo-document-picker';
import { readPicked } from './readPicked';

export interface PickedFile {
  name: string;
  /** Undefined where the system does not say. */
  size: number | undefined;
  read: () => Promise<Uint8Array>;
}

/** Opens the system's file picker. Null when it is closed with nothing chosen. */
export async function pickFile(): Promise<PickedFile | null> {
  // Any type: Android's providers label the same kind of file in several ways.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const [asset] = assets ?? [];
  return asset ? { name: asset.name, size: asset.size, read: () => readPicked(asset) } : null;
}
