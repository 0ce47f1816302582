import { getRandomValues } from 'expo-crypto';
import { idFromRandom } from '@classbook/core/ids';

export function newId(): string {
  // Not randomUUID: a browser withholds it from a page on the local network's plain HTTP.
  return idFromRandom(getRandomValues(new Uint8Array(16)));
}
