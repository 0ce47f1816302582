import { expect } from '@playwright/test';

/** The server's classes, earliest first. */
export const classesOf = async (instructor, query = '') =>
  (await instructor.get(`/sessions${query}`)).items;

/** Waits until the server's classes have these values of one field. */
export const expectStored = (instructor, key, values) =>
  expect
    .poll(async () => (await classesOf(instructor)).map((session) => session[key]))
    .toEqual(values);

export async function sendInvoice(instructor, input) {
  const { id } = await instructor.post('/invoices', input);
  return instructor.post(`/invoices/${id}/send`, { via: 'share' });
}
