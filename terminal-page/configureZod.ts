import { config } from 'zod';

// The page's content security policy forbids the `new Function` that zod compiles schemas with.
config({ jitless: true });
