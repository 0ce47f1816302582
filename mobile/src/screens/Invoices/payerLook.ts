import type { PayerRef } from '@classbook/core/invoices/payers';
import { useMemo } from 'react';
import { useStudios } from '../../data/studios';
import type { PayerParams } from '../../navigation/routes';
import { PRIVATE_COLOUR } from '../../theme/contrast';

export function nameOf({ payerName }: PayerRef): string {
  return payerName || 'Unnamed client';
}

export function paramsFor({ studioId, payerName }: PayerRef): PayerParams {
  return studioId ? { studioId } : { clientName: payerName };
}

export function payerIn({ studioId, clientName = '' }: PayerParams): PayerRef {
  return { studioId: studioId ?? null, payerName: clientName };
}

export function usePayerColour(): (payer: PayerRef) => string {
  const studios = useStudios().data;
  return useMemo(() => {
    const colours = new Map(studios?.map(({ id, colour }) => [id, colour]));
    return ({ studioId }) => colours.get(studioId ?? '') ?? PRIVATE_COLOUR;
  }, [studios]);
}
