import { withClassChanges } from '@classbook/core/invoices/classChanges';
import { describe, expect, it } from 'vitest';
import { at } from '../../testing/client';
import { startServer } from '../../testing/server';
import { openBooks } from './testing/books';

const server = await startServer();

async function invoiced({ isPaid }) {
  const books = await openBooks(server);
  const invoice = await books.sent();
  if (isPaid) await books.pay(invoice, '105');
  return {
    ...books,
    invoice,
    edit: (index, patch) => books.ann.patch(`/sessions/${books.ids[index]}`, patch),
    flags: async () => (await books.reload(invoice)).classChanges.map(({ message }) => message),
    offered: () => books.list('/invoices/differences'),
  };
}

describe('before an invoice is paid', () => {
  it('flags a class that was changed, cancelled or deleted, until it is amended', async () => {
    const { ann, ids, invoice, edit, flags, reload, amend, list, offered } = await invoiced({
      isPaid: false,
    });
    await edit(0, { rate: '35', start: at('2026-12-15 10:00'), end: at('2026-12-15 11:00') });
    await edit(1, { status: 'cancelled', cancellationFee: '10' });
    await ann.delete(`/sessions/${ids[2]}`);
    expect(await flags()).toEqual([
      'Flow on 14 Dec 2026 is now £35.00, not £30.00 and moved to 15 Dec 2026, 10:00.',
      'Flow on 21 Dec 2026 was cancelled, with a fee of £10.00.',
      'Flow on 28 Dec 2026 was deleted.',
    ]);
    const flagged = await reload(invoice);
    expect(flagged.lines).toEqual(invoice.lines);
    expect(flagged.version).toBeGreaterThan(invoice.version);
    expect(await list('/invoices')).toMatchObject([{ hasChanges: true }]);
    expect(await offered()).toEqual([]);

    const { body } = await amend(invoice, { lines: withClassChanges(flagged) });
    expect(body).toMatchObject({ revision: 2, total: '45.00', hasChanges: false });
    expect(body.lines).toMatchObject([
      { date: '2026-12-15', time: '10:00' },
      { description: 'Flow (cancellation fee)' },
    ]);
  });

  it('does not flag a note, an undone edit, or a line priced by hand', async () => {
    const { invoice, edit, flags, amend } = await invoiced({ isPaid: false });
    await amend(invoice, { lines: invoice.lines.map((line) => ({ ...line, amount: '25' })) });
    await edit(0, { notes: 'Bring blocks' });
    await edit(1, { rate: '99' });
    await edit(1, { rate: '30' });
    await edit(2, { rate: '25' });
    expect(await flags()).toEqual([]);
  });

  it('keeps a flag through an unrelated amendment, until she keeps it as billed', async () => {
    const { invoice, edit, flags, amend, act } = await invoiced({ isPaid: false });
    await edit(0, { rate: '35' });
    await amend(invoice, { lines: [...invoice.lines, { description: 'Travel', amount: '4' }] });
    expect(await flags()).toHaveLength(1);
    expect((await act(invoice, 'keep-as-billed')).body).toMatchObject({
      total: '109.00',
      classChanges: [],
    });
  });

  it('bills a moved class to its new studio only once it has left the old invoice', async () => {
    const { ann, ids, invoice, edit, idsAt, amend, reload } = await invoiced({ isPaid: false });
    const { id } = await ann.addStudio({ name: 'B' });
    await edit(0, { studioId: id });
    expect(await idsAt('/invoices/billable')).toEqual([]);
    await amend(invoice, { lines: withClassChanges(await reload(invoice)) });
    expect(await idsAt(`/invoices/billable?studioId=${id}`)).toEqual([ids[0]]);
  });
});

describe('once it is paid', () => {
  it('offers the difference once, and again if its invoice is voided', async () => {
    const { ids, edit, flags, offered, draft, act, teach } = await invoiced({ isPaid: true });
    await edit(0, { rate: '38' });
    expect(await offered()).toMatchObject([
      {
        payerName: 'Studio A',
        amount: '8.00',
        description: 'Difference for Flow on 14 Dec 2026, paid on INV-0001',
      },
    ]);
    const next = await draft([await teach(30, '30')], { differenceIds: [ids[0]] });
    expect(next.total).toBe('38.00');
    expect([await offered(), await flags()]).toEqual([[], []]);
    await expect(draft([], { differenceIds: [ids[0]] })).rejects.toThrow(/no_difference/);

    await edit(0, { rate: '30' });
    expect(await offered()).toMatchObject([{ amount: '-8.00' }]);
    await edit(0, { rate: '33' });
    await act(next, 'void');
    expect(await offered()).toMatchObject([{ amount: '3.00' }]);
  });

  it('holds back a credit that would make the next invoice negative', async () => {
    const { ann, ids, draft, teach } = await invoiced({ isPaid: true });
    await ann.delete(`/sessions/${ids[2]}`);
    const fields = { differenceIds: [ids[2]] };
    await expect(draft([await teach(29, '30')], fields)).rejects.toThrow(/less than zero/);
    expect(await draft([await teach(30, '50')], fields)).toMatchObject({
      number: 'INV-0002',
      total: '5.00',
    });
  });

  it('charges a moved class’s new studio only after crediting the old one', async () => {
    const { ann, ids, studioId, edit, offered, draft, teach } = await invoiced({ isPaid: true });
    const other = await ann.addStudio({ name: 'B' });
    await edit(0, { studioId: other.id, rate: '32' });
    expect(await offered()).toMatchObject([{ studioId, amount: '-30.00' }]);
    await draft([await teach(30, '50')], { differenceIds: [ids[0]] });
    expect(await offered()).toMatchObject([{ studioId: other.id, amount: '32.00' }]);
    await draft([], { studioId: other.id, differenceIds: [ids[0]] });
    expect(await offered()).toEqual([]);
  });

  it('can be voided with a difference standing, which is then not billed again', async () => {
    const { ann, ids, invoice, edit, draft, act, reload } = await invoiced({ isPaid: true });
    await edit(0, { rate: '38' });
    const next = await draft([], { differenceIds: [ids[0]] });
    await ann.post(`/payments/${(await reload(invoice)).payments[0].id}/reverse`);
    expect((await act(invoice, 'void')).status).toBe(200);
    const afresh = await draft([ids[0]]);
    expect([next.total, afresh.total, afresh.classChanges]).toEqual(['8.00', '30.00', []]);

    await act(next, 'void');
    expect((await reload(afresh)).classChanges).toMatchObject([{ difference: '8.00' }]);
  });

  it('flags a freed class that is amended on to an invoice on top of its difference', async () => {
    const { ann, ids, invoice, edit, draft, act, reload, amend } = await invoiced({ isPaid: true });
    await edit(0, { rate: '38' });
    await draft([], { differenceIds: [ids[0]] });
    await ann.post(`/payments/${(await reload(invoice)).payments[0].id}/reverse`);
    await act(invoice, 'void');
    const next = await draft([ids[1]]);
    await amend(next, {
      lines: [...next.lines, { sessionId: ids[0], description: 'Flow', amount: '38' }],
    });
    expect((await reload(next)).classChanges).toMatchObject([{ difference: '-8.00' }]);
  });
});
