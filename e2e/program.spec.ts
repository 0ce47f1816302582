import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { clientOf, signUpAt } from '../server/src/testing/client';
import { emptyDatabase } from '../server/src/testing/database';
import { pathOf, startProgram } from '../server/src/testing/program';

test('the server names a port in use and a missing setting', async () => {
  const { settings, drop } = await emptyDatabase();
  const first = await startProgram('classbook', settings);
  const PORT = new URL(first.url).port;
  try {
    await expect(startProgram('classbook', { ...settings, PORT })).rejects.toThrow(
      `Port ${PORT} is in use`,
    );
    await expect(
      startProgram('classbook', { ...settings, SMTP_URL: 'smtp://127.0.0.1' }),
    ).rejects.toThrow('MAIL_FROM is needed');
    expect((await fetch(`${first.url}/stand-in/mail`)).status).toBe(404);
  } finally {
    await first.stop();
    await drop();
  }
});

test('the command backs up a running server, and restores it elsewhere', async () => {
  const classbook = (env, ...args) =>
    spawnSync(process.execPath, [pathOf('classbook'), ...args], { env, encoding: 'utf8' });
  expect(classbook({}, '--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('backup FILE'),
  });
  expect(classbook({}, 'backup')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('is not a command'),
  });

  const [here, there] = [await emptyDatabase(), await emptyDatabase()];
  const file = join(here.settings.DATA_DIR, 'nightly');
  const first = await startProgram('classbook', here.settings);
  const ann = await signUpAt(first.url, { displayName: 'Ann' });
  const backup = classbook(here.settings, 'backup', file);
  await first.stop();
  expect(backup).toMatchObject({ status: 0, stderr: '' });
  expect(classbook(there.settings, 'restore', 'package.json')).toMatchObject({
    status: 1,
    stderr: 'That is not a Classbook database.\n',
  });
  expect(classbook(there.settings, 'restore', file)).toMatchObject({ status: 0, stderr: '' });

  const second = await startProgram('classbook', there.settings);
  const account = await clientOf(second.url, ann.token).get('/account').finally(second.stop);
  expect(account.displayName).toBe('Ann');
  await Promise.all([here.drop(), there.drop()]);
});
