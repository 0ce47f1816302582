import { isAbsolute, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Hundredths } from '@classbook/core/money/amount';
import { StartupError } from '../settings';

export interface CheckoutRequest {
  /** The same key always gives the same checkout. */
  idempotencyKey: string;
  amount: Hundredths;
  currency: string;
  description: string;
  clientEmail: string;
  payee: { instructorId: string; paymentAccountId: string | null };
  /** Where the checkout sends the client afterwards, paid or not. */
  returnUrl: string;
}

export interface Checkout {
  ref: string;
  url: string;
}

/** declined: this checkout has definitely taken no money and will take none. */
export type CheckoutStatus = 'pending' | 'paid' | 'declined' | 'cancelled';

/** A card processor with a hosted checkout. Every call may be repeated; see card-payments.md. */
export interface Processor {
  createCheckout: (request: CheckoutRequest) => Promise<Checkout>;
  readStatus: (ref: string) => Promise<CheckoutStatus>;
  cancelCheckout: (ref: string) => Promise<void>;
  refund: (request: { ref: string; amount: Hundredths; idempotencyKey: string }) => Promise<void>;
  /** The checkout that a webhook concerns, or null for other news. Throws unless it is genuine. */
  verifyWebhook: (webhook: {
    body: Buffer;
    headers: Record<string, string | string[] | undefined>;
  }) => Promise<string | null>;
}

const METHODS: (keyof Processor)[] = [
  'createCheckout',
  'readStatus',
  'cancelCheckout',
  'refund',
  'verifyWebhook',
];

/** The default export of a file, or of an installed package. */
export async function loadProcessor(name: string): Promise<Processor> {
  const isFile = isAbsolute(name) || /^\.|\.[cm]?js$/.test(name);
  const specifier = isFile ? pathToFileURL(resolve(name)).href : name;
  const { default: processor } = (await import(specifier).catch((error: Error) => {
    throw new StartupError(`PAYMENT_PROCESSOR cannot be loaded: ${error.message}`);
  })) as { default?: Partial<Processor> };
  const absent = METHODS.filter((method) => typeof processor?.[method] !== 'function');
  if (absent.length > 0) {
    throw new StartupError(`PAYMENT_PROCESSOR’s default export lacks ${absent.join(', ')}.`);
  }
  return processor as Processor;
}
