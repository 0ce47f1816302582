import { compareText } from '@classbook/core/collections';
import { ruleOn, type PayRule } from '@classbook/core/studios/payRule';
import { describePay, describePayTerms } from '@classbook/core/studios/payWords';
import { payOn, type Studio } from '@classbook/core/studios/studio';
import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Capsule } from '../../../components/common/Capsule';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { useAccount } from '../../../data/account';
import { useToday } from '../../../device/clock';
import { useNavigate } from '../../../navigation/routes';
import { space, TOUCH_TARGET } from '../../../theme/metrics';
import { RemovePayDialog } from './RemovePayDialog';

/** Every pay that a studio has had or will have, latest first. */
function timelineOf(studio: Studio): PayRule[] {
  const dated = studio.payRules.filter(({ from }) => from !== null);
  const first = payOn(studio, '');
  dated.sort((a, b) => compareText(b.from ?? '', a.from ?? ''));
  return first ? [...dated, first] : dated;
}

export function PayHistory({ studio }: { studio: Studio }): ReactElement {
  const navigation = useNavigate();
  const { currency, defaultRate } = useAccount();
  const [removing, setRemoving] = useState<Day | null>(null);
  const timeline = timelineOf(studio);
  const current = ruleOn(timeline, useToday());

  return (
    <Card style={styles.card}>
      {timeline.length === 0 && (
        <Text tone="secondary">
          {defaultRate === null
            ? 'No rate set, so each class here asks for one.'
            : 'No rate set, so classes here take your default rate.'}
        </Text>
      )}
      {timeline.map((rule, index) => {
        const { from } = rule;
        const until = timeline[index - 1]?.from;
        const dates = from ? `From ${formatDate(from)}` : until && `Before ${formatDate(until)}`;
        const detail = [dates, describePayTerms(rule, currency)].filter(Boolean).join('\n');
        return (
          <View key={from} style={styles.row}>
            <View style={styles.words}>
              <Text variant="heading" tone={rule === current ? 'text' : 'secondary'}>
                {describePay(rule, currency)}
              </Text>
              {detail !== '' && (
                <Text variant="caption" tone="secondary">
                  {detail}
                </Text>
              )}
            </View>
            {rule === current && timeline.length > 1 && <Capsule label="Now" tone="accent" />}
            {from !== null && (
              <IconButton
                icon="delete"
                label={`Remove the pay from ${formatDate(from)}`}
                onPress={() => setRemoving(from)}
              />
            )}
          </View>
        );
      })}
      <Button
        label={timeline.length > 0 ? 'Change pay' : 'Set pay'}
        kind="outlined"
        onPress={() => navigation.navigate('StudioEditor', { id: studio.id, only: 'pay' })}
      />
      {removing !== null && (
        <RemovePayDialog studio={studio} from={removing} onClose={() => setRemoving(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH_TARGET },
  words: { flex: 1, gap: 2 },
});
