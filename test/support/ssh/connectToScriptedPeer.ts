import type { SshConnectOptions } from '../../../src/protocols/ssh/ssh.types';
import type { AppError } from '../../../src/utils/appError';
import { connectToSshServer } from '../connectToSshServer';
import type { SshScript } from './createScriptedSshPeer';
import { createScriptedSshPeer } from './createScriptedSshPeer';

/** Starts a handshake. `ended` resolves with the error that ends it or the connection after it. */
export function startScriptedHandshake(script?: SshScript, overrides?: Partial<SshConnectOptions>) {
  const peer = createScriptedSshPeer(script);
  let onClose!: (error: AppError) => void;
  const ended = new Promise<AppError>((resolve) => (onClose = resolve));
  const target = { host: 'scripted.invalid', port: 22, username: 'dev' };
  const connectPromise = connectToSshServer(target, { stream: peer.stream, onClose, ...overrides });
  connectPromise.catch(onClose);
  return { peer, connectPromise, ended };
}

export async function connectToScriptedPeer(
  script?: SshScript,
  overrides?: Partial<SshConnectOptions>,
) {
  const { peer, connectPromise, ended } = startScriptedHandshake(script, overrides);
  return { peer, connection: await connectPromise, ended };
}
