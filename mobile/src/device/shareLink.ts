import { Share } from 'react-native';

/** Opens the share sheet. expo-sharing takes only files, so a link goes through React Native's. */
export async function shareLink(url: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: url });
  return 'shared';
}
