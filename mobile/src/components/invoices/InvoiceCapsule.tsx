import type { InvoiceStatus, InvoiceSummary } from '@classbook/core/invoices/invoice';
import type { ComponentProps, ReactElement } from 'react';
import { Capsule } from '../common/Capsule';

const CAPSULES: Record<InvoiceStatus, ComponentProps<typeof Capsule>> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'accent' },
  partPaid: { label: 'Part paid', tone: 'owed' },
  paid: { label: 'Paid', tone: 'paid' },
  void: { label: 'Void', tone: 'neutral' },
};

export function statusLabelOf({ status, overdue }: InvoiceSummary): string {
  if (!overdue) return CAPSULES[status].label;
  return status === 'partPaid' ? 'Part paid, overdue' : 'Overdue';
}

export function InvoiceCapsule({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const tone = invoice.overdue ? 'alert' : CAPSULES[invoice.status].tone;
  return <Capsule label={statusLabelOf(invoice)} tone={tone} />;
}
