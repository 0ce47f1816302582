import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

export type Weight = '400Regular' | '600SemiBold';

/** Package and file name of each family, in order of preference. */
const FAMILIES = [
  ['outfit', 'Outfit'],
  ['montserrat', 'Montserrat'],
  ['noto-sans', 'NotoSans'],
  ['noto-sans-arabic', 'NotoSansArabic'],
  ['noto-sans-hebrew', 'NotoSansHebrew'],
  ['noto-sans-thai', 'NotoSansThai'],
  ['noto-sans-sc', 'NotoSansSC'],
  ['noto-sans-kr', 'NotoSansKR'],
] as const;

const { resolve } = createRequire(import.meta.url);

// Parsing a font takes far longer than drawing an invoice, so each is read once, when first needed.
const parsed = new Map<string, Font>();

function load([folder, name]: (typeof FAMILIES)[number], weight: Weight): Font {
  let font = parsed.get(name + weight);
  if (!font) {
    const path = resolve(`@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`);
    font = create(readFileSync(path)) as Font;
    parsed.set(name + weight, font);
  }
  return font;
}

/** The first font that can draw the whole of a grapheme, if any can. */
export function fontFor(grapheme: string, weight: Weight): Font | undefined {
  const codePoints = Array.from(grapheme, (character) => character.codePointAt(0) ?? 0);
  for (const family of FAMILIES) {
    const font = load(family, weight);
    if (codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint))) return font;
  }
  return undefined;
}
