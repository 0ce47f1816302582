import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { EXPO_ENV } from './run';

// A phone cannot reach the bridges and tunnels of containers, virtual machines and VPNs.
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|u?tun|tailscale|wg)/i;

function networkAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const host = process.env.HOST || networkAddress();
if (!host) {
  console.error('This machine has no network address. Join the phone’s network, or set HOST.');
  process.exit(1);
}
const advertised = host === '0.0.0.0' ? (networkAddress() ?? host) : host;
const url = process.env.PUBLIC_URL || `http://${advertised}:${process.env.PORT || 3000}`;

console.log(`The phone must be able to reach ${url}. Scan Expo’s QR code to open the app.`);
const server = spawn(process.execPath, ['dist/server/classbook.js'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { ...process.env, HOST: host, PUBLIC_URL: url },
});
const expoCli = createRequire(resolve('mobile/package.json')).resolve('expo/bin/cli');
const expo = spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
  cwd: 'mobile',
  stdio: 'inherit',
  env: {
    ...EXPO_ENV,
    REACT_NATIVE_PACKAGER_HOSTNAME: advertised,
    ...process.env,
    EXPO_PUBLIC_API_URL: url,
  },
});

function stopBoth(): void {
  for (const child of [server, expo]) if (!child.killed) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stopBoth);
for (const child of [server, expo]) {
  child.once('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
