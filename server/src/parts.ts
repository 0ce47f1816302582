import type { Instant } from '@classbook/core/time/days';
import type { Mailer } from './adapters/mail';
import type { Processor } from './adapters/processor';
import type { Scope } from './database/scope';
import type { Db } from './database/tables';
import type { Settings } from './settings';

/** What the app is built from. The real server and the stand-in differ only in these. */
export interface Parts {
  db: Db;
  now: () => Instant;
  /** Null when no mail server is set up. */
  mailer: Mailer | null;
  /** Null when no card processor is set up. */
  processor: Processor | null;
  /** Shows a line in the interactive terminal that started the server; null when there is none. */
  tellOperator: ((line: string) => void) | null;
  /** The origin that links in mail and on share pages start with. */
  publicUrl: () => string;
  limitsApply: () => boolean;
  /** The proxies whose word is taken for a visitor's address. */
  trustProxy?: string;
  phoneApps?: Partial<Pick<Settings, 'IOS_APP_ID' | 'ANDROID_PACKAGE' | 'ANDROID_CERT_SHA256'>>;
}

/** A scope for work that no signed-in request is behind. */
export function scopeOf({ db, now }: Parts, instructorId: string): Scope {
  return { db, instructorId, now: now() };
}
