import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.classbook-installed';

// The SQLite addon is built for one Node.js ABI.
const wanted = () =>
  createHash('sha256')
    .update(readFileSync('package-lock.json'))
    .update(process.versions.modules)
    .digest('hex');

export const isInstalled = () => existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted();

export const markInstalled = () => writeFileSync(STAMP, wanted());
