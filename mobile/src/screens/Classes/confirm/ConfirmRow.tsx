import { describeWorth } from '@classbook/core/sessions/seriesWords';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Text } from '../../../components/common/Text';
import { Input } from '../../../components/form/Input';
import { TickRow } from '../../../components/form/TickRow';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { ClassLine } from '../ClassLine';
import { whenOf, whereOf } from '../classWords';
import type { Tally } from './useTally';

interface Props extends Pick<Tally, 'tick' | 'count'> {
  session: Session;
  /** The class at the pay that its typed headcount gives. */
  priced: Session;
  studio: Studio | undefined;
  currency: string;
  isTicked: boolean;
  typedCount: string;
  countProblem: string | undefined;
  onCancel: (sessions: Session[]) => void;
}

export const ConfirmRow = memo(function ConfirmRow({
  session,
  priced,
  studio,
  currency,
  isTicked,
  typedCount,
  countProblem,
  tick,
  count,
  onCancel,
}: Props): ReactElement {
  const { colours } = useTheme();
  const when = whenOf(session.start);
  const name = `${session.title}, ${when}`;
  return (
    <View style={[styles.row, { backgroundColor: colours.card, borderColor: colours.outline }]}>
      <TickRow
        label={`${name}, ${whereOf(session, studio)}, ${describeWorth([priced], currency)}`}
        checked={isTicked}
        onChange={(checked) => tick(session.id, checked)}
      >
        <ClassLine session={priced} studio={studio} when={when} currency={currency} />
      </TickRow>
      {!isTicked && (
        <View style={styles.extra}>
          <Text variant="caption" tone="secondary" style={styles.words}>
            Stays unconfirmed.
          </Text>
          <Button kind="text" label="Cancel class" onPress={() => onCancel([session])} />
        </View>
      )}
      {isTicked && session.rateSource === 'estimate' && (
        <View style={styles.extra}>
          <Text
            variant="caption"
            tone={countProblem ? 'destructive' : typedCount ? 'secondary' : 'owed'}
            style={styles.words}
          >
            {countProblem ?? 'Paid per head. How many came?'}
          </Text>
          <Input
            aria-label={`Headcount for ${name}`}
            inputMode="numeric"
            isInvalid={countProblem !== undefined}
            value={typedCount}
            onChangeText={(text) => count(session.id, text)}
            style={styles.count}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  extra: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 36,
    paddingBottom: space.xs,
  },
  words: { flex: 1 },
  count: { width: 76, textAlign: 'center' },
});
