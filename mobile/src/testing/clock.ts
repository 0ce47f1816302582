import axios from 'axios';

/** Sets the date on both the phone and the stand-in. Timers stay real, since the requests are. */
export async function setClock(now: string): Promise<void> {
  jest.useFakeTimers({
    now: new Date(now),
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
  await axios.put(`${process.env.EXPO_PUBLIC_API_URL}/stand-in/clock`, { now });
}
