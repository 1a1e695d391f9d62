// Every hook loads this module, so it has no dependencies at run time.
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/**
 * A client sends one `DaemonCall` line. The daemon closes the connection, or first sends one line
 * for the agent, to which the client replies with ACCEPTED_LINE once the agent has received it.
 */
export type DaemonCall =
  { type: 'hook'; agent: string; input: string; environment: NodeJS.ProcessEnv } | { type: 'stop' };

export const ACCEPTED_LINE = 'accepted';

/** Returns a function that resolves with the next line of `input`, or undefined once it has ended. */
export function createLineReader(input: Readable): () => Promise<string | undefined> {
  const reader = createInterface({ input });
  input.once('close', () => reader.close());
  const lines: AsyncIterator<string, undefined> = reader[Symbol.asyncIterator]();
  // A connection reset is the end of the input too.
  return () =>
    lines.next().then(
      ({ value }) => value,
      () => undefined,
    );
}
