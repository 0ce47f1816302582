import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';

await buildServer();
await buildWeb();
