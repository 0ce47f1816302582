import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { fontFor, houseFont, type Weight } from './fonts';

/** A stretch of text in one font and one direction. */
export interface Run {
  text: string;
  font: Font;
}

interface LevelledRun extends Run {
  /** Its Unicode bidirectional level: odd ones read right to left. */
  level: number;
}

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Text that the house font is known to have in full. */
const EVERYDAY = /^[ -~£€·–‘’“”]*$/;
const WORD = /[\p{L}\p{M}]+/gu;
const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const DECORATION = /\p{Extended_Pictographic}|\p{Regional_Indicator}|^\p{Cf}+$/u;

export function graphemesOf(text: string): string[] {
  if (EVERYDAY.test(text)) return Array.from(text);
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** No font here has emoji, so they are left out. A missing letter shows as the usual mark. */
function drawable(grapheme: string, weight: Weight): Run | undefined {
  const bare = grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  for (const text of DECORATION.test(grapheme) ? [bare] : [grapheme, bare, '\ufffd']) {
    const font = text && fontFor(text, weight);
    if (font) return { text, font };
  }
  return undefined;
}

/** Reverses each stretch at or above a level, from the deepest level up, as Unicode lays down. */
function inVisualOrder(runs: LevelledRun[], level: number = 1): LevelledRun[] {
  const ordered: LevelledRun[] = [];
  let stretch: LevelledRun[] = [];
  const flush = (): void => {
    if (stretch.length) ordered.push(...inVisualOrder(stretch, level + 1).reverse());
    stretch = [];
  };
  for (const run of runs) {
    if (run.level >= level) {
      stretch.push(run);
    } else {
      flush();
      ordered.push(run);
    }
  }
  flush();
  return ordered;
}

/** fontkit reverses by script, which is wrong for Arabic digits and right-to-left punctuation. */
function forShaping({ text, font, level }: LevelledRun): Run {
  const readsBackwards = level % 2 === 1;
  const graphemes = graphemesOf(text).map(
    (grapheme) => (readsBackwards && bidi.getMirroredCharacter(grapheme)) || grapheme,
  );
  if (readsBackwards !== RIGHT_TO_LEFT_SCRIPT.test(text)) graphemes.reverse();
  return { text: graphemes.join(''), font };
}

/** The font for each code unit of a word that one font can draw, so that no word mixes faces. */
function wordFontsOf(line: string, weight: Weight): (Font | undefined)[] {
  const fonts = new Array<Font | undefined>(line.length);
  for (const { 0: word, index } of line.matchAll(WORD)) {
    fonts.fill(fontFor(word, weight), index, index + word.length);
  }
  return fonts;
}

/** Splits one line of text into runs, in the order in which they are drawn from the left. */
export function runsOf(line: string, weight: Weight): Run[] {
  if (EVERYDAY.test(line)) return line ? [{ text: line, font: houseFont(weight) }] : [];
  const { levels } = bidi.getEmbeddingLevels(line, 'ltr');
  const wordFonts = wordFontsOf(line, weight);
  const runs: LevelledRun[] = [];
  let offset = 0;
  for (const grapheme of graphemesOf(line)) {
    const [level = 0, font] = [levels[offset], wordFonts[offset]];
    offset += grapheme.length;
    const isWhole = font && wordFonts[offset - 1] === font;
    const piece = isWhole ? { text: grapheme, font } : drawable(grapheme, weight);
    if (!piece) continue;
    const last = runs.at(-1);
    if (last?.font === piece.font && last.level === level) last.text += piece.text;
    else runs.push({ ...piece, level });
  }
  return inVisualOrder(runs).map(forShaping);
}
