import type { Amount, Hundredths } from '@classbook/core/money/amount';
import type { Day } from '@classbook/core/time/days';
import { formatDate } from '@classbook/core/time/format';
import type { ReactNode } from 'react';
import { Bounded } from '../../components/common/Bounded';
import { SectionLabel } from '../../components/common/SectionLabel';
import { MoneyRow, MoneyRows } from '../../components/earnings/MoneyRow';
import { useMoney } from './useMoney';

const FIRST_ENTRIES = 15;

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

  if (entries.length === 0) return null;

  return (
    <>
      <SectionLabel title={title} detail={money(total)} />
      <Bounded items={entries} first={FIRST_ENTRIES}>
        {(shown) => (
          <MoneyRows>
            {shown.map(({ day, amount, payer, description, onPress }, index) => (
              <MoneyRow
                key={index}
                name={description}
                amount={money(amount)}
                detail={[formatDate(day), payer].filter(Boolean).join(' · ')}
                onPress={onPress}
              />
            ))}
          </MoneyRows>
        )}
      </Bounded>
    </>
  );
}
