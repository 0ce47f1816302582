import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A loopback relay to a PostgreSQL URL, whose state can be set to 'up', 'down' or 'silent'. */
export async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let state = 'up';
  const relay = createServer((near) => {
    if (state === 'down') return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (chunk) => state === 'up' && to.write(chunk));
      from.on('close', () => to.destroy()).on('error', () => undefined);
    }
  }).unref();
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    set(next) {
      state = next;
      if (state === 'down') sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** A real mail server on loopback, which turns every caller away while `isDown`. */
export async function startMailServer() {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, done) =>
      done(box.isDown && Object.assign(new Error('Down'), { responseCode: 421 })),
    onRcptTo: ({ address }, _, done) =>
      done(
        address.startsWith('nobody') &&
          Object.assign(new Error(`${address} is unknown`), { responseCode: 550 }),
      ),
    onData: (stream, _, done) =>
      simpleParser(stream).then((mail) => {
        box.delivered.push({ ...mail, to: mail.to.text });
        done();
      }),
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const box = {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    isDown: false,
    delivered: [],
    to: (address) => box.delivered.filter(({ to }) => to === address),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return box;
}
