import { describePublicKeyLine, getFingerprint } from '../../protocols/ssh/keys/publicKey';
import type { SshPublicKey } from '../../protocols/ssh/ssh.types';
import type { Host } from '../../types/host.types';
import { AppError } from '../../utils/appError';
import type { PromptQuestion } from './connection.types';
import type { HostKeyService } from './hostKey.service';
import type { ShowPrompt } from './promptQueue';
import { getServerAddress } from './savedPassword';

interface VerificationContext {
  host: Host;
  hostKeyService: HostKeyService;
  showPrompt: ShowPrompt;
  signal: AbortSignal;
}

/** Resolves with the fingerprint of `hostKey` if it is pinned, or once the user has pinned it. */
export async function verifyHostKey(
  { host, hostKeyService, showPrompt, signal }: VerificationContext,
  { keyType, blob }: SshPublicKey,
): Promise<string> {
  const fingerprint = getFingerprint(blob);
  const knownHost = hostKeyService.findKnownHost(host.id);
  const pin = knownHost && {
    pinnedFingerprint: describePublicKeyLine(knownHost.publicKeyLine).fingerprint,
    pinnedAt: knownHost.pinnedAt,
  };
  if (pin?.pinnedFingerprint === fingerprint) {
    return fingerprint;
  }

  function buildQuestion(submit: (isAccepted: boolean) => void): PromptQuestion {
    const accept = () => submit(true);
    const wasPinLost = hostKeyService.wasPinQuarantined(host.id);
    return pin
      ? { kind: 'changedHostKey', fingerprint, ...pin, accept }
      : { kind: 'unknownHostKey', fingerprint, keyType, wasPinLost, accept };
  }

  if (!(await showPrompt(host, buildQuestion, signal))) {
    const code = pin ? 'hostKeyChanged' : 'hostKeyRejected';
    throw new AppError(code, `the user did not accept host key ${fingerprint}`);
  }
  await hostKeyService.pinHostKey(host.id, blob, getServerAddress(host));
  return fingerprint;
}
