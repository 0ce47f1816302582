import type { InvoiceSummary, Revision } from '@classbook/core/invoices/invoice';
import { invoiceFileName } from '@classbook/core/invoices/letters';
import { missing } from '@classbook/core/refusal';
import { inSnapshot, type Scope } from '../../database/scope';
import type { Stamp } from './pdf/paper';
import { contextOf, contextsOf, latestRevision, toSummary } from './reading';
import { findKeptPdf, getFrozenRevision, keepPdf } from './revisionStore';
import { findInvoiceRows, getStoredInvoice } from './store';

export interface PdfFile {
  name: string;
  content: Buffer;
}

async function draw(revision: Revision, stamp?: Stamp): Promise<Buffer> {
  // Loaded on first use, since pdfkit would slow every start.
  const { drawInvoice } = await import('./pdf/drawInvoice');
  return drawInvoice(revision, stamp);
}

/** Kept once drawn, so that it outlasts changes to the layout too. Only voiding marks it. */
async function drawAsIssued(
  scope: Scope,
  { id, status }: InvoiceSummary,
  revision: number,
): Promise<Buffer> {
  if (status === 'void') return draw(await getFrozenRevision(scope, id, revision), 'void');
  const kept = await findKeptPdf(scope, id, revision);
  if (kept) return kept;
  const pdf = await draw(await getFrozenRevision(scope, id, revision));
  await keepPdf(scope, { invoiceId: id, revision, pdf });
  return pdf;
}

/** The latest revision with what is paid today. A draft is marked, unless it is being sent. */
export function drawAsItStands(
  scope: Scope,
  invoice: InvoiceSummary,
  revision: Revision,
  { isLeaving }: { isLeaving: boolean },
): Promise<Buffer> {
  const { status, amountPaid } = invoice;
  if (status === 'draft') return draw(revision, isLeaving ? undefined : 'draft');
  return status === 'void' || amountPaid === revision.amountPaid
    ? drawAsIssued(scope, invoice, revision.revision)
    : draw({ ...revision, amountPaid });
}

/** A revision as it was issued, or with none named, the invoice as it stands. */
export async function getPdf(scope: Scope, id: string, revision?: number): Promise<PdfFile> {
  const stored = await inSnapshot(scope, (frozen) => getStoredInvoice(frozen, id));
  if (revision && revision > stored.revision) throw missing('revision');
  const context = await contextOf(scope, stored.studioId);
  const invoice = toSummary(stored, context);
  const content =
    revision && invoice.status !== 'draft'
      ? await drawAsIssued(scope, invoice, revision)
      : await drawAsItStands(scope, invoice, await latestRevision(scope, stored, context), {
          isLeaving: false,
        });
  return { name: invoiceFileName({ ...invoice, revision: revision ?? invoice.revision }), content };
}

/** Every revision of every invoice. */
export async function* everyRevisionPdf(scope: Scope): AsyncGenerator<PdfFile> {
  const contextFor = await contextsOf(scope, await contextOf(scope, null));
  for (const row of await findInvoiceRows(scope)) {
    const invoice = toSummary(row, contextFor(row));
    if (row.status === 'draft') yield await getPdf(scope, row.id);
    else {
      for (let revision = 1; revision <= row.revision; revision++) {
        const content = await drawAsIssued(scope, invoice, revision);
        yield { name: invoiceFileName({ ...invoice, revision }), content };
      }
    }
  }
}
