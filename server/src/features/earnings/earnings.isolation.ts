const RANGE = 'from=2026-01-01&to=2027-12-31';

export async function seed(client, mark) {
  const fields = { title: mark, clientName: mark, rate: '30.00', status: 'taught' };
  await client.addClass('2026-11-02 09:00', { ...fields, paidDirectlyOn: '2026-11-02' });
  const billed = await client.addClass('2026-11-03 09:00', fields);
  const { id } = await client.post('/invoices', { sessionIds: [billed.id] });
  await client.patch(`/invoices/${id}`, { lines: [{ description: mark, amount: '5.00' }] });
  await client.post(`/invoices/${id}/send`, { via: 'share' });
}

export const probes = {
  // A report holds sums and no text, so earnings.test.ts checks that another's are not in them.
  'GET /earnings': () => [[`/earnings?${RANGE}`, undefined, 200]],
  'GET /earnings/extras': () => [[`/earnings/extras?${RANGE}`, undefined, 200]],
  'GET /earnings/receipts': () => [[`/earnings/receipts?${RANGE}`, undefined, 200]],
  'GET /earnings/receipts.csv': () => [[`/earnings/receipts.csv?${RANGE}`, undefined, 200]],
};
