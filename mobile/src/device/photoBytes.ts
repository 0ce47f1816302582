import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function bytesOf({ uri }: ImagePickerAsset): Promise<Uint8Array> {
  return new File(uri).bytes();
}
