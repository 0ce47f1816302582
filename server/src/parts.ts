import type { Instant } from '@classbook/core/time/days';
import type { Mailer } from './adapters/mail';
import type { Db } from './database/tables';

/** What the app is built from. The real server and the stand-in differ only in these. */
export interface Parts {
  db: Db;
  now: () => Instant;
  /** Null when no mail server is set up. */
  mailer: Mailer | null;
  /** Shows a line in the interactive terminal that started the server; null when there is none. */
  tellOperator: ((line: string) => void) | null;
  /** The origin that links in mail and on share pages start with. */
  publicUrl: () => string;
  limitsApply: () => boolean;
}
