import { z } from 'zod';

// Hermes lets no code be compiled at run time.
z.config({ jitless: true });
