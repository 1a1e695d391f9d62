import { isEqual } from 'es-toolkit';
import type { i18n as I18n } from 'i18next';
import { encodeBase64 } from '../../utils/encoding';
import { MAX_REPLY_LENGTH } from '../inbox/answerRules';
import { isAwaitingOutcome } from '../inbox/itemTransitions';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import { createChunkedSecureStore } from '../storage/chunkedSecureStore';
import {
  getAgentNames,
  MAX_APPROVABLE_LENGTHS,
  MAX_TEXT_LENGTH,
  UNAPPROVABLE_PATTERN,
} from './notificationContent';
import type { NotificationDependencies } from './notificationService.types';
import { mustOpenAppToAnswer } from './unlockRules';

export const SHARED_CONTEXT_KEY = 'context';

function getTexts(i18n: I18n) {
  return {
    agentNames: getAgentNames(i18n),
    titles: i18n.t('inbox:summary', { returnObjects: true, agent: '{agent}' }),
    notSentText: i18n.t('notifications:notSent', { returnObjects: true }),
    expiredText: i18n.t('errors:requestExpired', { returnObjects: true }),
    conflictText: i18n.t('errors:requestAlreadyAnswered', { returnObjects: true }),
  };
}

function listPairingKeys({ listPairings, hasKeys, requireKeys }: PairingRegistry) {
  return listPairings()
    .filter(({ id }) => hasKeys(id))
    .map(({ id, computerName }) => ({
      id,
      computerName,
      eventKey: encodeBase64(requireKeys(id).eventKey),
      decisionKey: encodeBase64(requireKeys(id).decisionKey),
    }));
}

/** With the device's credentials, this is `SharedContext` in SharedContext.swift. */
function buildContext(dependencies: NotificationDependencies) {
  const { adapters, i18n, settingsService, pairingRegistry, inboxService } = dependencies;
  return {
    ...getTexts(i18n),
    pairings: listPairingKeys(pairingRegistry),
    answeredItemIds: inboxService
      .listItems()
      .filter(isAwaitingOutcome)
      .map(({ id }) => id),
    mustOpenAppToAnswer: mustOpenAppToAnswer(adapters.device, settingsService.getSettings()),
    maxTextLength: MAX_TEXT_LENGTH,
    maxApprovableLength: MAX_APPROVABLE_LENGTHS.ios,
    maxReplyLength: MAX_REPLY_LENGTH,
    unapprovablePattern: UNAPPROVABLE_PATTERN,
  };
}

/** Returns the function that gives the Swift code its keys, limits and translated texts. */
export function createSharedContextSync(dependencies: NotificationDependencies) {
  const { adapters, deviceRegistry } = dependencies;
  let writtenInputs: unknown;

  return async function syncSharedContext(): Promise<void> {
    if (!adapters.notificationResponder) {
      return;
    }
    const inputs = {
      device: deviceRegistry.getCurrentDevice(),
      context: buildContext(dependencies),
    };
    if (isEqual(inputs, writtenInputs)) {
      return;
    }
    const store = createChunkedSecureStore(adapters.notificationResponder.sharedStore);
    const credentials = inputs.device && (await deviceRegistry.readCredentials(inputs.device));
    if (credentials) {
      const { relayUrl, deviceToken } = credentials;
      await store.setItem(
        SHARED_CONTEXT_KEY,
        JSON.stringify({ ...inputs.context, relayUrl, deviceToken }),
      );
    } else {
      await store.removeItem(SHARED_CONTEXT_KEY);
    }
    writtenInputs = inputs;
  };
}
