import type { ImagePickerAsset } from 'expo-image-picker';

export async function bytesOf({ file }: ImagePickerAsset): Promise<Uint8Array> {
  return new Uint8Array((await file?.arrayBuffer()) ?? []);
}
