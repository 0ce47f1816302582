import { smtpMailer } from './adapters/mail';
import { loadProcessor } from './adapters/processor';
import { buildApp } from './app';
import { openDatabase } from './database/open';
import type { Parts } from './parts';
import { addressOf, runProgram, serve, WEB_ROOT } from './serve';
import { readSettings } from './settings';

runProgram(async () => {
  const settings = readSettings(process.env);
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL, PAYMENT_PROCESSOR } = settings;
  const parts: Parts = {
    db: await openDatabase(settings),
    now: () => new Date().toISOString(),
    mailer: SMTP_URL && MAIL_FROM ? await smtpMailer(SMTP_URL, MAIL_FROM) : null,
    processor: PAYMENT_PROCESSOR ? await loadProcessor(PAYMENT_PROCESSOR) : null,
    tellOperator: process.stdout.isTTY ? console.log : null,
    publicUrl: () => PUBLIC_URL ?? addressOf(app),
    limitsApply: () => true,
    trustProxy: settings.TRUST_PROXY,
    phoneApps: settings,
  };
  const app = await buildApp(parts, { webRoot: WEB_ROOT });
  await serve(app, settings, () => parts.db.destroy());
  console.log(`Classbook is ready at ${parts.publicUrl()}/app/`);
  if (!settings.DATABASE_URL) console.log(`Its data is kept in ${settings.DATA_DIR}`);
});
