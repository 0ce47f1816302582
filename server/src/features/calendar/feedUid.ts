import { idSchema } from '@classbook/core/fields';

const SUFFIX = '@classbook';

export function uidOf(sessionId: string): string {
  return sessionId + SUFFIX;
}

/** Recognises a class that went out through the subscription link and has come back in a file. */
export function sessionIdInUid(uid: string): string | undefined {
  return uid.endsWith(SUFFIX) ? idSchema.safeParse(uid.slice(0, -SUFFIX.length)).data : undefined;
}
