import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** CLASSBOOK_PROGRAM names an installed `classbook` to test in place of the checkout's. */
export const pathOf = (name) =>
  (name === 'classbook' && process.env.CLASSBOOK_PROGRAM) || `dist/server/${name}.js`;

/** Starts a built server, and resolves once it has printed its address. */
export async function startProgram(name, settings) {
  const child = spawn(process.execPath, [pathOf(name)], {
    env: { PORT: '0', ...settings },
  });
  const exit = once(child, 'close');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = /http:\/\/[\d.]+:\d+/.exec((output += chunk));
      if (address) resolve(address[0]);
    });
    child.on('close', () => reject(new Error(output)));
  });
  return { url, child, exit, output: () => output, stop: () => (child.kill('SIGKILL'), exit) };
}
