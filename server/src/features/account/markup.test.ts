import { strFromU8, unzipSync } from 'fflate';
import { expect, it } from 'vitest';
import { instructorWithRecords } from '../../testing/records';
import { startServer } from '../../testing/server';
import { textOf } from '../invoices/testing/pdfText';

const server = await startServer();
const RANGE = 'from=2026-01-01&to=2027-12-31';
const MARKUP = '=1+1;@A,"<b>/../x';
const ON_LINES = `${MARKUP}\n+A1\t-A2\nEND:VEVENT`;

/** The cells of a file, as a spreadsheet that also splits at semicolons and tabs would see them. */
const cellsOf = (csv) =>
  (csv.slice(1).match(/"(?:[^"]|"")*"|[^,;\t\r\n]+/g) ?? []).map((cell) =>
    cell.startsWith('"') ? cell.slice(1, -1).replaceAll('""', '"') : cell,
  );

it('keeps markup typed in any field as text in every export', async () => {
  const { client, records } = await instructorWithRecords(server, 'plain');
  const all = (text, names) => Object.fromEntries(names.split(' ').map((name) => [name, text]));
  await client.patch('/account', {
    ...all(MARKUP, 'displayName tradingName paymentAccountId'),
    ...all(ON_LINES, 'bio businessDetails'),
    bankDetails: 'A\t=A1',
    disciplines: [MARKUP],
    invoicePrefix: '=../..\\',
  });
  const studio = await client.addStudio({
    ...all(MARKUP, 'name billingName reference'),
    address: ON_LINES,
  });
  const fields = {
    ...all(MARKUP, 'title discipline coveredFor clientName'),
    notes: ON_LINES,
    status: 'taught',
  };
  const taught = await client.addClass('2027-01-04 09:00', { ...fields, studioId: studio.id });
  await client.addClass('2027-01-05 09:00', { ...fields, rate: '5', paidDirectlyOn: '2027-01-05' });
  const draft = { studioId: studio.id, sessionIds: [taught.id], reference: MARKUP, note: ON_LINES };
  const { id } = await client.post('/invoices', draft);
  await client.post(`/invoices/${id}/send`);
  await client.post('/payments', { invoiceId: id, amount: '1', note: MARKUP });
  await client.patch(`/events/${records.event.id}`, {
    ...all(MARKUP, 'title venue'),
    description: ON_LINES,
  });
  const { handle } = await client.get('/account');
  const visitor = { clientName: MARKUP, clientEmail: '=a@example.test' };
  await server.visitor.post('/bookings', {
    handle,
    kind: 'event',
    eventId: records.event.id,
    ...visitor,
  });
  await server.visitor.post(`/public/${handle}/follow`, { email: visitor.clientEmail });

  const files = unzipSync(await client.get('/account/export'));
  const names = Object.keys(files);
  expect(names.filter((name) => !/^(csv|json|invoices)\/[^./\\][^/\\]*$/.test(name))).toEqual([]);
  expect(JSON.parse(strFromU8(files['json/account.json']))[0].bio).toBe(ON_LINES);

  const sheets = names
    .filter((name) => name.endsWith('.csv'))
    .map((name) => Buffer.from(files[name]));
  for (const path of ['/invoices.csv', '/payments.csv', `/earnings/receipts.csv?${RANGE}`]) {
    sheets.push(await client.get(path));
    expect(cellsOf(sheets.at(-1).toString())).toContain(`'${MARKUP}`);
  }
  const cells = sheets.flatMap((sheet) => cellsOf(sheet.toString()));
  expect(cells).toContain(`'${ON_LINES}`);
  expect(cells.filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);

  expect(await textOf(await client.get(`/invoices/${id}/pdf`))).toContain(MARKUP);
  const { url } = await client.post('/calendar/feed');
  const feed = (await server.visitor.get(new URL(url).pathname)).toString();
  expect(feed).toContain('SUMMARY:=1+1\\;@A\\,');
});
