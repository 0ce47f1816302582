import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { Unbilled } from '@classbook/core/invoices/ready';
import { useState, type ReactElement } from 'react';
import { DraftStep } from './DraftStep';
import { SendStep } from './SendStep';
import type { Failure } from './useBatch';

const HELP =
  'Month end drafts one invoice for each studio and client, then sends them all. Open a draft to add travel or a note first. If one cannot be sent the others still go, and none is sent twice. Drafts wait here until you send them.';

interface Props {
  invoices: InvoiceSummary[];
  payers: Unbilled[];
}

interface Review {
  ids: string[];
  undrafted: Failure[];
}

export function MonthEnd({ invoices, payers }: Props): ReactElement {
  const draftIds = invoices.filter(({ status }) => status === 'draft').map(({ id }) => id);
  const [review, setReview] = useState<Review | null>(() => {
    const isAllDrafted = payers.every(({ billable, unconfirmed }) => !billable[0] && !unconfirmed[0]);
    return isAllDrafted && draftIds.length > 0 ? { ids: draftIds, undrafted: [] } : null;
  });
  // Those drafted before a second try stay in the same review.
  const [draftedIds, setDraftedIds] = useState<string[]>([]);

  if (review) {
    return (
      <SendStep
        help={HELP}
        invoices={invoices.filter(({ id, status }) => review.ids.includes(id) && status !== 'void').reverse()}
        undrafted={review.undrafted}
        onDraftAgain={() => setReview(null)}
      />
    );
  }
  return (
    <DraftStep
      help={HELP}
      payers={payers}
      draftCount={draftIds.length}
      onReviewDrafts={() => setReview({ ids: draftIds, undrafted: [] })}
      onDrafted={(newIds, undrafted) => {
        const ids = [...draftedIds, ...newIds];
        setDraftedIds(ids);
        setReview({ ids, undrafted });
      }}
    />
  );
}
