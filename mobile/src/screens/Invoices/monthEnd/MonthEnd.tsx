import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { Unbilled } from '@classbook/core/invoices/ready';
import { useState, type ReactElement } from 'react';
import { DraftStep, type Attempt } from './DraftStep';
import { SendStep } from './SendStep';

const HELP =
  'Month end drafts one invoice for each studio and client, then sends them all. Open a draft to add travel or a note first. If one cannot be sent the others still go, and none is sent twice. Drafts wait here until you send them.';

interface Props {
  invoices: InvoiceSummary[];
  payers: Unbilled[];
}

export function MonthEnd({ invoices, payers }: Props): ReactElement {
  const draftIds = invoices.filter(({ status }) => status === 'draft').map(({ id }) => id);
  const [isReviewing, setReviewing] = useState(
    () => draftIds.length > 0 && payers.every((each) => !each.billable[0] && !each.unconfirmed[0]),
  );
  // Older drafts may have been held back on purpose, so they join only when she asks.
  const [reviewedIds, setReviewedIds] = useState(isReviewing ? draftIds : []);
  const [attempts, setAttempts] = useState<Attempt[]>([]);

  function review(ids: string[], latest: Attempt[]): void {
    setReviewedIds([...reviewedIds, ...ids]);
    setAttempts(latest);
    setReviewing(true);
  }

  if (!isReviewing) {
    return (
      <DraftStep
        help={HELP}
        payers={payers}
        draftCount={draftIds.length}
        onReviewDrafts={() => review(draftIds, [])}
        onDrafted={(latest) =>
          review(
            latest.map(({ id }) => id),
            latest,
          )
        }
      />
    );
  }
  const made = invoices.filter(({ id }) => reviewedIds.includes(id)).reverse();
  return (
    <SendStep
      help={HELP}
      invoices={made.filter(({ status }) => status !== 'void')}
      // One whose reply was lost turns up in the list, and is then no failure.
      undrafted={attempts.filter(
        ({ id, failure }) => failure && !made.some((each) => each.id === id),
      )}
      onDraftAgain={() => setReviewing(false)}
    />
  );
}
