import { randomUUID } from 'node:crypto';
import { indexById } from '@classbook/core/collections';
import { checkLines } from '@classbook/core/invoices/checks';
import type { LineInput } from '@classbook/core/invoices/inputs';
import type { InvoiceLine } from '@classbook/core/invoices/invoice';
import { inDateOrder, lineFor } from '@classbook/core/invoices/lines';
import type { Scope } from '../../database/scope';
import {
  beforeDifferences,
  getDifferences,
  noteDifferenceLines,
  releaseLines,
} from './differences';
import { getBillable, NO_CLASS } from './drafting';
import { noteBilledAs, forgetClassEdits } from './editedClasses';
import { findClassChanges, type Context } from './reading';
import type { StoredInvoice } from './store';

/** The line that each input replaces: by its class, its id, or failing those its wording. */
function matchLines(
  lines: readonly InvoiceLine[],
  inputs: readonly LineInput[],
): (InvoiceLine | undefined)[] {
  const unmatched = new Set(lines);
  const take = (fits: (line: InvoiceLine) => boolean): InvoiceLine | undefined => {
    for (const line of unmatched) if (fits(line) && unmatched.delete(line)) return line;
    return undefined;
  };
  const matches = inputs.map(({ id, sessionId, correctsSessionId }) => {
    if (sessionId) return take((line) => line.sessionId === sessionId);
    if (correctsSessionId) return take((line) => line.correctsSessionId === correctsSessionId);
    return take((line) => !line.sessionId && line.id === id);
  });
  return inputs.map(({ sessionId, correctsSessionId, description }, index) =>
    sessionId || correctsSessionId
      ? matches[index]
      : (matches[index] ?? take((line) => !line.sessionId && line.description === description)),
  );
}

/** Checks an invoice's new lines, frees the classes that leave it, and drops answered flags. */
export async function reviseLines(
  scope: Scope,
  invoice: StoredInvoice,
  inputs: readonly LineInput[],
  context: Context,
): Promise<InvoiceLine[]> {
  const { currency, timeZone } = context.account;
  checkLines(inputs, invoice.amountPaid, currency);
  const matches = matchLines(invoice.lines, inputs);
  const added = inputs.filter((_, index) => !matches[index]);
  const sessions = indexById(
    await getBillable(
      scope,
      added.flatMap(({ sessionId }) => sessionId ?? []),
      context,
    ),
  );
  const corrected = added.flatMap((input) =>
    input.sessionId ? [] : (input.correctsSessionId ?? []),
  );
  await getDifferences(scope, corrected, invoice.payerKey);
  const flags = (await findClassChanges(scope, context, invoice.id)).get(invoice.id) ?? [];
  const upToDate = indexById(flags.flatMap(({ suggested }) => suggested ?? []));

  const answered: string[] = [];
  const lines = inputs.map(
    ({ sessionId, correctsSessionId = null, description, amount }, index) => {
      const was = matches[index];
      if (!was) {
        const session = sessions.get(sessionId ?? '');
        const origin = session ? lineFor(session, timeZone) : { ...NO_CLASS, correctsSessionId };
        return { id: randomUUID(), ...origin, description, amount };
      }
      const suggested = upToDate.get(was.id);
      const isAnswered =
        suggested?.amount === was.amount ? description !== was.description : amount !== was.amount;
      if (was.sessionId && isAnswered) answered.push(was.sessionId);
      // A date cannot be typed, so it follows its class.
      return { ...(suggested ?? was), description, amount };
    },
  );

  const kept = new Set(matches);
  const removed = invoice.lines.filter((line) => !kept.has(line));
  await releaseLines(scope, removed);
  await forgetClassEdits(scope, answered);
  await noteDifferenceLines(scope, [...removed, ...lines]);
  const partBilled = await beforeDifferences(scope, [...sessions.values()], invoice.studioId);
  await noteBilledAs(
    scope,
    partBilled.map((session) => ({ ...session, invoiceId: invoice.id })),
  );
  return inDateOrder(lines);
}
