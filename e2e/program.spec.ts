import { expect, test } from '@playwright/test';
import { emptyDatabase } from '../server/src/testing/database';
import { startProgram } from './program';

test('the server names a port in use and a missing setting', async () => {
  const { settings, drop } = await emptyDatabase();
  const first = await startProgram('main', settings);
  const PORT = new URL(first.url).port;
  try {
    await expect(startProgram('main', { ...settings, PORT })).rejects.toThrow(
      `Port ${PORT} is in use`,
    );
    await expect(
      startProgram('main', { ...settings, SMTP_URL: 'smtp://127.0.0.1' }),
    ).rejects.toThrow('MAIL_FROM is needed');
    expect((await fetch(`${first.url}/stand-in/mail`)).status).toBe(404);
  } finally {
    await first.stop();
    await drop();
  }
});
