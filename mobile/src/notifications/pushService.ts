import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerPushToken } from '../data/account';
import { newId } from '../device/newId';

const TOKEN_KEY = 'pushToken';

export interface PushService {
  register: (token: string) => Promise<void>;
}

/** Needs no vendor: reminders fire on the device, and the server only keeps a record of it. */
const localPushService: PushService = {
  async register(token) {
    await AsyncStorage.setItem(TOKEN_KEY, token);
    await registerPushToken(token);
  },
};

export async function registerThisDevice(service: PushService = localPushService): Promise<void> {
  await service.register((await AsyncStorage.getItem(TOKEN_KEY)) ?? newId());
}
