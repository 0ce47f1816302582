import { tallyOf } from '@classbook/core/calendar/tally';
import { startingIn } from '@classbook/core/earnings/trend';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { DayRange } from '@classbook/core/time/periods';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { Tappable } from '../../components/earnings/Tappable';
import { useAccount } from '../../data/account';
import { useReadyToInvoice } from '../../data/readyToInvoice';
import { deviceZone } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { radius, space } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

interface TileProps {
  label: string;
  value: string;
  detail: string;
  tone?: Tone;
  onPress: () => void;
}

function Tile({ label, value, detail, tone, onPress }: TileProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Tappable
      label={`${label}: ${value}, ${detail}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colours.card, borderColor: colours.outline }]}
    >
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="heading" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="faint">
        {detail}
      </Text>
    </Tappable>
  );
}

interface Props {
  sessions: readonly Session[];
  nextWeek: DayRange;
}

/** What is just ahead, and what is waiting to be invoiced. */
export function Glance({ sessions, nextWeek }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const ready = useReadyToInvoice().data;
  const { earnings, count } = tallyOf(startingIn(sessions, nextWeek, deviceZone()));
  return (
    <View style={styles.row}>
      <Tile
        label="Next 7 days"
        value={formatMoney(earnings, currency)}
        detail={countClasses(count)}
        onPress={() => navigate('Breakdown', nextWeek)}
      />
      {ready && (
        <Tile
          label="Ready to invoice"
          value={formatMoney(ready.total, currency)}
          detail={countClasses(ready.classCount)}
          tone={ready.classCount > 0 ? 'accentText' : undefined}
          onPress={() => navigate('MonthEnd')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    minWidth: '47%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
});
