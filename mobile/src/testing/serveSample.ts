// A program of its own: the stand-in with a sample instructor, its clock stopped at NOW.
import { callerOf } from '../../../server/src/stand-in/sample/caller';
import { fillWithSample } from '../../../server/src/stand-in/sample/fill';
import { serveStandIn } from '../../../server/src/stand-in/serveStandIn';
import { NOW } from './clock';

process.on('disconnect', () => process.exit());

void serveStandIn(async (app) => {
  await fillWithSample(app, { seed: 1, weeks: 26, now: NOW });
  await callerOf(app)('PUT', '/stand-in/clock', { now: NOW });
}).then((url) => process.send?.(url));
