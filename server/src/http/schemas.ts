import { idSchema, MAX_PAGE_SIZE, type Page } from '@classbook/core/fields';
import { invalid } from '@classbook/core/refusal';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const idParams = z.object({ id: idSchema });

export const noContent = z.undefined().describe('No content');

export const pageQuery = z.object({
  limit: z.coerce
    .number('The limit must be a number.')
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE, 'A page holds at most 1,000 items.')
    .default(MAX_PAGE_SIZE),
  cursor: z.string().max(400).optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const toCursor = (position: string): string => Buffer.from(position).toString('base64url');

/** Makes a page from a query that asked for one row more than the limit. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  positionOf: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? toCursor(positionOf(last)) : null };
}

/** Answers with text that is JSON already, in ASCII. */
export function sendJson(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(Buffer.from(json, 'ascii'));
}

/** The position in a cursor, checked against its expected form. */
export function readCursor(cursor: string, form: RegExp): RegExpExecArray {
  const position = form.exec(Buffer.from(cursor, 'base64url').toString());
  if (!position) throw invalid('cursor', 'That cursor did not come from this list.');
  return position;
}

/** Pages a short list that is already in memory and in order. */
export function pageOf<Item>(all: Item[], { limit, cursor }: PageQuery): Page<Item> {
  const offset = cursor ? Number(readCursor(cursor, /^\d{1,9}$/)[0]) : 0;
  return toPage(all.slice(offset), limit, () => String(offset + limit));
}
