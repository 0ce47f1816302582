import { chargeFor } from '@classbook/core/invoices/ready';
import type { Hundredths } from '@classbook/core/money/amount';
import type { Session } from '@classbook/core/sessions/session';

export function chargeOf(session: Session): Hundredths {
  return chargeFor([session]);
}
