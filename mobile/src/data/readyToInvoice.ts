import { totalOf } from '@classbook/core/invoices/lines';
import { chargeFor, gatherUnbilled, type Unbilled } from '@classbook/core/invoices/ready';
import type { Hundredths } from '@classbook/core/money/amount';
import { isBillable } from '@classbook/core/sessions/standing';
import { useMemo } from 'react';
import { allOf, type Loadable } from '../loadable';
import { useDifferences } from './invoices';
import { useOutstanding } from './sessions';
import { useStudios } from './studios';

export interface ReadyToInvoice {
  total: Hundredths;
  classCount: number;
}

export function useReadyToInvoice(): Loadable<ReadyToInvoice> {
  const { data: sessions, ...state } = useOutstanding();
  const differences = useDifferences().data;
  const data = useMemo(() => {
    const billable = sessions?.filter(isBillable);
    return (
      billable && {
        total: chargeFor(billable) + totalOf(differences ?? []),
        classCount: billable.length,
      }
    );
  }, [sessions, differences]);
  return { ...state, data };
}

export function useUnbilled(): Loadable<Unbilled[]> {
  const { data: parts, ...state } = allOf({
    studios: useStudios(),
    sessions: useOutstanding(),
    differences: useDifferences(),
  });
  const { studios, sessions, differences } = parts ?? {};
  const data = useMemo(
    () => studios && sessions && differences && gatherUnbilled(studios, sessions, differences),
    [studios, sessions, differences],
  );
  return { ...state, data };
}
