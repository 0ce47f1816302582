import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import type { Readable } from 'node:stream';
import type { Grant } from '@classbook/core/account/credentials';
import { chromium, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import { SIGN_IN, ZONE } from '../server/src/stand-in/sample/cast';
import { findChromium } from './chromium';

const FOLDER = 'docs/images';
const PHONE = { width: 390, height: 844 };
const GAP = 16;
const CORNERS = Buffer.from(
  `<svg><rect width="${PHONE.width}" height="${PHONE.height}" rx="20"/></svg>`,
);

type Scheme = 'light' | 'dark';

/** Each leads on from the screen before. */
const SCENES: ((page: Page) => Promise<void>)[] = [
  (page) => page.getByRole('button', { name: /^Ready to invoice/ }).waitFor(),
  (page) => page.getByRole('tab', { name: 'Schedule' }).click(),
  (page) => page.getByRole('radio', { name: 'Week' }).click(),
  async (page) => {
    await page.getByRole('tab', { name: 'Invoices' }).click();
    await page
      .getByRole('button', { name: /Part paid/ })
      .first()
      .click();
  },
  async (page) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Earnings' }).click();
  },
];

async function addressFrom(output: Readable): Promise<string> {
  for await (const chunk of output.iterator({ destroyOnReturn: false })) {
    const address = /http:\/\/[\d.]+:\d+/.exec(String(chunk));
    if (address) return address[0];
  }
  throw new Error('The demo did not start. Run npm run build first.');
}

async function signIn(url: string): Promise<Grant> {
  const response = await fetch(`${url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(SIGN_IN),
  });
  return (await response.json()) as Grant;
}

async function photograph(browser: Browser, url: string, colorScheme: Scheme): Promise<Buffer[]> {
  const grant = { name: 'classbook.grant', value: JSON.stringify(await signIn(url)) };
  const page = await browser.newPage({
    viewport: PHONE,
    colorScheme,
    reducedMotion: 'reduce',
    locale: 'en-GB',
    timezoneId: ZONE,
    storageState: { cookies: [], origins: [{ origin: url, localStorage: [grant] }] },
  });
  await page.goto(`${url}/app/`);
  const shots = [];
  for (const reach of SCENES) {
    await reach(page);
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    // Parts of a screen are drawn just after the rest.
    await page.waitForTimeout(1000);
    const shot = sharp(await page.screenshot()).composite([{ input: CORNERS, blend: 'dest-in' }]);
    shots.push(await shot.toBuffer());
  }
  return shots;
}

/** Photographs the demo into one strip for each theme. */
async function main(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const demo = spawn(process.execPath, ['dist/server/demo.js'], { env: { PORT: '0' } });
  try {
    const url = await addressFrom(demo.stdout);
    for (const scheme of ['light', 'dark'] as const) {
      const shots = await photograph(browser, url, scheme);
      const path = `${FOLDER}/screens-${scheme}.png`;
      await sharp(shots, { join: { across: shots.length, shim: GAP, background: '#0000' } })
        .png({ palette: true, effort: 10 })
        .toFile(path);
      console.log(path);
    }
  } finally {
    demo.kill();
    await browser.close();
  }
}

await main();
