import { Linking } from 'react-native';

export async function openCheckout(url: string): Promise<void> {
  await Linking.openURL(url);
}
