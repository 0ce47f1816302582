import { v4, v5 } from 'uuid';

const NAMESPACE = '6f1c2b0e-7d53-4a1e-9b57-0c1a55b00c00';

/** The same parts give the same id on every device and on the server. */
export function deriveId(...parts: (string | number)[]): string {
  return v5(parts.join('/'), NAMESPACE);
}

export function idFromRandom(random: Uint8Array): string {
  return v4({ random });
}
