import { connectSsh } from '../../protocols/ssh/connectSsh';
import { describePublicKeyLine } from '../../protocols/ssh/keys/publicKey';
import type { Host } from '../../types/host.types';
import { AppError, hasErrorCode } from '../../utils/appError';
import { createChildController } from '../../utils/createChildController';
import { requireOnline } from '../requireOnline';
import { isNetworkError } from './connectErrors';
import type { ConnectionRoute, HostDraft } from './connection.types';
import type { ConnectionDependencies, DialOptions, DialResult } from './dial.types';
import { isSameLogin } from './isSameLogin';
import { createLoginResponder } from './loginResponder';
import { openRoute } from './openRoute';
import { savePassword } from './savedPassword';
import { verifyHostKey } from './verifyHostKey';

interface HandshakePlan {
  route: ConnectionRoute;
  privateKeyText?: string;
  knownHostKeyType?: string;
  knownKeyExchange?: string;
}

async function readPrivateKey(
  { credentialService }: ConnectionDependencies,
  host: Host,
): Promise<string> {
  const privateKeyText = host.keyId && (await credentialService.readSecret(host.keyId));
  if (!privateKeyText) {
    throw new AppError('keySecretMissing', `host ${host.id} has no stored private key`);
  }
  return privateKeyText;
}

async function recordLogin(
  { hostRepository, hostKeyService, credentialService }: ConnectionDependencies,
  host: Host,
  { connection, typedPassword }: DialResult,
): Promise<void> {
  await hostKeyService.saveKeyExchange(host.id, connection.keyExchangeName);
  if (!isSameLogin(host, hostRepository.findById(host.id))) {
    return;
  }
  if (typedPassword?.shouldSave) {
    await savePassword(credentialService, host, typedPassword.password);
  }
  await hostRepository.updateRecord(host.id, { lastConnectedAt: new Date().toISOString() });
}

/** Returns what to try after `plan` failed with `error` before the server presented its key. */
function getFallbackPlan(
  host: Host,
  plan: HandshakePlan,
  error: unknown,
): HandshakePlan | undefined {
  // A server that lacks the only key exchange on offer may close before its KEXINIT is read.
  const mayLackMethod = hasErrorCode(
    error,
    'noCommonAlgorithm',
    'serverDisconnected',
    'connectionLost',
  );
  if (plan.knownKeyExchange && mayLackMethod) {
    return { ...plan, knownKeyExchange: undefined };
  }
  if (plan.route === 'direct' && host.tunnelHostname && isNetworkError(error)) {
    return { ...plan, route: 'tunnel' };
  }
  return undefined;
}

async function runHandshake(
  dependencies: ConnectionDependencies,
  draft: HostDraft,
  { route, ...sshOptions }: HandshakePlan,
  options: DialOptions & { onHostKey: () => void },
): Promise<DialResult> {
  const { host } = draft;
  const controller = createChildController(options.signal);
  const { signal } = controller;
  const abortLogin = () => controller.abort();
  const context = { ...dependencies, host, draft, showPrompt: options.showPrompt, signal };
  const savedHost = dependencies.hostRepository.findById(host.id);
  const canSavePassword = host.authMethod === 'password' && isSameLogin(host, savedHost);
  const responder = createLoginResponder({ ...context, canSavePassword, abortLogin });
  try {
    const { stream, endpoint } = await openRoute(dependencies, draft, route, signal);
    options.onStreamOpen?.(endpoint);
    const connection = await connectSsh({
      ...sshOptions,
      ...responder.callbacks,
      stream,
      signal,
      crypto: dependencies.adapters.crypto,
      username: host.username,
      onClose: options.onClose,
      onChannelCountChange: options.onChannelCountChange,
      async verifyHostKey(hostKey) {
        options.onHostKey();
        const fingerprint = await verifyHostKey(context, hostKey);
        options.onHostKeyVerified?.(fingerprint);
      },
    });
    return { ...endpoint, ...responder.getOutcome(), connection };
  } finally {
    // Withdraws a prompt that the server did not wait for.
    abortLogin();
  }
}

/** Makes one new authenticated connection, directly or else through the host's tunnel. */
export async function dialHost(
  dependencies: ConnectionDependencies,
  draft: HostDraft,
  options: DialOptions,
): Promise<DialResult> {
  const { host } = draft;
  let hasSeenHostKey = false;
  const onHostKey = () => {
    hasSeenHostKey = true;
  };

  async function runPlan(plan: HandshakePlan): Promise<DialResult> {
    if (options.signal?.aborted) {
      throw new AppError('cancelled', 'signal aborted the connection attempt');
    }
    try {
      return await runHandshake(dependencies, draft, plan, { ...options, onHostKey });
    } catch (error) {
      const fallbackPlan = hasSeenHostKey ? undefined : getFallbackPlan(host, plan, error);
      if (!fallbackPlan) {
        throw error;
      }
      return runPlan(fallbackPlan);
    }
  }

  requireOnline(dependencies.adapters.network);
  const knownHost = dependencies.hostKeyService.findKnownHost(host.id);
  const result = await runPlan({
    route: 'direct',
    privateKeyText:
      host.authMethod === 'key' ? await readPrivateKey(dependencies, host) : undefined,
    knownHostKeyType: knownHost && describePublicKeyLine(knownHost.publicKeyLine).keyType,
    knownKeyExchange: knownHost?.keyExchangeName,
  });
  recordLogin(dependencies, host, result).catch(dependencies.reportError);
  return result;
}
