import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export function readPicked({
  uri,
}: Pick<DocumentPickerAsset, 'uri' | 'file'>): Promise<Uint8Array> {
  return new File(uri).bytes();
}
