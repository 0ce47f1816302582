import { tallyOf } from '@classbook/core/calendar/tally';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { formatHours } from '@classbook/core/time/format';
import { countClasses } from '@classbook/core/words';
import { memo, type ReactElement } from 'react';
import { Text } from '../common/Text';

interface Props {
  /** Undefined until they have loaded, which must not read as zero. */
  sessions: readonly Session[] | undefined;
  currency: string;
}

export const PeriodTotals = memo(function PeriodTotals({
  sessions,
  currency,
}: Props): ReactElement {
  if (!sessions) {
    return (
      <Text variant="caption" tone="faint">
        …
      </Text>
    );
  }
  const { count, minutes, earnings, isEstimate } = tallyOf(sessions);
  return (
    <Text testID="period-totals" variant="caption" tone="secondary" maxFontSizeMultiplier={1.4}>
      {`${countClasses(count)} · ${formatHours(minutes)} · `}
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        {formatMoney(earnings, currency)}
      </Text>
      {isEstimate && '\u00a0est.'}
    </Text>
  );
});
