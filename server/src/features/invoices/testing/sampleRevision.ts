import type { InvoiceLine, Revision } from '@classbook/core/invoices/invoice';
import { totalOf } from '@classbook/core/invoices/lines';
import { toAmount } from '@classbook/core/money/amount';
import { addDays } from '@classbook/core/time/days';

const CLASSES = [
  ['07:15', 'Reformer Flow (10 attended)', '44.00'],
  ['18:30', 'Mat Pilates', '35.00'],
  ['12:10', 'Lunchtime Barre (cover for Mia Chen)', '40.00'],
  ['09:45', 'Strength and Mobility', '37.50'],
] as const;

/** Lines for invented classes, one a day, with these descriptions where given. */
export function sampleLines(count: number, descriptions: readonly string[] = []): InvoiceLine[] {
  return Array.from({ length: count }, (_, index) => {
    const [time, title, amount] = CLASSES[index % CLASSES.length] ?? CLASSES[0];
    const description = descriptions[index] ?? title;
    const id = String(index);
    return {
      id,
      sessionId: id,
      correctsSessionId: null,
      date: addDays('2027-03-01', index),
      time,
      description,
      amount,
    };
  });
}

/** An invoice between invented parties. */
export function sampleRevision(lines: InvoiceLine[], fields: Partial<Revision> = {}): Revision {
  return {
    number: 'INV-0042',
    revision: 1,
    issueDate: '2027-04-01',
    dueDate: '2027-04-15',
    currency: 'GBP',
    reference: 'PO 88231',
    note: '',
    changes: [],
    lines,
    total: toAmount(totalOf(lines)),
    amountPaid: '0.00',
    sender: {
      name: 'Maya Okafor',
      tradingName: 'Maya Moves',
      details: '14 Alder Road\nLondon N16 0AB\n07700 900123',
      email: 'maya@example.test',
      bankDetails: 'M Okafor\nSort code 11-22-33\nAccount 12345678',
    },
    payer: {
      name: 'Core Collective Studios Ltd',
      address: 'Unit 4, The Old Dairy\n22 Wharf Lane\nLondon E8 3QW',
      email: 'accounts@example.test',
      reference: 'SUP-1043',
    },
    ...fields,
  };
}
