import * as SecureStore from 'expo-secure-store';

export const readSecret = (key: string): Promise<string | null> => SecureStore.getItemAsync(key);
export const keepSecret = (key: string, value: string): Promise<void> =>
  // iOS may start an app while the phone is locked, and an unreadable token would look like none.
  SecureStore.setItemAsync(key, value, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
export const forgetSecret = (key: string): Promise<void> => SecureStore.deleteItemAsync(key);
