import { z } from 'zod';

// Neither Hermes nor the web build's content policy lets code be compiled at run time.
z.config({ jitless: true });

export { z };
