import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { EXPO_ENV, run } from './run';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.stamp';

function filesIn(folder: string): string[] {
  return readdirSync(folder)
    .filter((name) => name !== 'node_modules' && !name.startsWith('.'))
    .map((name) => join(folder, name))
    .flatMap((path) => (statSync(path).isDirectory() ? filesIn(path) : [path]));
}

function digestOfSources(): string {
  const sources = [
    'package-lock.json',
    'scripts/buildWeb.ts',
    ...filesIn('core'),
    ...filesIn('mobile'),
  ];
  const hash = createHash('sha256');
  for (const path of sources.filter((source) => !/\.test\.|testing/.test(source))) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Adds the icons that the manifest names, and the service worker that starts the app offline. */
async function makeInstallable(): Promise<void> {
  const [{ default: sharp }, { generateSW }] = await Promise.all([
    import('sharp'),
    import('workbox-build'),
  ]);
  for (const size of [192, 512]) {
    await sharp('mobile/assets/splash.png').resize(size).toFile(`${OUTPUT}/icon-${size}.png`);
  }
  // Only the app's own files: the API's replies are the data layer's to keep.
  const { warnings } = await generateSW({
    swDest: `${OUTPUT}/sw.js`,
    globDirectory: OUTPUT,
    globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
    maximumFileSizeToCacheInBytes: 20 * 2 ** 20,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Exports the app for browsers, unless the last export was of the same sources. */
export async function buildWeb(): Promise<void> {
  const digest = digestOfSources();
  const isCurrent =
    existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest;
  if (isCurrent) return;

  console.log('Building the app. This takes a minute or so.');
  writeFileSync(STAMP, '');
  run(`expo export --platform web --output-dir ../${OUTPUT}`, { cwd: 'mobile', env: EXPO_ENV });
  for (const path of filesIn(OUTPUT).filter((file) => /\.(js|ttf)$/.test(file))) {
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
  await makeInstallable();
  writeFileSync(STAMP, digest);
}
