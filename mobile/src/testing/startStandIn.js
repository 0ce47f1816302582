/* global __dirname */
const { spawn } = require('node:child_process');
const path = require('node:path');

const PROGRAM = path.join(__dirname, '../../../dist/server/standIn.js');

/** Starts the built stand-in on a free port, and makes it the app's server. */
module.exports = async function startStandIn() {
  const child = spawn(process.execPath, [PROGRAM], { env: { PORT: '0' } });
  globalThis.standIn = child;
  process.once('exit', () => child.kill('SIGKILL'));
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));
  process.env.EXPO_PUBLIC_API_URL = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = /http:\/\/[\d.]+:\d+/.exec((output += chunk));
      if (address) resolve(address[0]);
    });
    child.on('close', () =>
      reject(new Error(`The stand-in did not start. Has "npm run build" been run?\n${output}`)),
    );
  });
};
