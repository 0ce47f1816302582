import { findChromium } from './chromium';
import { EXPO_ENV, run } from './run';

if (!findChromium()) {
  console.log('Installing Chromium for the browser tests. To use your own, set CHROMIUM_PATH.');
  run('playwright install --no-shell chromium');
}

console.log('\nTesting the rules and the server.');
run('vitest run');
console.log('\nTesting the app under the iOS and Android presets.');
run('jest', { cwd: 'mobile', env: EXPO_ENV });
console.log('\nTesting the app in Chromium.');
run('playwright test');
