import { MAX_PHOTO_BYTES } from '@classbook/core/bookings/profile';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { readPicked } from './readPicked';

/** The chosen photo, or null when she chooses none. */
export async function pickPhoto(): Promise<Uint8Array | null> {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) {
    throw new Error(
      'Classbook may not open your photos. You can allow it in your phone’s settings.',
    );
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
    quality: 0.9,
    // A JPEG, where an iPhone would give HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets?.[0]) return null;
  const bytes = await readPicked(assets[0]);
  if (bytes.length > MAX_PHOTO_BYTES)
    throw new Error('That photo is too large. The limit is 10 MB.');
  return bytes;
}
