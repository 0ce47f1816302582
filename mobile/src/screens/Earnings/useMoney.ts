import type { Amount, Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { useAccount } from '../../data/account';

export type Money = (value: Hundredths | Amount) => string;

/** Writes amounts in her currency. */
export function useMoney(): Money {
  const { currency } = useAccount();
  return (value) => formatMoney(value, currency);
}
