import { debounce } from 'es-toolkit';
import { createNanoEvents } from 'nanoevents';
import type { SessionTarget } from '../../types/session.types';
import type { Unsubscribe } from '../../types/subscription.types';
import { computeSha256Hex } from '../../utils/computeSha256Hex';
import { encodeUtf8 } from '../../utils/encoding';
import type { SecretStorage } from '../storage/secretStorage';

const SECRET_ID_PREFIX = 'chat-draft-';
const SAVE_DELAY_MS = 300;

/** One unsent message per session. It can quote code or secrets, so it is in the secure store. */
interface DraftService {
  loadDraft: (target: SessionTarget) => Promise<void>;
  getDraft: (target: SessionTarget) => string;
  /** Takes effect at once, and is saved after SAVE_DELAY_MS without another change. */
  setDraft: (target: SessionTarget, text: string) => void;
  /** Saves the pending changes now. */
  flushDrafts: () => void;
  /** Erases the drafts of every host that is not in `hostIds`. */
  pruneDrafts: (hostIds: readonly string[]) => Promise<void>;
  onChange: (listener: () => void) => Unsubscribe;
}

function getSecretId({ hostId, multiplexerKind, multiplexerName }: SessionTarget): string {
  const sessionHash = computeSha256Hex(encodeUtf8([multiplexerKind, multiplexerName].join('/')));
  return `${SECRET_ID_PREFIX}${hostId}-${sessionHash.slice(0, 16)}`;
}

export function createDraftService(
  secretStorage: SecretStorage,
  reportError: (error: unknown) => void,
): DraftService {
  const events = createNanoEvents<{ change: () => void }>();
  const textsBySecretId = new Map<string, string>();
  const unsavedSecretIds = new Set<string>();

  const saveDrafts = debounce(() => {
    for (const secretId of unsavedSecretIds) {
      const text = textsBySecretId.get(secretId);
      (text
        ? secretStorage.writeSecret(secretId, text)
        : secretStorage.removeSecret(secretId)
      ).catch(reportError);
    }
    unsavedSecretIds.clear();
  }, SAVE_DELAY_MS);

  return {
    async loadDraft(target) {
      const secretId = getSecretId(target);
      const savedText = await secretStorage.readSecret(secretId);
      if (savedText && !textsBySecretId.has(secretId)) {
        textsBySecretId.set(secretId, savedText);
        events.emit('change');
      }
    },
    getDraft: (target) => textsBySecretId.get(getSecretId(target)) ?? '',
    setDraft(target, text) {
      const secretId = getSecretId(target);
      textsBySecretId.set(secretId, text);
      unsavedSecretIds.add(secretId);
      saveDrafts();
      events.emit('change');
    },
    flushDrafts: saveDrafts.flush,
    async pruneDrafts(hostIds) {
      const orphanIds = (await secretStorage.listSecretIds()).filter(
        (secretId) =>
          secretId.startsWith(SECRET_ID_PREFIX) &&
          !hostIds.some((hostId) => secretId.includes(hostId)),
      );
      await Promise.all(orphanIds.map(secretStorage.removeSecret));
    },
    onChange: (listener) => events.on('change', listener),
  };
}
