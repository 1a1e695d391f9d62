// Agents wait for a hook after every tool call. This entry point is `handle-hook` alone, which
// starts about twice as fast as the whole bundle.
import { handleHook } from './commands/handleHook';
import { logError } from './errors';

handleHook(process.argv[2] ?? '').catch(logError);
