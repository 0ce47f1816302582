import type { Document } from './document';
import { Typesetter, type TextStyle } from './typesetter';

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const LEFT = 48;
export const RIGHT = PAGE_WIDTH - LEFT;
export const WIDTH = RIGHT - LEFT;
export const FOOTER_TOP = 802;
const TOP = 44;
const BOTTOM = 790;

/** Text in a style, or a gap. Empty text is left out, and so is a gap with no text after it. */
export type Paragraph = [text: string, style: TextStyle] | number;

/** Paragraphs set at a width, one under another. */
export interface Column {
  left: number;
  width: number;
  alignRight?: boolean;
  paragraphs: Paragraph[];
}

interface PlacedLine {
  column: Column;
  text: string;
  style: TextStyle;
  /** Its distance below the top of its row. */
  offset: number;
}

export interface Row {
  lines: PlacedLine[];
  height: number;
}

/** Rows laid over each other, each at its distance from the top. */
export function overlay(...layers: [row: Row, top: number][]): Row {
  return {
    lines: layers.flatMap(([{ lines }, top]) =>
      lines.map((line) => ({ ...line, offset: line.offset + top })),
    ),
    height: Math.max(0, ...layers.map(([{ height }, top]) => (height ? height + top : 0))),
  };
}

/** Rows one under another. */
export function stack(rows: readonly Row[]): Row {
  return rows.reduce((above, row) => overlay([above, 0], [row, above.height]), overlay());
}

/** A4 pages that fill from the top down. */
export class Sheet {
  readonly type: Typesetter;
  y = TOP;

  constructor(readonly pdf: Document) {
    this.type = new Typesetter(pdf);
  }

  layOut(...columns: Column[]): Row {
    const lines: PlacedLine[] = [];
    let height = 0;
    for (const column of columns) {
      let offset = 0;
      for (const paragraph of column.paragraphs) {
        if (typeof paragraph === 'number') {
          offset += offset && paragraph;
          continue;
        }
        const [words, style] = paragraph;
        const tidy = words.replace(/\t/g, ' ').replace(/\s*\n\s*\n/g, '\n\n');
        for (const text of tidy ? this.type.wrap(tidy, style, column.width) : []) {
          lines.push({ column, text, style, offset });
          offset += style.leading;
          height = Math.max(height, offset);
        }
      }
    }
    return { lines, height };
  }

  fits(height: number): boolean {
    return this.y + height <= BOTTOM;
  }

  /** Turns the page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.fits(height) || this.y === TOP) return false;
    this.pdf.addPage();
    this.y = TOP;
    return true;
  }

  /** Draws a row and moves below it. One that is too tall carries on overleaf. */
  draw({ lines, height }: Row): void {
    // Column by column where it can, since that is the order in which text is copied.
    const ordered = this.fits(height) ? lines : lines.toSorted((a, b) => a.offset - b.offset);
    let top = this.y;
    for (const { column, text, style, offset } of ordered) {
      this.y = top + offset;
      if (this.makeRoom(style.leading)) top = this.y - offset;
      const { left, width, alignRight } = column;
      if (alignRight) this.type.drawEndingAt(text, style, left + width, this.y);
      else this.type.draw(text, style, left, this.y);
    }
    this.y = top + height;
  }

  rule(colour: string, thickness: number): void {
    this.pdf.moveTo(LEFT, this.y).lineTo(RIGHT, this.y).lineWidth(thickness).stroke(colour);
  }
}
