// Its core alone, since the first screen needs no more. On a phone, this path bundles a second copy.
import { config } from 'zod/v4/core';

// The web build's content policy lets no code be compiled at run time.
config({ jitless: true });
