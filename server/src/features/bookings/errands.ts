import type { SyncRequest } from '@classbook/core/edits/sync';
import type { FastifyRequest } from 'fastify';
import { withLock } from '../../database/scope';
import type { App } from '../../http/feature';
import { scopeOf, type Parts } from '../../parts';
import { findDueCharges } from './chargeStore';
import { advanceCharge } from './charging';
import { findNextLetter, sendLetter } from './letters';
import { followSession } from './outcomes';
import { reportFailure } from './retries';
import { findMovedBookings } from './store';

const EVERY_MS = 5000;

interface Errands {
  isStopped: boolean;
  settleCharges: () => Promise<void>;
  sendMail: () => Promise<void>;
}

/** Runs a job one at a time. Calls that come while it runs share one further run. */
function inTurn(job: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let isWaiting = false;
  return () => {
    if (isWaiting) return last;
    isWaiting = true;
    last = last
      .then(() => {
        isWaiting = false;
        return job();
      })
      .catch((error: unknown) => reportFailure('Work on bookings', error));
    return last;
  };
}

function createErrands(parts: Parts): Errands {
  const errands: Errands = {
    isStopped: false,
    settleCharges: inTurn(async () => {
      for (const charge of await findDueCharges(parts.db, parts.now())) {
        if (!errands.isStopped) await advanceCharge(parts, charge, 'ifDue');
      }
    }),
    sendMail: inTurn(async () => {
      for (const { instructorId, id } of await findMovedBookings(parts.db)) {
        await withLock(scopeOf(parts, instructorId), (scope) => followSession(parts, scope, id));
      }
      while (parts.mailer && !errands.isStopped) {
        const letter = await findNextLetter(parts);
        if (!letter) return;
        await sendLetter(parts, letter);
      }
    }),
  };
  return errands;
}

const errandsByServer = new WeakMap<Parts, Errands>();

function errandsOf(parts: Parts): Errands {
  const errands = errandsByServer.get(parts) ?? createErrands(parts);
  errandsByServer.set(parts, errands);
  return errands;
}

/** Does whatever is due. It is all kept in the database, so any process may. */
export async function runErrands(parts: Parts): Promise<void> {
  const { settleCharges, sendMail } = errandsOf(parts);
  // Side by side, so that a stalled processor holds up no mail; then the mail that charges led to.
  await Promise.all([sendMail(), settleCharges().then(sendMail)]);
}

/** The commonest request of all is a POST that only asks what is new. */
function mayHaveWritten({ method, routeOptions, body }: FastifyRequest): boolean {
  return routeOptions.url === '/sync' ? (body as SyncRequest).edits.length > 0 : method !== 'GET';
}

export function runErrandsAfterWrites(app: App, parts: Parts): void {
  app.addHook('onResponse', async (request, { statusCode }) => {
    if (statusCode < 400 && mayHaveWritten(request) && !errandsOf(parts).isStopped)
      void runErrands(parts);
  });
}

export function runErrandsUntilClosed(app: App, parts: Parts): void {
  const timer = setInterval(() => void runErrands(parts), EVERY_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    errandsOf(parts).isStopped = true;
    await runErrands(parts);
  });
}
