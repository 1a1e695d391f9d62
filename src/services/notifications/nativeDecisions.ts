import { hasErrorCode } from '../../utils/appError';
import { isRelayFailure } from '../relay/relayClient';
import type { NotificationDependencies } from './notificationService.types';

function isPermanentFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    'requestExpired',
    'requestAlreadyAnswered',
    'relayNotRegistered',
    'envelopeInvalid',
  );
}

/** Moves the envelopes that Swift sealed into the inbox's queue, which resends the same bytes. */
export async function importNativeDecisions({
  adapters,
  inboxService,
}: NotificationDependencies): Promise<void> {
  const responder = adapters.notificationResponder;
  if (!responder) {
    return;
  }
  const imports = Object.entries(responder.getDecisions()).map(async ([itemId, envelope]) => {
    try {
      await inboxService.importDecision(itemId, envelope);
      responder.removeDecision(itemId);
    } catch (error) {
      if (isPermanentFailure(error)) {
        responder.removeDecision(itemId);
      } else if (!isRelayFailure(error)) {
        throw error;
      }
      // After a relay failure the envelope stays until its item has been polled.
    }
  });
  await Promise.all(imports);
}
