/**
 * The connection to the database failed, rather than a statement. It is no Refusal, so that no
 * caller can take it for a verdict on the request.
 */
export class DatabaseAway extends Error {
  readonly code: string;

  constructor(cause: unknown) {
    const { message, code = 'CONNECTION_LOST' } = cause as NodeJS.ErrnoException;
    super(message || code, { cause });
    this.code = code;
  }
}

const OUTAGES = {
  storage_full: 'The server’s disk is full, so that could not be saved. Try again later.',
  database_away: 'The server cannot use its database just now. Try again in a minute.',
};

// A quota or a file-size limit reaches SQLite as a failed write, not as a full disk.
const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
// PostgreSQL's are lost connections, deadlocks, exhausted resources, shutdowns and read-only standbys.
const AWAY = /^(SQLITE_(BUSY|IOERR|READONLY|CANTOPEN).*|(08|40|53|57|58)\w{3}|25006|25P03)$/;

/** What to tell the user, if the database failed in a way that passes. */
export function outageOf(
  error: Error & { code?: string },
): { code: string; message: string } | null {
  const isAway = error instanceof DatabaseAway || AWAY.test(error.code ?? '');
  const code = FULL.test(error.code ?? '') ? 'storage_full' : isAway ? 'database_away' : null;
  return code && { code, message: OUTAGES[code] };
}
