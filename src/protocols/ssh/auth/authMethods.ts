import { concatBytes } from '@noble/hashes/utils.js';
import { range } from 'es-toolkit';
import { AppError } from '../../../utils/appError';
import type { PrivateKey } from '../keys/key.types';
import { encodePublicKey, getKeyType } from '../keys/publicKey';
import { createSignature, SIGNATURE_ALGORITHMS } from '../keys/signatures';
import { MessageType } from '../messageType';
import type { KeyboardInteractiveChallenge, SshConnectOptions } from '../ssh.types';
import { createProtocolError, createUnexpectedMessageError } from '../sshErrors';
import type { SshMessage, WireField, WireReader } from '../wire';
import { encodeFields, encodeMessage } from '../wire';

const MAX_CHALLENGE_COUNT = 32;
const MAX_PROMPT_COUNT = 32;
const SERVICE_NAME = 'ssh-connection';

export interface AuthContext extends Pick<
  SshConnectOptions,
  'crypto' | 'username' | 'getPassword' | 'answerChallenge'
> {
  sessionId: Uint8Array;
  privateKey?: PrivateKey;
  /** Sends a message, and resolves with the server's reply. */
  sendRequest: (messageType: number, ...fields: WireField[]) => Promise<SshMessage>;
}

type AuthResult =
  | { outcome: 'success' }
  /** The method has no credential to send, or the server has no challenge for it. */
  | { outcome: 'unavailable' }
  | { outcome: 'partialSuccess' | 'refused'; offeredMethods: string[] };

function requestMethod(context: AuthContext, ...fields: WireField[]): Promise<SshMessage> {
  const { username, sendRequest } = context;
  return sendRequest(MessageType.userAuthRequest, username, SERVICE_NAME, ...fields);
}

function parseResult({ type, reader }: SshMessage): AuthResult {
  if (type === MessageType.userAuthSuccess) {
    return { outcome: 'success' };
  }
  if (type !== MessageType.userAuthFailure) {
    throw createUnexpectedMessageError(type, 'awaitingAuthResult');
  }
  const offeredMethods = reader.readNameList();
  return { outcome: reader.readBoolean() ? 'partialSuccess' : 'refused', offeredMethods };
}

/** RFC 4256, section 3.2. */
function parseChallenge(reader: WireReader): KeyboardInteractiveChallenge {
  const name = reader.readText();
  const instructions = reader.readText();
  // The language tag is deprecated.
  reader.readText();
  const promptCount = reader.readUint32();
  if (promptCount > MAX_PROMPT_COUNT) {
    throw createProtocolError(
      `promptCount ${promptCount} exceeds MAX_PROMPT_COUNT ${MAX_PROMPT_COUNT}`,
    );
  }
  const prompts = range(promptCount).map(() => ({
    text: reader.readText(),
    isEchoed: reader.readBoolean(),
  }));
  return { name, instructions, prompts };
}

/** Asks for the list of methods. It is also how Tailscale SSH logs in. */
export async function tryNoneMethod(context: AuthContext): Promise<AuthResult> {
  return parseResult(await requestMethod(context, 'none'));
}

/**
 * RFC 4252, section 7, signing without asking first. A refusal throws the code `keyRefused`, so
 * that a wrong key is reported instead of turning into a password prompt.
 */
export async function tryPublicKey(context: AuthContext): Promise<AuthResult> {
  const { crypto, username, sessionId, privateKey } = context;
  if (!privateKey) {
    return { outcome: 'unavailable' };
  }
  const keyType = getKeyType(privateKey);
  const algorithms = SIGNATURE_ALGORITHMS.filter((algorithm) => algorithm.keyType === keyType);
  for (const algorithm of algorithms) {
    const fields = ['publickey', true, algorithm.name, encodePublicKey(privateKey)];
    const request = encodeMessage(MessageType.userAuthRequest, username, SERVICE_NAME, ...fields);
    const signedData = concatBytes(encodeFields(sessionId), request);
    const signature = await createSignature(crypto, privateKey, algorithm, signedData);
    const result = parseResult(await requestMethod(context, ...fields, signature));
    // A server that requires another method first does not offer this one yet.
    if (result.outcome !== 'refused' || !result.offeredMethods.includes('publickey')) {
      return result;
    }
  }
  throw new AppError('keyRefused', `${keyType} key refused for username ${username}`);
}

/** RFC 4252, section 8. */
export async function tryPassword(context: AuthContext, attemptIndex: number): Promise<AuthResult> {
  const password = await context.getPassword?.(attemptIndex);
  if (password === undefined) {
    return { outcome: 'unavailable' };
  }
  const reply = await requestMethod(context, 'password', false, password);
  if (reply.type === MessageType.userAuthInfoRequest) {
    throw new AppError('passwordExpired', 'the server requested a password change');
  }
  return parseResult(reply);
}

/** RFC 4256. */
export async function tryKeyboardInteractive(context: AuthContext): Promise<AuthResult> {
  const { answerChallenge, sendRequest } = context;
  if (!answerChallenge) {
    return { outcome: 'unavailable' };
  }
  let reply = await requestMethod(context, 'keyboard-interactive', '', '');
  let challengeCount = 0;
  while (reply.type === MessageType.userAuthInfoRequest && challengeCount < MAX_CHALLENGE_COUNT) {
    const answers = await answerChallenge(parseChallenge(reply.reader));
    reply = await sendRequest(MessageType.userAuthInfoResponse, answers.length, ...answers);
    challengeCount += 1;
  }
  const result = parseResult(reply);
  return result.outcome === 'refused' && challengeCount === 0 ? { outcome: 'unavailable' } : result;
}
