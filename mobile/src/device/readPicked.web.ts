import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked({
  file,
}: Pick<DocumentPickerAsset, 'uri' | 'file'>): Promise<Uint8Array> {
  if (!file) throw new Error('That file could not be read. Choose it again.');
  return new Uint8Array(await file.arrayBuffer());
}
