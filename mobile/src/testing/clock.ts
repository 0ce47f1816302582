export const NOW = '2027-01-06T12:00:00.000Z';

/** Gives the phone the stand-in's date. Timers stay real, since the requests are. */
export function setClock(): void {
  jest.useFakeTimers({
    now: new Date(NOW),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
