import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@classbook/core/refusal';

const SLICE_MS = 8;
const MAX_CPU_MS = 3000;

/** Await it between pieces of work. */
export type Pace = () => Promise<void>;

/** Lets other requests in every few milliseconds, and gives up on a file that takes too long. */
export function newPace(): Pace {
  let sliceStart = performance.now();
  let cpuAtStart = process.cpuUsage();
  let spentMs = 0;
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    // Processor time, so that a busy machine does not turn an ordinary file away.
    const { user, system } = process.cpuUsage(cpuAtStart);
    spentMs += Math.min((user + system) / 1000, performance.now() - sliceStart);
    if (spentMs > MAX_CPU_MS) {
      throw new Refusal(
        'tooLarge',
        'too_complex',
        'This calendar takes too long to read. Choose fewer dates, or export only your teaching calendar.',
      );
    }
    await setImmediate();
    sliceStart = performance.now();
    cpuAtStart = process.cpuUsage();
  };
}
