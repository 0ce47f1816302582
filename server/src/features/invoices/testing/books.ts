const addressOf = ({ id }) => `/invoices/${id}`;

/** A new instructor with a studio, three taught classes (£30, £30, £45), and shorthand for billing. */
export async function openBooks(server, studioFields = {}) {
  const ann = await server.signUp({ displayName: 'Ann Lee', bankDetails: 'Sort code 11-22-33' });
  const studioId = (await ann.addStudio(studioFields)).id;
  const teach = async (day, rate, fields = {}) =>
    (await ann.addClass(`2026-12-${day} 09:00`, { studioId, rate, status: 'taught', ...fields }))
      .id;
  const ids = [await teach(14, '30'), await teach(21, '30'), await teach(28, '45')];
  const draft = (sessionIds = ids, fields = {}) =>
    ann.post('/invoices', { studioId, sessionIds, ...fields });
  const send = (invoice) => ann.post(`${addressOf(invoice)}/send`, { via: 'share' });
  const list = async (path) => (await ann.get(path)).items;
  const idsAt = async (path) => (await list(path)).map(({ id }) => id);
  return {
    ann,
    studioId,
    ids,
    teach,
    draft,
    send,
    list,
    idsAt,
    sent: async (...args) => send(await draft(...args)),
    reload: (invoice) => ann.get(addressOf(invoice)),
    amend: (invoice, patch) => ann.send('PATCH', addressOf(invoice), patch),
    act: (invoice, action, body = {}, headers = {}) =>
      ann.send('POST', `${addressOf(invoice)}/${action}`, body, headers),
    pay: ({ id }, amount, paidOn = undefined) =>
      ann.send('POST', '/payments', { invoiceId: id, amount, paidOn }),
    billable: () => idsAt(`/invoices/billable?studioId=${studioId}`),
    received: async (from, to) => (await ann.get(`/earnings?from=${from}&to=${to}`)).received,
  };
}
