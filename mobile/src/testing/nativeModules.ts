// Under jest-expo a native call silently returns undefined, so each that the app leans on is faked.
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

process.env.EXPO_PUBLIC_API_URL = process.env[`STAND_IN_${Platform.OS}`];

// Deprecated, and the stack navigator reaches for it only because Jest hides the true version.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: undefined,
});

// What Hermes lacks on one phone or both, so that a library which needs it fails here too.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name))
    delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatToParts;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
  getLocales: () => [{ languageTag: 'en-GB', decimalSeparator: '.' }],
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-file-system', () => {
  const contents = new Map();
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {
      contents.set(this.uri, new Uint8Array());
    }
    write(bytes) {
      contents.set(this.uri, bytes);
    }
    async bytes() {
      return contents.get(this.uri);
    }
  }
  return { File, Paths: { cache: 'file:///cache' } };
});

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-notifications', () => {
  const pending = new Map();
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setNotificationChannelAsync: async () => null,
    setNotificationHandler() {},
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    scheduleNotificationAsync: async (request) => void pending.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => void pending.delete(identifier),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse() {},
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});
