export async function seed(client, mark) {
  const studio = await client.addStudio({ name: mark });
  const taught = { studioId: studio.id, title: mark, status: 'taught' };
  const billed = await client.addClass('2026-12-07 09:00', taught);
  const unbilled = await client.addClass('2026-12-14 09:00', taught);
  const invoice = await client.post('/invoices', { studioId: studio.id, sessionIds: [billed.id] });
  await client.post(`/invoices/${invoice.id}/send`, { via: 'share' });
  const payment = await client.post('/payments', {
    invoiceId: invoice.id,
    amount: '5',
    note: mark,
  });
  return { invoice, payment, unbilled };
}

export const probes = {
  'GET /invoices/billable': ({ invoice }) => [
    ['/invoices/billable', undefined, 200],
    [`/invoices/billable?studioId=${invoice.studioId}`],
  ],
  'GET /invoices': ({ invoice }) => [
    ['/invoices', undefined, 200],
    [`/invoices?studioId=${invoice.studioId}`],
  ],
  'POST /invoices': ({ invoice, unbilled }, own) => [
    ['/invoices', { studioId: invoice.studioId, sessionIds: [own.unbilled.id] }],
    ['/invoices', { studioId: own.invoice.studioId, sessionIds: [unbilled.id] }],
    [
      '/invoices',
      { id: invoice.id, studioId: own.invoice.studioId, sessionIds: [own.unbilled.id] },
      201,
    ],
  ],
  'GET /invoices/:id': ({ invoice }) => [[`/invoices/${invoice.id}`]],
  'PATCH /invoices/:id': ({ invoice, unbilled }, own) => [
    [`/invoices/${invoice.id}`, { dueDate: '2027-03-01' }],
    [
      `/invoices/${own.invoice.id}`,
      { lines: [{ sessionId: unbilled.id, description: 'Mine', amount: '30' }] },
    ],
  ],
  'POST /invoices/:id/send': ({ invoice }) => [[`/invoices/${invoice.id}/send`, { via: 'share' }]],
  'POST /invoices/:id/void': ({ invoice }) => [[`/invoices/${invoice.id}/void`]],
  'GET /invoices/:id/pdf': ({ invoice }) => [[`/invoices/${invoice.id}/pdf`], [invoice.pdfPath]],
  'GET /payments': ({ invoice }) => [
    ['/payments', undefined, 200],
    [`/payments?invoiceId=${invoice.id}`],
  ],
  'POST /payments': ({ invoice, payment }, own) => [
    ['/payments', { invoiceId: invoice.id, amount: '1' }],
    ['/payments', { id: payment.id, invoiceId: own.invoice.id, amount: '1' }, 201],
  ],
  'POST /payments/:id/reverse': ({ payment }) => [[`/payments/${payment.id}/reverse`]],
};
