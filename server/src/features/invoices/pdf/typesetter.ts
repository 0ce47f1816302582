import { sumBy } from '@classbook/core/collections';
import type { Font } from 'fontkit';
import type { Document } from './document';
import { houseFont, type Weight } from './fonts';
import { styles } from './look';
import { graphemesOf, runsOf, type Run } from './runs';

export interface TextStyle {
  size: number;
  weight: Weight;
  colour: string;
  /** From one line's top to the next. */
  leading: number;
  /** Extra space after each letter. */
  tracking?: number;
  /** Digits of one width, so that columns of figures line up. */
  isTabular?: boolean;
}

/** Scripts whose glyphs are merged and reordered, so that a reader cannot work out the text. */
const RESHAPED = /[\u0900-\u0e7f]/;

const FIGURES = '0123456789£$€.,:-';
const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz(ff&fi/fl@tt)'’·– ";

/** Embedded first, so that most invoices have the same glyphs and share one cut of each font. */
const STOCK: [glyphs: string, style: TextStyle][] = [
  [FIGURES + LETTERS, styles.body],
  [FIGURES + LETTERS, styles.strong],
  [FIGURES, styles.figure],
];

function optionsOf({ tracking, isTabular }: TextStyle): PDFKit.Mixins.TextOptions {
  return {
    characterSpacing: tracking,
    features: isTabular ? ['tnum'] : undefined,
    lineBreak: false,
    baseline: 'alphabetic',
  };
}

function widthOfRun({ text, font }: Run, style: TextStyle): number {
  const { features, characterSpacing = 0 } = optionsOf(style);
  // pdfkit shapes a word at a time, unless it is given features.
  const parts = features ? [text] : text.split(/(?<= )/);
  const advance = sumBy(parts, (part) => font.layout(part, features).advanceWidth);
  return (advance * style.size) / font.unitsPerEm + characterSpacing * (text.length - 1);
}

/** Measures, wraps and draws text in several fonts at once, which pdfkit cannot do by itself. */
export class Typesetter {
  // Text with no spaces, such as Chinese, is wrapped by measuring each letter again and again.
  private readonly widths = new Map<TextStyle, Map<string, number>>();

  constructor(private readonly pdf: Document) {
    for (const [glyphs, style] of STOCK) {
      this.select(houseFont(style.weight), style);
      pdf.embed(glyphs, optionsOf(style));
    }
  }

  widthOf(line: string, style: TextStyle): number {
    const known = this.widths.get(style) ?? new Map<string, number>();
    const width =
      known.get(line) ?? sumBy(runsOf(line, style.weight), (run) => widthOfRun(run, style));
    this.widths.set(style, known.set(line, width));
    return width;
  }

  /** Breaks at spaces where it can, and inside a word that is too long for a line of its own. */
  wrap(text: string, style: TextStyle, width: number): string[] {
    const fits = (part: string): boolean => this.widthOf(part, style) <= width;
    const piecesOf = (word: string): string[] =>
      fits(word.trimEnd())
        ? [word]
        : word.split(/(?<=[@/-])/).flatMap((part) => (fits(part) ? part : graphemesOf(part)));
    return text.split('\n').flatMap((paragraph) => {
      if (fits(paragraph)) return [paragraph];
      const lines: string[] = [];
      let [line, used] = ['', 0];
      for (const piece of paragraph.split(/(?<= )/).flatMap(piecesOf)) {
        if (line && used + this.widthOf(piece.trimEnd(), style) > width) {
          lines.push(line.trimEnd());
          [line, used] = ['', 0];
        }
        line += piece;
        used += this.widthOf(piece, style);
      }
      return [...lines, line];
    });
  }

  /** Draws one line with its top at y. */
  draw(line: string, style: TextStyle, x: number, y: number): void {
    const baseline = y + style.leading / 2 + style.size * 0.35;
    let left = x;
    this.pdf.fillColor(style.colour);
    let previous: Run | undefined;
    for (const run of runsOf(line, style.weight)) {
      const { text, font } = run;
      if (previous) left += widthOfRun(previous, style);
      previous = run;
      this.pdf.readsAs = RESHAPED.test(text) ? text : undefined;
      this.select(font, style).text(text, left, baseline, optionsOf(style));
    }
  }

  drawEndingAt(line: string, style: TextStyle, right: number, y: number): void {
    this.draw(line, style, right - this.widthOf(line, style), y);
  }

  private select(font: Font, { size }: TextStyle): PDFKit.PDFDocument {
    // pdfkit takes a parsed font, though its published types do not say so.
    return this.pdf.font(font as unknown as Buffer, size);
  }
}
