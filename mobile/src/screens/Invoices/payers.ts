import { compareText, groupBy, indexById } from '@classbook/core/collections';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import { isBillable, type Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { PRIVATE_COLOUR } from '../../theme/contrast';

/** A studio, or the client of private sessions that have none. */
export interface Payer {
  key: string;
  name: string;
  colour: string;
  studioId: string | null;
  billable: Session[];
}

/** Names a payer in a route. */
export interface PayerParams {
  studioId?: string;
  clientName?: string;
}

export function paramsFor({ studioId, billable }: Payer): PayerParams {
  return studioId ? { studioId } : { clientName: billable[0]?.clientName ?? '' };
}

export function payerKeyIn({ studioId, clientName }: PayerParams = {}): string | undefined {
  return clientName === undefined ? studioId : payerKeyOf({ studioId: null, clientName });
}

export function payerKeyOf({
  studioId,
  clientName,
}: Pick<Session, 'studioId' | 'clientName'>): string {
  return studioId ?? `client:${clientName ?? ''}`;
}

/** What a class would add to an invoice. */
export function chargeOf(session: Session): Hundredths {
  return toHundredths(
    session.status === 'cancelled' ? (session.cancellationFee ?? '0') : session.rate,
  );
}

/** Every studio in use and anyone else with something to invoice, by name. */
export function payersOf(studios: readonly Studio[], sessions: readonly Session[]): Payer[] {
  const groups = groupBy(sessions.filter(isBillable), payerKeyOf);
  const studiosById = indexById(studios);
  const keys = new Set([
    ...groups.keys(),
    ...studios.filter(({ archived }) => !archived).map(({ id }) => id),
  ]);
  return [...keys]
    .map((key) => {
      const studio = studiosById.get(key);
      const billable = groups.get(key) ?? [];
      return {
        key,
        name: studio?.name ?? (billable[0]?.clientName || 'Private client'),
        colour: studio?.colour ?? PRIVATE_COLOUR,
        studioId: studio?.id ?? null,
        billable,
      };
    })
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()));
}
