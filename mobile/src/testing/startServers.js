/* global __dirname */
const { fork } = require('node:child_process');
const path = require('node:path');

function start(platform) {
  const server = fork(path.join(__dirname, 'serveSample.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { PORT: '0' },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  let log = '';
  server.stderr.on('data', (chunk) => (log += chunk)).unref();
  return new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error(`The stand-in did not start.\n${log}`)));
    server.once('message', (url) => {
      process.env[`STAND_IN_${platform}`] = url;
      // It ends when Jest does, and must not hold Jest open.
      server.unref();
      server.channel.unref();
      resolve();
    });
  });
}

/** A server for each platform, so that neither meets the other's edits. */
module.exports = () => Promise.all(['ios', 'android'].map(start));
