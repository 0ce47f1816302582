import { config } from 'zod/v4/core';

// Neither Hermes nor the web build's content policy lets code be compiled at run time.
config({ jitless: true });
