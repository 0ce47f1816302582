import type { Weight } from './fonts';
import { graphemesOf, runsOf, type Run } from './runs';

export interface TextStyle {
  size: number;
  weight: Weight;
  colour: string;
}

export function lineHeightOf({ size }: TextStyle): number {
  return size * 1.45;
}

/** Measures, wraps and draws text in several fonts at once, which pdfkit cannot do by itself. */
export class Typesetter {
  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  widthOf(line: string, style: TextStyle): number {
    return runsOf(line, style.weight).reduce(
      (width, run) => width + this.select(run, style).widthOfString(run.text),
      0,
    );
  }

  /** Breaks at spaces where it can, and inside a word that is too long for a line of its own. */
  wrap(text: string, style: TextStyle, width: number): string[] {
    const fits = (line: string): boolean => this.widthOf(line.trimEnd(), style) <= width;
    return text.split('\n').flatMap((paragraph) => {
      if (fits(paragraph)) return [paragraph];
      const words = paragraph.split(/(?<=[ \t])/);
      const lines: string[] = [];
      let line = '';
      for (const piece of words.flatMap((word) => (fits(word) ? [word] : graphemesOf(word)))) {
        if (line && !fits(line + piece)) {
          lines.push(line.trimEnd());
          line = '';
        }
        line += piece;
      }
      return [...lines, line];
    });
  }

  /** Draws one line with its top at y. */
  draw(line: string, style: TextStyle, x: number, y: number): void {
    let left = x;
    this.pdf.fillColor(style.colour);
    for (const run of runsOf(line, style.weight)) {
      this.select(run, style).text(run.text, left, y + style.size, {
        lineBreak: false,
        baseline: 'alphabetic',
      });
      left += this.pdf.widthOfString(run.text);
    }
  }

  drawEndingAt(line: string, style: TextStyle, right: number, y: number): void {
    this.draw(line, style, right - this.widthOf(line, style), y);
  }

  private select({ font }: Run, { size }: TextStyle): PDFKit.PDFDocument {
    const name = String(font.postscriptName);
    // pdfkit takes a parsed font, though its published types do not say so.
    this.pdf.registerFont(name, font as unknown as Buffer);
    return this.pdf.font(name, size);
  }
}
