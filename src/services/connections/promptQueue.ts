import type { Host } from '../../types/host.types';
import { AppError } from '../../utils/appError';
import { createId } from '../../utils/createId';
import type { ConnectionPrompt, PromptQuestion } from './connection.types';

/** Resolves with `undefined` if the user cancels. Aborting `signal` withdraws the prompt. */
export type ShowPrompt = <Answer>(
  host: Host,
  buildQuestion: (submit: (answer: Answer) => void) => PromptQuestion,
  signal: AbortSignal,
) => Promise<Answer | undefined>;

export function createPromptQueue(onChange: () => void) {
  let prompts: readonly ConnectionPrompt[] = [];

  const showPrompt: ShowPrompt = (host, buildQuestion, signal) =>
    new Promise((resolve, reject) => {
      const id = createId();

      function removePrompt(): void {
        signal.removeEventListener('abort', handleAbort);
        prompts = prompts.filter((prompt) => prompt.id !== id);
        onChange();
      }

      function handleAbort(): void {
        removePrompt();
        reject(new AppError('cancelled', 'signal withdrew the prompt'));
      }

      const submit: typeof resolve = (answer) => {
        removePrompt();
        resolve(answer);
      };

      if (signal.aborted) {
        handleAbort();
        return;
      }
      signal.addEventListener('abort', handleAbort);
      const prompt = { ...buildQuestion(submit), id, host, cancel: () => submit(undefined) };
      prompts = [...prompts, prompt];
      onChange();
    });

  return { showPrompt, getPrompts: () => prompts };
}
