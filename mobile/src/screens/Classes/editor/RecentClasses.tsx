import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { minutesBetween } from '@classbook/core/time/days';
import { formatDuration } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { BADGES } from '../../../components/classes/describeClass';
import { Text } from '../../../components/common/Text';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useAccount } from '../../../data/account';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import { PRIVATE_COLOUR, tint } from '../../../theme/contrast';
import { PRESSED_OPACITY, radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { whereOf } from '../classWords';

const CARDS_IN_VIEW = 3;

interface Props {
  offered: readonly Session[];
  model: Session | null;
  studios: readonly Studio[];
  onTake: (session: Session) => void;
}

/** Recent classes side by side, each filling in the form at a tap. */
export function RecentClasses({ offered, model, studios, onTake }: Props): ReactElement | null {
  const { colours } = useTheme();
  const { currency } = useAccount();
  const isPainted = useAfterFirstPaint();
  if (offered.length === 0) return null;
  const taken = { borderColor: colours.accentText, backgroundColor: tint(colours.accent, 0.14) };
  return (
    <FieldFrame label="Copy a recent class">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {(isPainted ? offered : offered.slice(0, CARDS_IN_VIEW)).map((session) => {
          const studio = studios.find(({ id }) => id === session.studioId);
          const where = session.clientName ?? whereOf(session, studio);
          const facts = [
            BADGES[session.type],
            formatDuration(minutesBetween(session.start, session.end)),
            session.rateSource === 'typed' && formatMoney(session.rate, currency),
          ].filter(Boolean);
          return (
            <Pressable
              key={session.id}
              role="button"
              aria-label={[`Like ${session.title}`, where, ...facts].join(', ')}
              onPress={() => onTake(session)}
              style={({ pressed }) => [
                styles.card,
                { borderColor: colours.outline, backgroundColor: colours.raised },
                session.id === model?.id && taken,
                { borderLeftColor: studio?.colour ?? PRIVATE_COLOUR },
                pressed && styles.pressed,
              ]}
            >
              <Text variant="label" numberOfLines={1}>
                {session.title}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {where}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {facts.join(' · ')}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Runs to the edges of the card that holds it.
  strip: { marginHorizontal: -space.lg },
  cards: { gap: space.sm, paddingHorizontal: space.lg },
  card: {
    minWidth: 112,
    maxWidth: 200,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderRadius: radius.button,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
