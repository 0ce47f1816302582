import { isIPv6, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { App } from './http/feature';
import { StartupError, type Settings } from './settings';

/** The web build lies beside the built server. */
export const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

export function addressOf(app: App): string {
  const { address, port } = app.server.address() as AddressInfo;
  const isLocal = ['0.0.0.0', '::', '127.0.0.1'].includes(address);
  return `http://${isLocal ? '127.0.0.1' : isIPv6(address) ? `[${address}]` : address}:${port}`;
}

// Within the 30 seconds that most service managers allow.
const GRACE_MS = 25_000;

async function stop(app: App): Promise<void> {
  // A connection that was busy when the signal came would otherwise be kept alive for a minute more.
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
}

/** Listens until a signal comes, then finishes the requests in flight and runs `afterwards`. */
export async function serve(
  app: App,
  { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>,
  afterwards: () => Promise<void>,
): Promise<void> {
  await app.listen({ host: HOST, port: PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on HOST ${HOST}, PORT ${PORT}: ${error.message}`,
    );
  });
  let stopping: Promise<void> | undefined;
  // A signal often comes twice, from the terminal or the service manager and again through npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= stop(app).then(afterwards)));
  }
}

export function runProgram(program: () => Promise<unknown>): void {
  program().catch((error: unknown) => {
    console.error(
      error instanceof StartupError ? `Classbook cannot start.\n${error.message}` : error,
    );
    process.exit(1);
  });
}
