import type { Piece } from '@classbook/core/calendar/pieces';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { clockOf } from '../../../device/clockOf';
import { fonts } from '../../../theme/fonts';
import type { ClassWords } from '../../classes/describeClass';
import type { BlockLook } from '../blockLook';
import { CLIPPED } from '../clipped';
import type { Lens } from '../lens';
import { Tags } from '../Tags';
import { initialsFor, whereAndWhen } from '../whereAndWhen';

const SMALL_LINE = 12;
const LARGE = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 } as const;

interface Props {
  piece: Piece;
  look: BlockLook;
  words: ClassWords;
  lens: Lens;
  height: number;
}

/** In a week's column. Each part has room for whole lines, and what does not fit wraps out of sight. */
export function NarrowFace({ piece: { session }, look, lens, height }: Props): ReactElement {
  const lines = Math.floor((height - 3) / SMALL_LINE);
  const facts = { color: look.words.color, height: Math.max(lines - 1, 1) * SMALL_LINE };
  return (
    <>
      {lines > 1 && (
        <Text allowFontScaling={false} style={[styles.small, CLIPPED, look.words]}>
          {session.title.replaceAll(' ', '\u00a0')}
        </Text>
      )}
      <Text
        allowFontScaling={false}
        style={[styles.small, CLIPPED, lines === 1 && look.words, facts]}
      >
        <Tags look={look} />
        {whereAndWhen(session, lens)}
      </Text>
    </>
  );
}

/** Where classes share a week's column: the initials, above any marks. */
export function SlimFace({ piece: { session }, look, lens }: Props): ReactElement {
  return (
    <Text allowFontScaling={false} style={[styles.slim, look.words]}>
      {[initialsFor(session, lens), look.marks + look.badge].join('\n')}
    </Text>
  );
}

/** Across a day's timeline, where there is room to say it in words. */
export function WideFace({
  piece: { session, lanes },
  look,
  words,
  lens: { zone },
  height,
}: Props): ReactElement {
  const start = clockOf(session.start, zone);
  const times = `${start} – ${clockOf(session.end, zone)}`;
  // Beside other classes a long line would be cut short, and half a time or an amount misleads.
  const first = lanes > 2 ? [start] : [times, words.place];
  const second =
    lanes > 2 ? [words.place] : [words.status, words.pending, lanes === 1 && words.price];
  const facts = [styles.facts, { color: look.words.color }];
  return (
    <>
      <Text {...LARGE} style={[styles.title, height >= 64 && styles.lowered, look.words]}>
        <Tags look={look} />
        {session.title}
      </Text>
      <Text {...LARGE} style={facts}>
        {first.filter(Boolean).join(' · ')}
      </Text>
      {height >= 54 && (
        <Text {...LARGE} style={facts}>
          {second.filter(Boolean).join(' · ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  small: {
    height: SMALL_LINE,
    fontFamily: fonts.prose,
    fontSize: 10,
    lineHeight: SMALL_LINE,
  },
  slim: { fontFamily: fonts.prose, fontSize: 9, lineHeight: 11, textAlign: 'center' },
  title: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 19 },
  lowered: { marginTop: 5 },
  facts: { fontFamily: fonts.prose, fontSize: 13, lineHeight: 16 },
});
