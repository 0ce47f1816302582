import type { Session } from '@classbook/core/sessions/session';
import { countOf } from '@classbook/core/words';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../../components/common/Notice';
import { TickRow } from '../../../components/form/TickRow';
import { useNavigate } from '../../../navigation/routes';

interface BillingWarning {
  warning: ReactNode;
  /** For after the change is saved: opens the invoice, if that was asked for. */
  followUp: () => void;
}

/** Warns that changing these classes reaches neither their invoices nor the clients who booked. */
export function useBillingWarning(sessions: readonly Session[]): BillingWarning {
  const { navigate } = useNavigate();
  const [willAmend, setWillAmend] = useState(false);
  const invoiceIds = sessions.flatMap(({ invoiceId }) => invoiceId ?? []);
  const [id] = invoiceIds;
  const subject =
    sessions.length === 1 ? 'This class is' : countOf(invoiceIds.length, 'class is', 'classes are');
  const amendLabel = `Then amend the ${new Set(invoiceIds).size > 1 ? 'first ' : ''}invoice`;
  return {
    warning: (
      <>
        {id !== undefined && (
          <>
            <Notice
              message={`${subject} on an invoice. The invoice will not change until you amend it.`}
            />
            <TickRow label={amendLabel} checked={willAmend} onChange={setWillAmend} />
          </>
        )}
        {sessions.some(({ bookingId }) => bookingId !== null) && (
          <Notice message="A client booked this session, and is not told of changes made here." />
        )}
      </>
    ),
    followUp: () => {
      if (willAmend && id) navigate('AmendInvoice', { id, start: 'classes' });
    },
  };
}
