import { AppError } from '../../../utils/appError';
import type { AuthContext } from './authMethods';
import { tryKeyboardInteractive, tryNoneMethod, tryPassword, tryPublicKey } from './authMethods';

/** Refused passwords and challenges, counted together. */
const MAX_REFUSAL_COUNT = 3;
/** Bounds a server that reports partial success indefinitely. */
const MAX_ATTEMPT_COUNT = 16;

/** In order of preference. `none` needs no offer, and is tried when no other method applies. */
const AUTH_METHODS = [
  { name: 'publickey', isInteractive: false, tryMethod: tryPublicKey },
  { name: 'keyboard-interactive', isInteractive: true, tryMethod: tryKeyboardInteractive },
  { name: 'password', isInteractive: true, tryMethod: tryPassword },
  { name: 'none', isInteractive: false, tryMethod: tryNoneMethod },
];

/** Tries the methods that the server offers until it accepts the user (RFC 4252, section 5). */
export async function authenticateUser(context: AuthContext): Promise<void> {
  const triedNames: string[] = [];
  const exhaustedNames = new Set<string>();
  // Assuming that keys are accepted saves the round trip that would ask.
  let offeredNames = ['publickey'];
  let refusalCount = 0;

  while (refusalCount < MAX_REFUSAL_COUNT && triedNames.length < MAX_ATTEMPT_COUNT) {
    const candidateNames = [...offeredNames, 'none'].filter((name) => !exhaustedNames.has(name));
    const method = AUTH_METHODS.find(({ name }) => candidateNames.includes(name));
    if (!method) {
      break;
    }
    const attemptIndex = triedNames.filter((name) => name === method.name).length;
    const result = await method.tryMethod(context, attemptIndex);
    triedNames.push(method.name);
    if (result.outcome === 'success') {
      return;
    }
    if (result.outcome === 'unavailable' || method.name === 'none') {
      exhaustedNames.add(method.name);
    }
    if (result.outcome !== 'unavailable') {
      offeredNames = result.offeredMethods;
    }
    if (result.outcome === 'refused' && method.isInteractive) {
      refusalCount += 1;
    }
  }
  const acceptsOnlyKeys = !context.privateKey && offeredNames.join() === 'publickey';
  throw new AppError(
    acceptsOnlyKeys ? 'keyRequired' : 'authenticationFailed',
    `login refused for username ${context.username}; the server offers ${offeredNames.join()}`,
  );
}
