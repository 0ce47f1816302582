import { valueOf } from '@classbook/core/earnings/classValue';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import { space } from '../../theme/metrics';
import { whereOf } from './classWords';

interface Props {
  session: Session;
  studio: Studio | undefined;
  when: string;
  currency: string;
}

/** A class in two short lines, for lists of many. */
export function ClassLine({ session, studio, when, currency }: Props): ReactElement {
  const isEstimate = session.rateSource === 'estimate';
  return (
    <View style={[styles.line, { borderColor: studio?.colour ?? PRIVATE_COLOUR }]}>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {session.title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {`${when} · ${whereOf(session, studio)}`}
        </Text>
      </View>
      <Text variant="label" tone={isEstimate ? 'faint' : 'text'} style={styles.amount}>
        {`${formatMoney(valueOf(session), currency)}${isEstimate ? '\nestimate' : ''}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
    borderLeftWidth: 3,
  },
  words: { flex: 1 },
  amount: { textAlign: 'right' },
});
