import type { Amount, Hundredths } from '@classbook/core/money/amount';
import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { SectionLabel } from '../../components/common/SectionLabel';
import { MoneyRow, MoneyRows } from '../../components/earnings/MoneyRow';
import { useMoney } from './useMoney';

const SHOWN_AT_A_TIME = 15;

export interface Entry {
  day: Day;
  amount: Amount | Hundredths;
  payer: string;
  description: string;
  onPress?: () => void;
}

interface Props {
  title: string;
  total: Hundredths;
  entries: readonly Entry[];
}

/** Dated amounts under a heading with their total, or nothing when there are none. */
export function EntryList({ title, total, entries }: Props): ReactNode {
  const money = useMoney();
  const [limit, setLimit] = useState(SHOWN_AT_A_TIME);
  if (entries.length === 0) return null;
  const more = Math.min(limit, entries.length - limit);
  return (
    <>
      <SectionLabel title={title} detail={money(total)} />
      <MoneyRows>
        {entries.slice(0, limit).map(({ day, amount, payer, description, onPress }, index) => (
          <MoneyRow
            key={index}
            name={description}
            amount={money(amount)}
            detail={[formatDate(day), payer].filter(Boolean).join(' · ')}
            onPress={onPress}
          />
        ))}
      </MoneyRows>
      {more > 0 && (
        <Button kind="text" label={`Show ${more} more`} onPress={() => setLimit(limit + more)} />
      )}
    </>
  );
}
