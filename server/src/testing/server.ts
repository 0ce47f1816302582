import { deepStrictEqual } from 'node:assert';
import { afterAll, beforeEach } from 'vitest';
import { openDatabase } from '../database/open';
import { addressOf } from '../serve';
import { buildStandIn } from '../stand-in/standIn';
import { at, clientOf, signUpAt } from './client';
import { emptyDatabase } from './database';

/** Each test starts at this London time, a Wednesday. */
export const NOW = '2027-01-06 12:00';

/** A reply with a field that its schema lacks, or the reverse, becomes a 500. */
function holdRepliesToSchemas(app) {
  app.setSerializerCompiler(({ schema }) => (reply) => {
    const json = JSON.stringify(reply);
    if (schema.parse)
      deepStrictEqual(JSON.parse(JSON.stringify(schema.parse(reply))), JSON.parse(json));
    return json;
  });
}

/**
 * Serves the app over HTTP on a real database until the test file ends. Await it at the top of
 * the file. `replace` swaps parts, such as the mailer.
 */
export async function startServer(replace = {}) {
  const { settings, drop } = await emptyDatabase();
  const db = await openDatabase(settings);
  const routes = [];
  const { app, parts } = await buildStandIn(db, {
    replace,
    extend(app) {
      holdRepliesToSchemas(app);
      app.addHook('onRoute', (route) => void routes.push(route));
    },
  });
  await app.listen({ host: '127.0.0.1', port: 0 });
  const url = addressOf(app);
  const visitor = clientOf(url);
  const setClock = (when) => visitor.put('/stand-in/clock', { now: at(when) });

  await setClock(NOW);
  beforeEach(async () => {
    await setClock(NOW);
    await visitor.put('/stand-in/faults', {});
    await visitor.put('/stand-in/limits', { on: false });
  });
  afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
    await db.destroy();
    await drop();
  });

  return {
    url,
    db,
    parts,
    routes,
    visitor,
    setClock,
    signUp: (accountFields = undefined) => signUpAt(url, accountFields),
    mailTo: async (address) =>
      (await visitor.get('/stand-in/mail')).items.filter(({ to }) => to === address),
  };
}
