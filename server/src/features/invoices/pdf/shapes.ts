import { sumBy } from '@classbook/core/collections';
import type { Font, GlyphPosition, GlyphRun } from 'fontkit';

const MOST_SHAPES = 5000;

/** A copy of shaped text, since pdfkit scales its positions in place. */
class Shape {
  readonly glyphs: GlyphRun['glyphs'];
  readonly positions: GlyphPosition[];

  constructor({ glyphs, positions }: Pick<GlyphRun, 'glyphs' | 'positions'>) {
    this.glyphs = glyphs;
    this.positions = positions.map(({ xAdvance, yAdvance, xOffset, yOffset }) => ({
      xAdvance,
      yAdvance,
      xOffset,
      yOffset,
    }));
  }

  get advanceWidth(): number {
    return sumBy(this.positions, ({ xAdvance }) => xAdvance);
  }
}

/** Shaping is most of the work, and dates, times, amounts and labels recur in every invoice. */
export function rememberingShapes(font: Font): Font {
  const shape = font.layout.bind(font);
  const shapes = new Map<string, Shape>();
  font.layout = (text, features) => {
    const key = `${String(features)} ${text}`;
    let known = shapes.get(key);
    if (!known) {
      if (shapes.size >= MOST_SHAPES) shapes.clear();
      known = new Shape(shape(text, features as string[] | undefined));
      shapes.set(key, known);
    }
    return new Shape(known) as GlyphRun;
  };
  return font;
}
