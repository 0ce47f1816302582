import { checkDates } from '@classbook/core/invoices/checks';
import type { InvoicePatch } from '@classbook/core/invoices/inputs';
import { changesBetween } from '@classbook/core/invoices/revisionChanges';
import { canAmend } from '@classbook/core/invoices/status';
import { conflict, invalid } from '@classbook/core/refusal';
import type { Scope } from '../../database/scope';
import { saveChange } from './history';
import { checkNotMailing } from './mailStore';
import { withStanding } from './payments';
import { composeRevision, contextOf, toSummary } from './reading';
import { reviseLines } from './revisingLines';
import { getFrozenRevision, insertRevision } from './revisionStore';
import { getStoredInvoice, saveInvoice, withDerived, type StoredInvoice } from './store';

function checkAmendable({ status, version, studioId }: StoredInvoice, patch: InvoicePatch): void {
  if (!canAmend(status))
    throw conflict(`invoice_${status}`, `A ${status} invoice cannot be amended.`);
  if (patch.baseVersion !== undefined && patch.baseVersion !== version) {
    throw conflict('changed_elsewhere', 'This invoice changed while you were amending it.');
  }
  if (!studioId && patch.clientName === '') throw invalid('clientName', 'Enter the client’s name.');
  if (studioId && (patch.clientName || patch.clientEmail || patch.clientAddress)) {
    throw invalid('clientName', 'This invoice is to a studio. Change its details on the studio.');
  }
}

/** Changes a draft in place, and gives a sent invoice a new revision under the same number. */
export async function amendInvoice(scope: Scope, id: string, patch: InvoicePatch): Promise<void> {
  const before = await getStoredInvoice(scope, id);
  checkAmendable(before, patch);
  await checkNotMailing(scope, id);
  const context = await contextOf(scope, before.studioId);
  const { baseVersion, lines: inputs, ...fields } = patch;
  const lines = inputs ? await reviseLines(scope, before, inputs, context) : before.lines;
  const after = withDerived({ ...before, ...fields, lines });
  if (before.status === 'draft') {
    if (patch.issueDate || patch.dueDate) checkDates(toSummary(after, context));
    return saveInvoice(scope, after);
  }

  const revised = {
    ...after,
    issueDate: after.issueDate ?? before.issueDate,
    revision: before.revision + 1,
  };
  const revision = composeRevision(revised, context);
  checkDates(revision);
  const changes = changesBetween(await getFrozenRevision(scope, id, before.revision), revision);
  if (changes.length === 0) return;
  const standing = await withStanding(scope, { ...revised, dueDate: revision.dueDate });
  await saveChange(scope, standing, { kind: 'amended', changes });
  await insertRevision(scope, id, { ...revision, changes });
}
