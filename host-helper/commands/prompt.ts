import { createLineReader } from '../daemon/daemonProtocol';

/** Resolves with true only for an explicit yes. */
export type AskConfirmation = (question: string) => Promise<boolean>;

export async function runWithPrompt(
  operation: (askConfirmation: AskConfirmation) => Promise<void>,
): Promise<void> {
  const readLine = createLineReader(process.stdin);
  try {
    await operation(async (question) => {
      process.stdout.write(`${question} [y/N] `);
      return /^y(es)?$/i.test((await readLine())?.trim() ?? '');
    });
  } finally {
    process.stdin.destroy();
  }
}
