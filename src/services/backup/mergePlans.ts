import { differenceBy, isEqual, omit } from 'es-toolkit';
import { describePublicKeyLine } from '../../protocols/ssh/keys/publicKey';
import type { ShortcutDraft } from '../../types/shortcut.types';
import { shortcutDraftSchema } from '../../types/shortcut.types';
import type { Theme } from '../../types/theme.types';
import { createId } from '../../utils/createId';
import { DEFAULT_SHORTCUT_DRAFTS } from '../shortcuts/defaultShortcuts';
import type { BackupDependencies, LocalIds, MergePlan } from './backup.types';
import type { BackupKey } from './backupContents';

/** Matches keys by fingerprint, and restores the secret of a saved key that has lost it. */
export async function planKeyMerge(
  { keyService, credentialService }: BackupDependencies,
  keys: readonly BackupKey[],
): Promise<MergePlan & { localIds: LocalIds }> {
  const savedIds = new Map(keyService.listKeys().map(({ fingerprint, id }) => [fingerprint, id]));
  const localIds = new Map<string, string>();
  const addedKeys: BackupKey[] = [];
  for (const key of keys) {
    const id = savedIds.get(describePublicKeyLine(key.publicKeyLine).fingerprint) ?? createId();
    localIds.set(key.id, id);
    if ((await credentialService.readSecret(id)) === undefined) {
      addedKeys.push({ ...key, id });
    }
  }

  return {
    localIds,
    savedCount: keys.length - addedKeys.length,
    addedCount: addedKeys.length,
    async applyMerge() {
      for (const { id, name, publicKeyLine: publicKey, privateKeyText } of addedKeys) {
        await credentialService.saveCredential(
          { id, kind: 'privateKey', name, publicKey },
          privateKeyText,
        );
      }
    },
  };
}

function serializeTheme(theme: Theme): string {
  return JSON.stringify(omit(theme, ['id', 'source', 'createdAt']));
}

/** Matches themes by id, and otherwise by name and colours. */
export function planThemeMerge(
  { themeRepository }: BackupDependencies,
  themes: readonly Theme[],
): MergePlan & { localIds: LocalIds } {
  const savedThemes = new Map(
    themeRepository.getAll().map((theme) => [serializeTheme(theme), theme]),
  );
  const findSavedTheme = (theme: Theme) =>
    themeRepository.findById(theme.id) ?? savedThemes.get(serializeTheme(theme));
  const addedThemes = themes.filter((theme) => !findSavedTheme(theme));

  return {
    localIds: new Map(themes.map((theme) => [theme.id, (findSavedTheme(theme) ?? theme).id])),
    savedCount: themes.length - addedThemes.length,
    addedCount: addedThemes.length,
    async applyMerge() {
      await Promise.all(addedThemes.map(themeRepository.saveRecord));
    },
  };
}

function serializeShortcut(shortcut: ShortcutDraft): string {
  return JSON.stringify(shortcutDraftSchema.parse(shortcut));
}

/** A key bar that was never changed becomes the backup's. A changed one gains what it lacks. */
export function planShortcutMerge(
  { shortcutService }: BackupDependencies,
  drafts: readonly ShortcutDraft[],
): MergePlan {
  const savedShortcuts = shortcutService.getShortcuts();
  const addedDrafts = differenceBy(drafts, savedShortcuts, serializeShortcut);
  const isDefault = (shortcuts: readonly ShortcutDraft[]) =>
    isEqual(shortcuts.map(serializeShortcut), DEFAULT_SHORTCUT_DRAFTS.map(serializeShortcut));

  return {
    savedCount: drafts.length - addedDrafts.length,
    addedCount: addedDrafts.length,
    async applyMerge() {
      const shouldReplace = isDefault(savedShortcuts) && !isDefault(drafts);
      for (const { id } of shouldReplace ? savedShortcuts : []) {
        await shortcutService.deleteShortcut(id);
      }
      for (const draft of shouldReplace ? drafts : addedDrafts) {
        await shortcutService.addShortcut(draft);
      }
    },
  };
}
