import { sumBy } from '@classbook/core/collections';
import type { Hundredths } from '@classbook/core/money/amount';
import { isBillable } from '@classbook/core/sessions/session';
import { useMemo } from 'react';
import type { Loadable } from '../loadable';
import { chargeOf, payerKeyOf } from '../screens/Invoices/payers';
import { useOutstanding } from './sessions';

export interface ReadyToInvoice {
  total: Hundredths;
  classCount: number;
  payerCount: number;
}

export function useReadyToInvoice(): Loadable<ReadyToInvoice> {
  const { data: sessions, ...state } = useOutstanding();
  const data = useMemo(() => {
    const billable = sessions?.filter(isBillable);
    return (
      billable && {
        total: sumBy(billable, chargeOf),
        classCount: billable.length,
        payerCount: new Set(billable.map(payerKeyOf)).size,
      }
    );
  }, [sessions]);
  return { ...state, data };
}
