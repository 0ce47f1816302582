import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { tint } from '../../../theme/contrast';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { WelcomePage } from '../WelcomePage';

export interface Progress {
  index: number;
  count: number;
  busy: boolean;
  problem: string | null;
  /** Saves the step's answer, if it has one, and moves on. */
  advance: (save?: () => Promise<void>) => Promise<unknown>;
  back: () => void;
}

export interface StepProps {
  progress: Progress;
}

interface Props extends StepProps {
  icon: IconName;
  /** Shown in the icon's place. */
  initials?: string;
  title: string;
  text: string;
  onNext: () => void;
  children: ReactNode;
}

export function StepPage({
  progress,
  icon,
  initials,
  title,
  text,
  onNext,
  children,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { index, count, busy, problem, advance, back } = progress;
  const picture = (
    <View aria-hidden style={[styles.disc, { backgroundColor: tint(colours.accent, 0.16) }]}>
      {initials ? (
        <Text variant="figure" tone="accentText">
          {initials}
        </Text>
      ) : (
        <Icon name={icon} size={60} weight="duotone" />
      )}
    </View>
  );
  return (
    <WelcomePage picture={picture} title={title} text={text}>
      {children}
      {problem !== null && <Notice message={problem} />}
      <View accessible role="img" aria-label={`Step ${index + 1} of ${count}`} style={styles.dots}>
        {Array.from({ length: count }, (_, dot) => (
          <View
            key={dot}
            style={[
              styles.dot,
              dot === index && styles.current,
              { backgroundColor: dot === index ? colours.accent : colours.outline },
            ]}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button label="Next" busy={busy} onPress={onNext} />
        <View style={styles.others}>
          {index > 0 && <Button kind="text" label="Back" grow onPress={back} />}
          <Button kind="text" label="Skip" grow onPress={() => void advance()} />
        </View>
      </View>
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 136,
    height: 136,
    borderRadius: 68,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: space.sm, marginVertical: space.sm },
  dot: { width: 8, height: 8, borderRadius: 4 },
  current: { width: 24 },
  actions: { width: 260, alignSelf: 'center', gap: space.sm },
  others: { flexDirection: 'row' },
});
