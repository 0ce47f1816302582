import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../common/Text';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
}

const spoken = ({ label, value, detail }: Props): string =>
  `${label}: ${value}${detail ? `, ${detail}` : ''}`;

/** A captioned subtotal beside a tick in its colour. */
export function Figure(props: Props): ReactElement {
  const { label, value, detail, tone = 'outline', onPress } = props;
  const { colours } = useTheme();
  return (
    <Tappable
      label={spoken(props)}
      onPress={onPress}
      style={[styles.figure, { borderColor: colours[tone] }]}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="heading" style={styles.value}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" tone="faint">
          {detail}
        </Text>
      ) : null}
    </Tappable>
  );
}

/** Figures side by side, wrapping when amounts are long. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const LONG_VALUE = 12;

export function LargeAmount({ value }: { value: string }): ReactElement {
  const variant = value.length > LONG_VALUE ? 'title' : 'figure';
  return (
    <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
  );
}

/** The figure that a screen leads with. */
export function LeadFigure(props: Props): ReactElement {
  const { label, value, detail, onPress } = props;
  return (
    <Tappable label={spoken(props)} onPress={onPress}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <LargeAmount value={value} />
      {detail ? (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    justifyContent: 'center',
    paddingLeft: space.sm,
    borderLeftWidth: 3,
  },
  value: { fontSize: 15 },
});
