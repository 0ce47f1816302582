import type { Books } from '@classbook/core/forecast/prospects';
import { selfCheck } from '@classbook/core/forecast/selfCheck';
import { formatPeriod } from '@classbook/core/time/format';
import { useMemo, type ReactElement } from 'react';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Text } from '../../../components/common/Text';
import { MoneyRow, MoneyRows } from '../../../components/earnings/MoneyRow';
import { useNavigate } from '../../../navigation/routes';
import { useMoney } from '../useMoney';
import { describeRange } from './words';

export function SelfCheck({ books }: { books: Books }): ReactElement {
  const { navigate } = useNavigate();
  const money = useMoney();
  const checks = useMemo(() => selfCheck(books), [books]);
  return (
    <>
      <SectionLabel title="How it would have done" />
      <Text variant="caption" tone="secondary">
        {checks.length > 0
          ? 'What each month came to, beside the estimate on the 15th of the month before, made from your earlier classes and time off alone.'
          : 'It needs a little more history before it can be tried on a past month.'}
      </Text>
      {checks.length > 0 && (
        <MoneyRows>
          {checks.map(({ estimate, earned, wasInRange }) => (
            <MoneyRow
              key={estimate.range.from}
              name={formatPeriod('month', estimate.range.from)}
              amount={money(earned)}
              detail={
                `Estimated ${money(estimate.expected)} · ` +
                `${describeRange(estimate, money)}: ${wasInRange ? 'held' : 'missed'}`
              }
              tone={wasInRange ? 'positive' : 'owed'}
              onPress={() => navigate('Breakdown', estimate.range)}
            />
          ))}
        </MoneyRows>
      )}
    </>
  );
}
