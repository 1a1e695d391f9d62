import { MessageType } from '../../../src/protocols/ssh/messageType';
import type { ScriptedSshPeer, SshScript } from './createScriptedSshPeer';

interface ChallengeRound {
  instructions?: string;
  prompt?: string;
  expectedAnswer?: string;
}

/** Refuses every request, and keeps offering the comma-separated `methodNames`. */
export function refuseLogins(methodNames: string): SshScript {
  return {
    handlers: {
      [MessageType.userAuthRequest]: (peer) =>
        peer.sendMessage(MessageType.userAuthFailure, methodNames, false),
    },
  };
}

export function requirePassword(expectedPassword: string): SshScript {
  return {
    handlers: {
      [MessageType.userAuthRequest](peer, reader) {
        const [, , method] = [reader.readText(), reader.readText(), reader.readText()];
        if (
          method === 'password' &&
          !reader.readBoolean() &&
          reader.readText() === expectedPassword
        ) {
          peer.sendMessage(MessageType.userAuthSuccess);
        } else {
          peer.sendMessage(MessageType.userAuthFailure, 'password', false);
        }
      },
    },
  };
}

/** A round without a `prompt` only shows its `instructions`. */
export function requireChallenges(rounds: ChallengeRound[]): SshScript {
  let roundIndex = 0;

  function continueLogin(peer: ScriptedSshPeer, isAccepted: boolean): void {
    const round = rounds[roundIndex];
    if (!isAccepted) {
      peer.sendMessage(MessageType.userAuthFailure, 'keyboard-interactive', false);
    } else if (round) {
      const promptFields = round.prompt ? [1, round.prompt, false] : [0];
      peer.sendMessage(
        MessageType.userAuthInfoRequest,
        '',
        round.instructions ?? '',
        '',
        ...promptFields,
      );
    } else {
      peer.sendMessage(MessageType.userAuthSuccess);
    }
  }

  return {
    handlers: {
      [MessageType.userAuthRequest](peer, reader) {
        const [, , method] = [reader.readText(), reader.readText(), reader.readText()];
        roundIndex = 0;
        continueLogin(peer, method === 'keyboard-interactive');
      },
      [MessageType.userAuthInfoResponse](peer, reader) {
        const answer = reader.readUint32() > 0 ? reader.readText() : undefined;
        continueLogin(peer, answer === rounds[roundIndex++]?.expectedAnswer);
      },
    },
  };
}

/** Shows `url` and sends no reply, as Tailscale SSH does until the user has visited it. */
export function requireLinkVisit(url: string): SshScript {
  return {
    handlers: {
      [MessageType.userAuthRequest]: (peer) =>
        peer.sendMessage(MessageType.userAuthBanner, `# To authenticate, visit: ${url}\n`, ''),
    },
  };
}
