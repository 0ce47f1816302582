import { lineHeightOf, Typesetter, type TextStyle } from './typesetter';

export const PAGE_WIDTH = 595.28;
export const LEFT = 52;
export const RIGHT = PAGE_WIDTH - LEFT;
export const FOOTER_TOP = 796;
const TOP = 56;
const BOTTOM = 772;

/** Text to be set at a width, one paragraph under another. Empty paragraphs are left out. */
export interface Column {
  left: number;
  width: number;
  alignRight?: boolean;
  paragraphs: [text: string, style: TextStyle][];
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

/** A4 pages that fill from the top down. */
export class Sheet {
  readonly type: Typesetter;
  y = TOP;

  constructor(readonly pdf: PDFKit.PDFDocument) {
    this.type = new Typesetter(pdf);
  }

  layOut(columns: Column[]): Row {
    const lines: PlacedLine[] = [];
    let height = 0;
    for (const column of columns) {
      let offset = 0;
      for (const [paragraph, style] of column.paragraphs.filter(([text]) => text !== '')) {
        for (const text of this.type.wrap(paragraph.replace(/\t/g, ' '), style, column.width)) {
          lines.push({ column, text, style, offset });
          offset += lineHeightOf(style);
        }
      }
      height = Math.max(height, offset);
    }
    return { lines: lines.sort((a, b) => a.offset - b.offset), height };
  }

  /** Turns the page unless this much fits, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= BOTTOM || this.y === TOP) return false;
    this.pdf.addPage();
    this.y = TOP;
    return true;
  }

  /** Draws a row and moves below it. One that is too tall carries on overleaf. */
  draw({ lines, height }: Row): void {
    let top = this.y;
    for (const { column, text, style, offset } of lines) {
      this.y = top + offset;
      if (this.makeRoom(lineHeightOf(style))) top = this.y - offset;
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
