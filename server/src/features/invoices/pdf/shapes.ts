import { sumBy } from '@classbook/core/collections';
import type { Font, GlyphPosition, GlyphRun } from 'fontkit';

const MOST_SHAPES = 5000;
/** Set in columns, these are not kerned, so a new amount is made of shapes already known. */
const FIGURE = /^[\d\p{Sc}.,:-]{2,}$/u;

type Glyphs = Pick<GlyphRun, 'glyphs' | 'positions'>;

const joined = (parts: readonly Glyphs[]): Glyphs => ({
  glyphs: parts.flatMap(({ glyphs }) => glyphs),
  positions: parts.flatMap(({ positions }) => positions),
});

/** A copy of shaped text, since pdfkit scales its positions in place. */
class Shape {
  readonly glyphs: GlyphRun['glyphs'];
  readonly positions: GlyphPosition[];

  constructor({ glyphs, positions }: Glyphs) {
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
  function recall(text: string, features: string[] | undefined): Shape {
    const key = `${String(features)} ${text}`;
    let known = shapes.get(key);
    if (!known) {
      if (shapes.size >= MOST_SHAPES) shapes.clear();
      const isFigure = features?.includes('tnum') && FIGURE.test(text);
      known = new Shape(
        isFigure
          ? joined(Array.from(text, (each) => recall(each, features)))
          : shape(text, features),
      );
      shapes.set(key, known);
    }
    return known;
  }
  font.layout = (text, features) =>
    new Shape(recall(text, features as string[] | undefined)) as GlyphRun;
  return font;
}
