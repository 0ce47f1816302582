import { LINK_ROOT } from './addresses';

/** Leaves the first seconds to the first screen. */
const INSTALL_AFTER_MS = 2000;
const CHECK_EVERY_MS = 3_600_000;
let isKept = false;

/** A reload now would lose nothing that she has typed or been asked. */
const isAtRest = (): boolean => !document.querySelector('input, textarea, [aria-modal="true"]');

async function install(): Promise<void> {
  const { serviceWorker } = navigator;
  // Home's address has no closing slash, so the scope must have none.
  const registration = await serviceWorker.register(`/${LINK_ROOT}/sw.js`, {
    scope: `/${LINK_ROOT}`,
  });
  let release = serviceWorker.controller;
  let isOutdated = false;

  /** Changes release as she leaves or returns, or before she has touched anything. */
  function moveOn(isGoodMoment: boolean): void {
    if (!isGoodMoment || !isAtRest()) return;
    if (isOutdated) location.reload();
    else registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }
  const isUnattended = (): boolean => document.hidden || !navigator.userActivation?.hasBeenActive;
  const check = (): void => void registration.update().catch(() => undefined);
  let isReturning = false;

  registration.addEventListener('updatefound', () =>
    registration.installing?.addEventListener('statechange', () => moveOn(isUnattended())),
  );
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = release !== null;
    release = serviceWorker.controller;
    moveOn(isReturning || isUnattended());
  });
  document.addEventListener('visibilitychange', () => {
    isReturning = true;
    addEventListener('pointerdown', () => (isReturning = false), { once: true });
    moveOn(true);
    if (!document.hidden) check();
  });
  setInterval(check, CHECK_EVERY_MS);
  moveOn(isUnattended());
}

/** Installs the service worker that starts the app offline, and takes up new releases. */
export function keepAppOnDevice(): void {
  if (isKept || __DEV__ || !('serviceWorker' in navigator)) return;
  isKept = true;
  // Asks the browser not to clear queued edits when it runs short of space.
  void navigator.storage?.persist?.();
  setTimeout(() => install().catch(() => (isKept = false)), INSTALL_AFTER_MS);
}
