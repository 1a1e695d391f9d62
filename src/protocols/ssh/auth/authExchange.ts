import { MessageType } from '../messageType';
import { createUnexpectedMessageError } from '../sshErrors';
import type { SendMessage, SshMessage } from '../wire';
import type { AuthContext } from './authMethods';

const REPLY_TYPES = new Set([
  MessageType.userAuthSuccess,
  MessageType.userAuthFailure,
  MessageType.userAuthInfoRequest,
]);

/** Pairs each authentication request with its reply, and rejects every other message. */
export function createAuthExchange(sendMessage: SendMessage, onBanner: (text: string) => void) {
  let state: 'new' | 'awaitingService' | 'authenticating' | 'authenticated' = 'new';
  let resolveReply: ((reply: SshMessage) => void) | undefined;

  const sendRequest: AuthContext['sendRequest'] = (messageType, ...fields) =>
    new Promise((resolve) => {
      if (state === 'new') {
        // The first request follows at once, without waiting for SERVICE_ACCEPT.
        state = 'awaitingService';
        sendMessage(MessageType.serviceRequest, 'ssh-userauth');
      }
      resolveReply = resolve;
      sendMessage(messageType, ...fields);
    });

  function handleMessage(message: SshMessage): void {
    const { type, reader } = message;
    if (state === 'awaitingService' && type === MessageType.serviceAccept) {
      state = 'authenticating';
    } else if (state === 'authenticating' && type === MessageType.userAuthBanner) {
      onBanner(reader.readText());
    } else if (state === 'authenticating' && REPLY_TYPES.has(type) && resolveReply) {
      state = type === MessageType.userAuthSuccess ? 'authenticated' : state;
      resolveReply(message);
      resolveReply = undefined;
    } else {
      throw createUnexpectedMessageError(type, state);
    }
  }

  return { sendRequest, handleMessage, isAuthenticated: () => state === 'authenticated' };
}
