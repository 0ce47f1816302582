import type { Hundredths } from '@classbook/core/money/amount';
import { symbolOf } from '@classbook/core/money/currency';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { COLUMN_WIDTH, space, TOUCH_TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import type { Share } from './ShareBar';
import { Tappable } from './Tappable';

const TRACK_HEIGHT = 112;
/** The page's gutters and what is left of the card's. */
const INSETS = 42;
/** The opacity of money that is not yet earned. */
export const LIGHTER = 0.45;

export interface Bar {
  label: string;
  /** The bar in words, for a screen reader. */
  spoken: string;
  total: Hundredths;
  /** From the foot up. */
  shares: readonly Share[];
  /** Holds today, or is the one chosen. */
  isMarked: boolean;
  onPress?: () => void;
}

/** "£85", "£1.2k", "£14k": short enough to stand over a bar. */
function roughly(total: Hundredths, currency: string): string {
  const symbol = symbolOf(currency);
  const units = Math.round(total / 100);
  const [divisor, suffix] = units >= 999_500 ? [1e6, 'm'] : units >= 1000 ? [1e3, 'k'] : [1, ''];
  const scaled = units / divisor;
  return `${symbol.length > 1 ? '' : symbol}${Number(scaled.toFixed(scaled < 10 ? 1 : 0))}${suffix}`;
}

interface Props {
  label: string;
  bars: readonly Bar[];
  currency: string;
}

/** Rounded tracks that scroll sideways when there are too many for a thumb to tell apart. */
export function BarChart({ label, bars, currency }: Props): ReactElement {
  const { colours } = useTheme();
  const { width } = useWindowDimensions();
  const isPainted = useAfterFirstPaint();
  const scroller = useRef<ScrollView>(null);
  const scale = TRACK_HEIGHT / Math.max(1, ...bars.map(({ total }) => total));
  const marked = bars.findIndex(({ isMarked }) => isMarked);
  // Half a bar is left showing at the edge, to say that there are more.
  const room = Math.min(width, COLUMN_WIDTH) - INSETS;
  const fits = bars.length * TOUCH_TARGET <= room;
  const slot = {
    width: fits ? TOUCH_TARGET : room / (Math.floor(room / TOUCH_TARGET - 0.5) + 0.5),
  };
  const offset = fits ? 0 : Math.max(0, (marked + 1.5) * slot.width - room);
  const drawn = isPainted || offset > 0 ? bars : bars.slice(0, Math.ceil(room / slot.width));

  // Only when the bars themselves change, so that a tap on one does not move it.
  const names = bars.map((bar) => bar.label).join();
  const reveal = useEffectEvent(() => {
    if (offset > 0) scroller.current?.scrollTo({ x: offset, animated: false });
  });
  useEffect(() => reveal(), [names]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.bars}
    >
      {drawn.map((bar, place) => (
        <Tappable key={place} label={bar.spoken} onPress={bar.onPress} style={[styles.slot, slot]}>
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.2} style={styles.small}>
            {bar.total > 0 ? roughly(bar.total, currency) : ' '}
          </Text>
          <View style={[styles.track, { backgroundColor: colours.raised }]}>
            {bar.shares.map(
              ({ colour, value }, index) =>
                value > 0 && (
                  <View key={index} style={{ height: value * scale, backgroundColor: colour }} />
                ),
            )}
          </View>
          <Text
            variant="caption"
            numberOfLines={1}
            tone={bar.isMarked ? 'onAccent' : 'secondary'}
            maxFontSizeMultiplier={1.2}
            style={[styles.small, styles.name, bar.isMarked && { backgroundColor: colours.accent }]}
          >
            {bar.label}
          </Text>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.md },
  bars: { flexGrow: 1 },
  slot: { flexGrow: 1, alignItems: 'center', gap: space.xs },
  track: {
    width: 18,
    height: TRACK_HEIGHT,
    flexDirection: 'column-reverse',
    borderRadius: 9,
    overflow: 'hidden',
  },
  small: { fontSize: 12 },
  name: { paddingHorizontal: 3, borderRadius: 9, overflow: 'hidden' },
});
