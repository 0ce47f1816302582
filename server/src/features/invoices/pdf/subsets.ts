import type { Font } from 'fontkit';

/**
 * Cutting a font down to a document's glyphs takes a fifth of an invoice's time, so a document that
 * asks for the same glyphs in the same order as the last one is given that one's cut.
 */
export function rememberingSubset(font: Font): Font {
  const create = font.createSubset.bind(font);
  let last: { glyphs: string; file: Uint8Array } | undefined;
  font.createSubset = () => {
    const subset = create();
    const included = new Set<unknown>();
    return {
      includeGlyph(id) {
        included.add(id);
        return subset.includeGlyph(id);
      },
      encode() {
        const glyphs = [...included].join();
        if (last?.glyphs !== glyphs) last = { glyphs, file: subset.encode() };
        return last.file;
      },
    };
  };
  return font;
}
