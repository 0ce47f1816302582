import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestProcessor } from '../stand-in/testProcessor';
import { loadProcessor } from './processor';

/*
 * What the server relies on from a card processor. It runs against the stand-in's, or against the
 * module that TEST_PAYMENT_PROCESSOR names: see docs/card-payments.md.
 */
const TEST_PAYMENT_PROCESSOR = process.env.TEST_PAYMENT_PROCESSOR;
const processor = TEST_PAYMENT_PROCESSOR
  ? await loadProcessor(TEST_PAYMENT_PROCESSOR)
  : Object.assign(
      createTestProcessor(() => 'https://checkout.example'),
      { result: 'pending' },
    );

const newRequest = () => ({
  idempotencyKey: randomUUID(),
  amount: 2505,
  currency: 'GBP',
  description: 'Workshop with Łucja <Żółć>',
  clientEmail: 'client@example.com',
  payee: { instructorId: randomUUID(), paymentAccountId: null },
  returnUrl: 'https://classbook.example/app/booking/id/secret',
});

async function checkoutThatIs(result) {
  const { ref } = await processor.createCheckout(newRequest());
  return { ref, webhook: await processor.payInTest(ref, result) };
}

describe('a card processor', { timeout: 60_000 }, () => {
  it('opens a hosted checkout, which takes no money by itself', async () => {
    const { ref, url } = await processor.createCheckout(newRequest());
    expect(url).toMatch(/^https:\/\//);
    expect(await processor.readStatus(ref)).toBe('pending');
  });

  it('gives the same checkout for the same key, and another for another', async () => {
    const request = newRequest();
    const first = await processor.createCheckout(request);
    expect(await processor.createCheckout(request)).toEqual(first);
    expect((await processor.createCheckout(newRequest())).ref).not.toBe(first.ref);
  });

  it('cancels an open checkout, however often it is asked', async () => {
    const { ref } = await processor.createCheckout(newRequest());
    await processor.cancelCheckout(ref);
    await processor.cancelCheckout(ref);
    expect(await processor.readStatus(ref)).toBe('cancelled');
  });

  it('reports a payment, which cancelling does not undo', async () => {
    const { ref } = await checkoutThatIs('confirmed');
    await processor.cancelCheckout(ref);
    expect(await processor.readStatus(ref)).toBe('paid');
  });

  it('reports a decline', async () => {
    const { ref } = await checkoutThatIs('declined');
    expect(await processor.readStatus(ref)).toBe('declined');
  });

  it('accepts a repeat of a full refund, and refuses to refund what was never paid', async () => {
    const refundOf = ({ ref }) =>
      processor.refund({ ref, amount: 2505, idempotencyKey: `refund-${ref}` });
    const paid = await checkoutThatIs('confirmed');
    await refundOf(paid);
    await refundOf(paid);
    await expect(refundOf(await processor.createCheckout(newRequest()))).rejects.toThrow();
  });

  it('names the checkout of a genuine webhook, and rejects one that is not signed', async () => {
    const { ref, webhook } = await checkoutThatIs('confirmed');
    expect(await processor.verifyWebhook(webhook)).toBe(ref);
    await expect(processor.verifyWebhook({ ...webhook, headers: {} })).rejects.toThrow();
  });
});

it('will not start on a module that is missing or is not a processor', async () => {
  await expect(loadProcessor('./no-such-module.mjs')).rejects.toThrow('cannot be loaded');
  await expect(loadProcessor('node:os')).rejects.toThrow('lacks createCheckout');
});
