import { readFile } from 'node:fs/promises';
import { textOf } from '../server/src/features/invoices/testing/pdfText';
import { clientOf } from '../server/src/testing/client';
import { press } from './controls';

export const figure = (page, name) => page.getByRole('group', { name, exact: true });
export const list = (page, name) => page.getByRole('list', { name, exact: true });
export const statusOn = (page) => page.getByTestId('invoice-status').filter({ visible: true });
export const alertOf = (page, text) => page.getByRole('alert').filter({ hasText: text });

export async function mailFrom(server) {
  const { items } = await clientOf(server.url).get('/stand-in/mail');
  return items.filter(({ attachments }) => attachments.length > 0);
}

export async function downloadWith(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  const [fileName, bytes] = [download.suggestedFilename(), await readFile(await download.path())];
  return { fileName, text: fileName.endsWith('.pdf') ? await textOf(bytes) : bytes.toString() };
}
