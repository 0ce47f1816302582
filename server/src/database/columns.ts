import { toAmount, toHundredths, type Amount } from '@classbook/core/money/amount';
import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

/** SQLite has no booleans, so both databases store 0 or 1. */
export type Flag = number;

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();

/** A table whose rows belong to an instructor and go when she does. */
export function instructorsTable(
  db: Kysely<unknown>,
  name: string,
): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('instructorId', 'text', (column) =>
      column.notNull().references('instructors.id').onDelete('cascade'),
    );
}

/** The same, keyed by instructor and id, so that one account's ids mean nothing in another. */
export function recordsTable(
  db: Kysely<unknown>,
  name: string,
): CreateTableBuilder<string, string> {
  return instructorsTable(db, name)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint(`${name}_key`, ['instructorId', 'id']);
}

export function amountOrNull(hundredths: number | null): Amount | null {
  return hundredths === null ? null : toAmount(hundredths);
}

export function hundredthsOrNull(amount: Amount | null): number | null {
  return amount === null ? null : toHundredths(amount);
}

// One accent in a list would make the whole of it several times slower to send.
const toEscape = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** An object as JSON in ASCII, without its braces, so that a query can join it to another. */
export function toMembers(fields: object, only?: string[]): string {
  return JSON.stringify(fields, only)
    .slice(1, -1)
    .replace(/[^\0-\x7f]/g, toEscape);
}
