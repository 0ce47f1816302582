import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { rememberingShapes } from './shapes';
import { rememberingSubset } from './subsets';

export type Weight = '400Regular' | '600SemiBold';

/** A family's file name, and the text for which it is worth opening. In order of preference. */
const FAMILIES: [name: string, serves: RegExp][] = [
  ['Outfit', /./su],
  ...[
    'Arabic',
    'Armenian',
    'Bengali',
    'Devanagari',
    'Ethiopic',
    'Georgian',
    'Gujarati',
    'Gurmukhi',
    'Hebrew',
    'Kannada',
    'Khmer',
    'Lao',
    'Malayalam',
    'Sinhala',
    'Tamil',
    'Telugu',
    'Thai',
  ].map((script): [string, RegExp] => [
    `NotoSans${script}`,
    new RegExp(`\\p{Script=${script}}`, 'u'),
  ]),
  ['NotoSans', /./su],
  ['NotoSansArabic', /\p{Script_Extensions=Arabic}/u],
  ['NotoSansKR', /\p{Script=Hangul}/u],
  ['NotoSansSC', /[\u2190-\u26ff\u2e80-\u9fff\uf900-\uffef\p{Script=Han}]/u],
];

const { resolve } = createRequire(import.meta.url);

// Parsing a font takes far longer than drawing an invoice, so each is read once, when first needed.
const parsed = new Map<string, Font>();

function load(name: string, weight: Weight): Font {
  let font = parsed.get(name + weight);
  if (!font) {
    const folder = name.replace(/(?<=[a-z])(?=[A-Z])/g, '-').toLowerCase();
    const path = resolve(`@expo-google-fonts/${folder}/${weight}/${name}_${weight}.ttf`);
    font = rememberingSubset(rememberingShapes(create(readFileSync(path)) as Font));
    parsed.set(name + weight, font);
  }
  return font;
}

export function houseFont(weight: Weight): Font {
  return load('Outfit', weight);
}

/** The first font that can draw the whole of some text, if any can. */
export function fontFor(text: string, weight: Weight): Font | undefined {
  const codePoints = Array.from(text, (character) => character.codePointAt(0) ?? 0);
  for (const [name, serves] of FAMILIES) {
    const font = serves.test(text) && load(name, weight);
    if (font && codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint))) return font;
  }
  return undefined;
}
