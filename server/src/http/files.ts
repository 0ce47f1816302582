import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify/sync';
import type { FastifyReply } from 'fastify';

/** A figure that a spreadsheet should read as a number, with its pence kept: "-5.00". */
export class Figure {
  constructor(readonly text: string) {}
}

export type Cell = string | number | boolean | Figure | null;

/** CSV that a spreadsheet opens as UTF-8, and in which no text can be taken for a formula. */
export function toCsv(headings: readonly string[], rows: readonly (readonly Cell[])[]): string {
  return stringify([headings, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    // Some spreadsheets also split at these, which would start a cell in the middle of the text.
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      boolean: String,
      number: (value) => ({ value: String(value), escape_formulas: false }),
      object: ({ text }) => ({ value: String(text), escape_formulas: false }),
    },
  });
}

/** Answers with a download. The name may be in any script. */
export function sendDownload(
  reply: FastifyReply,
  file: { name: string; type: string; content: Uint8Array | string },
): FastifyReply {
  return reply
    .type(file.type)
    .header('content-disposition', contentDisposition(file.name))
    .send(file.content);
}
