import type { Piece } from '@classbook/core/calendar/pieces';
import type { Instant } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import { initialsOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { uses24Hours } from '../../../device/locale';
import { fonts } from '../../../theme/fonts';
import type { ClassWords } from '../../classes/describeClass';
import type { BlockLook } from '../blockLook';
import { CLIPPED } from '../clipped';
import { Tags } from '../Tags';

const SMALL = { maxFontSizeMultiplier: 1.2, ellipsizeMode: 'clip', numberOfLines: 1 } as const;
const LARGE = { maxFontSizeMultiplier: 1.3, numberOfLines: 1 } as const;

interface Props {
  piece: Piece;
  look: BlockLook;
  words: ClassWords;
  zone: string;
  height: number;
}

const clockOf = (instant: Instant, zone: string): string =>
  formatClock(wallClockOf(instant, zone).minutes, uses24Hours);

/** In a week's column: the title, the start and the studio's initials, as far as they fit. */
export function NarrowFace({ piece: { session }, look, words, zone, height }: Props): ReactElement {
  const start = clockOf(session.start, zone).replace(/^0|\s[ap]m$/g, '');
  const initials = initialsOf(words.place.split(' · ')[0] ?? '');
  const facts = [styles.smallFacts, CLIPPED, { color: look.words.color }];
  return (
    <>
      <Text {...SMALL} style={[styles.smallTitle, CLIPPED, look.words]}>
        <Tags look={look} />
        {session.title}
      </Text>
      {height >= 27 && (
        <Text {...SMALL} style={facts}>
          {`${start} ${initials}`}
        </Text>
      )}
    </>
  );
}

/** Across a day's timeline, where there is room to say it in words. */
export function WideFace({
  piece: { session, lanes },
  look,
  words,
  zone,
  height,
}: Props): ReactElement {
  // Beside another class the amount would be cut short, and half an amount misleads.
  const price = lanes === 1 && words.price;
  const times = `${clockOf(session.start, zone)} – ${clockOf(session.end, zone)}`;
  const facts = [styles.facts, { color: look.words.color }];
  return (
    <>
      <Text {...LARGE} style={[styles.title, height >= 64 && styles.lowered, look.words]}>
        <Tags look={look} />
        {session.title}
      </Text>
      <Text {...LARGE} style={facts}>
        {[times, words.place].filter(Boolean).join(' · ')}
      </Text>
      {height >= 54 && (
        <Text {...LARGE} style={facts}>
          {[words.status, words.pending, price].filter(Boolean).join(' · ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  smallTitle: { fontFamily: fonts.prose, fontSize: 11, lineHeight: 13 },
  smallFacts: { fontFamily: fonts.prose, fontSize: 10, lineHeight: 12 },
  title: { fontFamily: fonts.heading, fontSize: 14, lineHeight: 19 },
  lowered: { marginTop: 5 },
  facts: { fontFamily: fonts.prose, fontSize: 13, lineHeight: 16 },
});
