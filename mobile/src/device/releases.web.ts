import { LINK_ROOT } from './addresses';

/** Leaves the first seconds to the first screen. */
const INSTALL_AFTER_MS = 2000;
const CHECK_EVERY_MS = 3_600_000;
let isKept = false;

/** A reload now would lose nothing that she has typed or been asked. */
const isAtRest = (): boolean => !document.querySelector('input, textarea, [aria-modal="true"]');

/** Reloads into a new release as she leaves or returns, or before she has touched anything. */
function followReleases({ serviceWorker }: Navigator): void {
  let release = serviceWorker.controller;
  let isOutdated = false;
  function moveOn(): void {
    if (isOutdated && isAtRest()) location.reload();
  }
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = release !== null;
    release = serviceWorker.controller;
    if (document.hidden || navigator.userActivation?.hasBeenActive === false) moveOn();
  });
  document.addEventListener('visibilitychange', moveOn);
}

/** Also looks for a new release. With no connection it does nothing, until the next time. */
async function install(): Promise<void> {
  // Home's address has no closing slash, so the scope must have none.
  const scope = `/${LINK_ROOT}`;
  await navigator.serviceWorker
    .register(`${scope}/sw.js`, { scope })
    .then((registration) => registration.update())
    .catch(() => undefined);
}

/** Installs the service worker that starts the app offline, and takes up new releases. */
export function keepAppOnDevice(): void {
  if (isKept || __DEV__ || !('serviceWorker' in navigator)) return;
  isKept = true;
  // Asks the browser not to clear queued edits when it runs short of space.
  void navigator.storage?.persist?.();
  followReleases(navigator);
  setTimeout(install, INSTALL_AFTER_MS);
  setInterval(install, CHECK_EVERY_MS);
  document.addEventListener('visibilitychange', () => document.hidden || install());
}
