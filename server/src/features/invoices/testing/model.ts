import { sumBy } from '@classbook/core/collections';
import { toAmount } from '@classbook/core/money/amount';

const totalOf = (invoice) => sumBy(invoice.lines, ({ amount }) => amount);
const isOpen = (invoice) => ['sent', 'partPaid'].includes(statusOf(invoice));

export function statusOf(invoice) {
  if (invoice.stage !== 'issued') return invoice.stage;
  return invoice.held === totalOf(invoice) ? 'paid' : invoice.held ? 'partPaid' : 'sent';
}

export const emptyModel = () => ({ classes: [], invoices: [], entries: [], received: 0 });

/**
 * Each step makes one request. The model, a plain account of the rules in hundredths, says
 * beforehand whether it must succeed, and `record` records its effect. `held` is what an invoice has
 * been paid, or once void, its credit. A step with nothing to act on gives nothing.
 */
export function stepsFor(model, studioIds, dice) {
  const { classes, invoices, entries } = model;
  // Mostly the suitable ones, so that both outcomes are common.
  const pick = (items, suits = () => true) => {
    const pool = items.some(suits) && dice(5) > 0 ? items.filter(suits) : items;
    return pool[dice(pool.length || 1)];
  };
  const isHeld = ({ id }) =>
    invoices.some(
      ({ stage, lines }) => stage !== 'void' && lines.some((line) => line.sessionId === id),
    );
  const isFree = (session) => !session.isDeleted && !isHeld(session);
  const onInvoice = (suits, step) => () => {
    const invoice = pick(invoices, suits);
    return invoice && step(invoice, `/invoices/${invoice.id}`);
  };
  const enter = (invoice, id, amount, from = null) => {
    invoice.held += amount;
    if (from) from.held -= amount;
    else model.received += amount;
    entries.push({ id, invoice, amount, from });
  };
  const creditsOf = ({ studioId }) =>
    invoices.filter((each) => each.stage === 'void' && each.held && each.studioId === studioId);

  return {
    teach() {
      const [studioId, rate, day] = [pick(studioIds), dice(6000), `2026-12-${10 + dice(19)}`];
      const times = { start: `${day}T09:00Z`, end: `${day}T10:00Z` };
      return {
        request: [
          'POST',
          '/sessions',
          {
            type: 'studio',
            title: 'Flow',
            status: 'taught',
            studioId,
            rate: toAmount(rate),
            ...times,
          },
        ],
        succeeds: true,
        record: ({ items }) => classes.push({ id: items[0].id, studioId, rate }),
      };
    },
    edit() {
      const session = pick(classes, isHeld);
      if (!session) return undefined;
      const [path, isDeleted] = [`/sessions/${session.id}`, dice(6) === 0];
      const change = { studioId: dice(3) ? session.studioId : pick(studioIds), rate: dice(6000) };
      return {
        request: isDeleted
          ? ['DELETE', path]
          : ['PATCH', path, { ...change, rate: toAmount(change.rate) }],
        succeeds: !session.isDeleted,
        record: () => Object.assign(session, change, { isDeleted }),
      };
    },
    draft() {
      const first = pick(classes, isFree);
      if (!first) return undefined;
      const { studioId } = first;
      const chosen = classes.filter(
        (each) => each === first || (isFree(each) && each.studioId === studioId && dice(2)),
      );
      const lines = chosen.map(({ id, rate }) => ({ sessionId: id, amount: rate }));
      return {
        request: ['POST', '/invoices', { studioId, sessionIds: chosen.map(({ id }) => id) }],
        succeeds: isFree(first),
        record: ({ id }) => invoices.push({ id, studioId, lines, stage: 'draft', held: 0 }),
      };
    },
    amend: onInvoice(isOpen, (invoice, path) => {
      const lines = [
        ...invoice.lines.filter(() => dice(4)),
        { sessionId: null, amount: dice(4000) - 2000 },
      ];
      const inputs = lines.map((line) => ({
        ...line,
        description: 'Line',
        amount: toAmount(line.amount),
      }));
      return {
        request: ['PATCH', path, { lines: inputs }],
        succeeds:
          (invoice.stage === 'draft' || isOpen(invoice)) && totalOf({ lines }) >= invoice.held,
        record: () => (invoice.lines = lines),
      };
    }),
    send: onInvoice(
      ({ stage }) => stage === 'draft',
      (invoice, path) => ({
        request: ['POST', `${path}/send`, { via: 'share' }],
        succeeds: invoice.stage !== 'void',
        record: () => (invoice.stage = 'issued'),
      }),
    ),
    pay: onInvoice(isOpen, (invoice) => {
      const balance = totalOf(invoice) - invoice.held;
      const amount = Math.max(1, pick([balance, balance + 1, dice(1500), dice(1500)]));
      return {
        request: ['POST', '/payments', { invoiceId: invoice.id, amount: toAmount(amount) }],
        succeeds: isOpen(invoice) && amount <= balance,
        record: ({ id }) => enter(invoice, id, amount),
      };
    }),
    reverse() {
      const entry = pick(entries, ({ isReversed }) => !isReversed);
      return (
        entry && {
          request: ['POST', `/payments/${entry.id}/reverse`],
          succeeds: !entry.isReversed && entry.invoice.held >= entry.amount,
          record() {
            entry.isReversed = true;
            entry.invoice.held -= entry.amount;
            if (entry.from) entry.from.held += entry.amount;
            else model.received -= entry.amount;
          },
        }
      );
    },
    void: onInvoice(
      (invoice) => statusOf(invoice) === 'partPaid',
      (invoice, path) => ({
        request: ['POST', `${path}/void`],
        succeeds: invoice.stage === 'draft' || isOpen(invoice),
        record: () => (invoice.stage = 'void'),
      }),
    ),
    applyCredit: onInvoice(
      (invoice) => isOpen(invoice) && creditsOf(invoice).length > 0,
      (invoice, path) => ({
        request: ['POST', `${path}/apply-credit`],
        succeeds: isOpen(invoice) && creditsOf(invoice).length > 0,
        record({ payments }) {
          for (const from of creditsOf(invoice)) {
            const amount = Math.min(from.held, totalOf(invoice) - invoice.held);
            const payment = payments.findLast(({ fromInvoiceId }) => fromInvoiceId === from.id);
            if (amount) enter(invoice, payment.id, amount, from);
          }
        },
      }),
    ),
    refund: onInvoice(
      ({ stage, held }) => stage === 'void' && held > 0,
      (invoice, path) => {
        const amount = 1 + dice(600);
        return {
          request: ['POST', `${path}/refund-credit`, { amount: toAmount(amount) }],
          succeeds: invoice.stage === 'void' && amount <= invoice.held,
          record: ({ payments }) => enter(invoice, payments.at(-1).id, -amount),
        };
      },
    ),
  };
}
