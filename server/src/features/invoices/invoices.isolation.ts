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
  const session = await client.addClass('2026-12-15 09:00', {
    clientName: mark,
    rate: '5',
    status: 'taught',
  });
  const settled = await client.post('/invoices', { sessionIds: [session.id] });
  await client.post(`/invoices/${settled.id}/send`, { via: 'share' });
  await client.post('/payments', { invoiceId: settled.id, amount: '5' });
  await client.patch(`/sessions/${session.id}`, { rate: '6' });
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
  'POST /invoices/:id/remind': ({ invoice }) => [
    [`/invoices/${invoice.id}/remind`, { via: 'share' }],
    [`/invoices/${invoice.id}/remind`, { via: 'email', to: 'thief@example.test' }],
  ],
  'POST /invoices/:id/keep-as-billed': ({ invoice }) => [
    [`/invoices/${invoice.id}/keep-as-billed`],
  ],
  'POST /invoices/:id/apply-credit': ({ invoice }) => [[`/invoices/${invoice.id}/apply-credit`]],
  'POST /invoices/:id/refund-credit': ({ invoice }) => [[`/invoices/${invoice.id}/refund-credit`]],
  'GET /invoices/differences': () => [['/invoices/differences', undefined, 200]],
  'GET /invoices/clients': () => [['/invoices/clients', undefined, 200]],
  'GET /invoices.csv': () => [['/invoices.csv', undefined, 200]],
  'GET /payments.csv': () => [['/payments.csv', undefined, 200]],
  'POST /payments/transfer': ({ invoice }, own) => [
    ['/payments/transfer', { studioId: invoice.studioId, amount: '1' }],
    [
      '/payments/transfer',
      { studioId: own.invoice.studioId, invoiceIds: [invoice.id], amount: '1' },
      409,
    ],
  ],
  'GET /invoices/:id/pdf': ({ invoice }) => [[invoice.pdfPath], [`${invoice.pdfPath}?revision=1`]],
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
