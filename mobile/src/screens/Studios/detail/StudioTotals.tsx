import { sumBy } from '@classbook/core/collections';
import { valueOf } from '@classbook/core/earnings/classValue';
import { payerAccounts } from '@classbook/core/invoices/payers';
import { chargeFor } from '@classbook/core/invoices/ready';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { isBillable } from '@classbook/core/sessions/standing';
import { classesAhead } from '@classbook/core/studios/archive';
import type { Studio } from '@classbook/core/studios/studio';
import type { StudioTotals as Totals } from '@classbook/core/studios/totals';
import { formatPeriod } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import { countClasses, countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeadlineCard } from '../../../components/common/HeadlineCard';
import { Loaded } from '../../../components/common/Loaded';
import { MoneyStrip } from '../../../components/common/MoneyStrip';
import { Text } from '../../../components/common/Text';
import { useAccount } from '../../../data/account';
import { useQueuedEdits } from '../../../data/edits';
import { useInvoices } from '../../../data/invoices';
import { useOutstanding, useSessionsFrom } from '../../../data/sessions';
import { useStudioTotals } from '../../../data/studioTotals';
import { deviceZone, useNow, useToday } from '../../../device/clock';
import { allOf } from '../../../loadable';

function describeTaught({ taught, covers, firstTaughtAt }: Totals, currency: string): string {
  if (firstTaughtAt === null) return 'No classes marked taught yet';
  const since = formatPeriod('month', dayOf(firstTaughtAt, deviceZone()));
  const ofThem = `\nIncluding ${countOf(covers.count, 'cover')}, ${formatMoney(covers.total, currency)}`;
  return `${countClasses(taught.count)} since ${since}${covers.count > 0 ? ofThem : ''}`;
}

/** What she has earned at a studio, and where the money that is still to come stands. */
export function StudioTotals({ studio }: { studio: Studio }): ReactElement {
  const { currency } = useAccount();
  const now = useNow();
  const { data: totals, problem } = useStudioTotals(studio.id);
  const toCome = allOf({
    invoices: useInvoices(),
    outstanding: useOutstanding(),
    sessions: useSessionsFrom(useToday()),
  });
  const isWaiting = useQueuedEdits().length > 0;
  const absent = problem === null ? 'Adding up' : 'This total needs a connection';

  return (
    <>
      <HeadlineCard>
        <View accessible style={styles.earned}>
          <Text variant="label" tone="secondary">
            {isWaiting ? 'Earned here, at the last sync' : 'Earned here'}
          </Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {totals ? formatMoney(totals.taught.total, currency) : '–'}
          </Text>
          <Text variant="caption" tone="secondary">
            {totals ? describeTaught(totals, currency) : absent}
          </Text>
        </View>
      </HeadlineCard>
      <Loaded state={toCome}>
        {({ invoices, outstanding, sessions }) => {
          const [account] = payerAccounts(
            invoices.filter(({ studioId }) => studioId === studio.id),
          );
          const billable = outstanding.filter(
            (one) => one.studioId === studio.id && isBillable(one),
          );
          const ahead = sumBy(classesAhead(studio, sessions, now), valueOf);
          return (
            <MoneyStrip
              currency={currency}
              cells={[
                { label: 'Owed', value: toHundredths(account?.owed ?? '0'), tone: 'owed' },
                { label: 'To invoice', value: chargeFor(billable), tone: 'text' },
                { label: 'Forecast', value: ahead, tone: 'text' },
              ]}
            />
          );
        }}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  earned: { gap: 2 },
});
