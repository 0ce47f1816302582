import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts a built server, and resolves once it has printed its address. */
export async function startProgram(name, settings) {
  const child = spawn(process.execPath, [`dist/server/${name}.js`], {
    env: { PORT: '0', ...settings },
  });
  const exit = once(child, 'exit');
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = /http:\/\/[\d.]+:\d+/.exec((output += chunk));
      if (address) resolve(address[0]);
    });
    child.on('close', () => reject(new Error(output)));
  });
  return { url, stop: () => (child.kill('SIGKILL'), exit) };
}
