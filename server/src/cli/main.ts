#!/usr/bin/env node
import { resolve } from 'node:path';
import { version } from '../../../package.json';
import { readSettings } from '../settings';

const HELP = `Usage: classbook [command]

Commands:
  serve            Serve the API and the app. This is the default.
  backup FILE      Copy the database into one new file. The server may be running.
  restore FILE     Fill an empty database from a backup.
  move             Copy the embedded database into the empty one at DATABASE_URL.

Options:
  -h, --help       Show this.
  -v, --version    Show the version.

Settings are environment variables:
  PORT, HOST       Where to listen (3000, 127.0.0.1)
  DATA_DIR         The embedded database's folder (~/.classbook)
  DATABASE_URL     A PostgreSQL database to use instead
  PUBLIC_URL       The address that links in mail and share links start with
  TRUST_PROXY      The addresses of the proxies in front of the server
  SMTP_URL, MAIL_FROM    The mail server, and the address that mail comes from
  PAYMENT_PROCESSOR      The module that takes card payments`;

// SQLite's own words for these name neither the cause nor the cure.
const EXPLANATIONS: Record<string, string> = {
  SQLITE_NOTADB: 'That is not a Classbook database.',
  SQLITE_BUSY: 'The database is in use. Stop the server first.',
};

async function perform(args: string[]): Promise<string | undefined> {
  if (args.includes('--help') || args.includes('-h') || args[0] === 'help') return HELP;
  if (args.includes('--version') || args.includes('-v')) return version;
  const [command = 'serve', file, ...extra] = args;
  if (command === 'serve' && !file) return void (await import('../main'));

  const { backUp, moveToPostgres, restore } = await import('./backups');
  if (command === 'move' && !file) {
    await moveToPostgres(readSettings(process.env));
    return 'Moved. Keep DATABASE_URL set from now on. The embedded database is left as it was.';
  }
  if (file && !file.startsWith('-') && extra.length === 0) {
    if (command === 'backup') {
      await backUp(readSettings(process.env), resolve(file));
      return `Backed up to ${file}.`;
    }
    if (command === 'restore') {
      await restore(readSettings(process.env), resolve(file));
      return `Restored from ${file}.`;
    }
  }
  console.error(`"${args.join(' ')}" is not a command.\n\n${HELP}`);
  process.exit(2);
}

try {
  const result = await perform(process.argv.slice(2));
  if (result) console.log(result);
} catch (error) {
  const { code = '', message } = error as NodeJS.ErrnoException;
  console.error(EXPLANATIONS[code] ?? (message || code));
  process.exit(1);
}
