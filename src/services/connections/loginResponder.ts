import { compact, noop } from 'es-toolkit';
import type { KeyboardInteractiveChallenge } from '../../protocols/ssh/ssh.types';
import { AppError } from '../../utils/appError';
import type { HostDraft, PasswordAnswer, PromptQuestion } from './connection.types';
import type { ShowPrompt } from './promptQueue';
import type { SavedPasswordDependencies } from './savedPassword';
import { readSavedPassword } from './savedPassword';

/** A server that answers sooner was only showing a notice that happens to contain a link. */
const BANNER_PROMPT_DELAY_MS = 1_500;
/** How PAM asks for the account's password on Linux, macOS and FreeBSD. */
const PASSWORD_PROMPT_PATTERN = /^password( for \S+)?:\s*$/i;

interface LoginContext extends SavedPasswordDependencies {
  draft: HostDraft;
  showPrompt: ShowPrompt;
  signal: AbortSignal;
  canSavePassword: boolean;
  /** Ends a login that is waiting for the server and not for one of the callbacks. */
  abortLogin: () => void;
}

function isPasswordChallenge({ instructions, prompts }: KeyboardInteractiveChallenge): boolean {
  return (
    instructions === '' &&
    prompts.length === 1 &&
    prompts.every(({ text, isEchoed }) => !isEchoed && PASSWORD_PROMPT_PATTERN.test(text))
  );
}

/** Answers the server's questions during one login, from saved secrets or by asking the user. */
export function createLoginResponder(context: LoginContext) {
  const { draft, showPrompt, signal, canSavePassword, abortLogin } = context;
  const pendingInstructions: string[] = [];
  let hasSentPassword = false;
  let typedPassword: PasswordAnswer | undefined;
  let wasInteractive = false;
  let withdrawBanner: (() => void) | undefined;

  async function askUser<Answer>(
    buildQuestion: (submit: (answer: Answer) => void) => PromptQuestion,
  ): Promise<Answer> {
    const answer = await showPrompt(draft.host, buildQuestion, signal);
    if (answer === undefined) {
      throw new AppError('cancelled', 'the user cancelled the login');
    }
    return answer;
  }

  async function readKnownPassword(): Promise<string | undefined> {
    return draft.password || readSavedPassword(context, draft.host);
  }

  async function getPassword(): Promise<string> {
    withdrawBanner?.();
    const wasRefused = hasSentPassword;
    hasSentPassword = true;
    const knownPassword = wasRefused ? undefined : await readKnownPassword();
    if (knownPassword) {
      return knownPassword;
    }
    typedPassword = await askUser<PasswordAnswer>((submit) => ({
      kind: 'password',
      wasRefused,
      canSave: canSavePassword,
      submit: (answer) => submit({ ...answer, shouldSave: answer.shouldSave && canSavePassword }),
    }));
    return typedPassword.password;
  }

  async function answerChallenge(round: KeyboardInteractiveChallenge): Promise<string[]> {
    withdrawBanner?.();
    pendingInstructions.push(round.instructions.trim());
    if (round.prompts.length === 0) {
      return [];
    }
    const challenge = { ...round, instructions: compact(pendingInstructions.splice(0)).join('\n') };
    if (isPasswordChallenge(challenge)) {
      return [await getPassword()];
    }
    wasInteractive = true;
    return askUser<string[]>((submit) => ({ kind: 'challenge', challenge, submit }));
  }

  function onBanner(text: string, url?: string): void {
    if (url === undefined) {
      return;
    }
    withdrawBanner?.();
    const controller = new AbortController();
    const timer = setTimeout(() => {
      wasInteractive = true;
      // The prompt resolves if the user cancels, and rejects when it is withdrawn.
      showPrompt(draft.host, () => ({ kind: 'banner', text, url }), controller.signal).then(
        abortLogin,
        noop,
      );
    }, BANNER_PROMPT_DELAY_MS);
    withdrawBanner = () => {
      clearTimeout(timer);
      controller.abort();
    };
  }

  signal.addEventListener('abort', () => withdrawBanner?.());

  return {
    callbacks: { getPassword, answerChallenge, onBanner },
    getOutcome: () => ({ typedPassword, wasInteractive }),
  };
}
