import type { BackupDependencies, MergePlan } from './backup.types';
import type { BackupContents } from './backupContents';
import type { HostMatch } from './mergeHosts';
import { matchHosts, mergeHost } from './mergeHosts';
import { planKeyMerge, planShortcutMerge, planThemeMerge } from './mergePlans';
import { readDictationSecret } from './readContents';

export interface RestorePlan {
  contents: BackupContents;
  hosts: HostMatch[];
  keys: MergePlan;
  themes: MergePlan;
  shortcuts: MergePlan;
}

export interface RestoreOptions {
  shouldRestoreSettings: boolean;
}

export async function planRestore(dependencies: BackupDependencies, contents: BackupContents) {
  const keys = await planKeyMerge(dependencies, contents.keys);
  const themes = planThemeMerge(dependencies, contents.themes);
  const shortcuts = planShortcutMerge(dependencies, contents.shortcuts);
  const references = { keyIds: keys.localIds, themeIds: themes.localIds };
  const hosts = matchHosts(dependencies, contents.hosts, references);
  return { contents, hosts, keys, themes, shortcuts, references };
}

async function mergeDictationSecret(
  dependencies: BackupDependencies,
  { dictationSecret }: BackupContents,
): Promise<void> {
  const { credentialService } = dependencies;
  if (dictationSecret !== undefined && (await readDictationSecret(dependencies)) === undefined) {
    const id = credentialService.findCredential('dictationKey')?.id;
    await credentialService.saveCredential({ id, kind: 'dictationKey' }, dictationSecret);
  }
}

/** Plans again from the current data, so that repeating an interrupted restore completes it. */
export async function restoreContents(
  dependencies: BackupDependencies,
  contents: BackupContents,
  { shouldRestoreSettings }: RestoreOptions,
): Promise<RestorePlan> {
  const { settingsService } = dependencies;
  const { references, ...plan } = await planRestore(dependencies, contents);
  await plan.themes.applyMerge();
  if (shouldRestoreSettings) {
    const { usageSharing, defaultThemeId } = contents.settings;
    await settingsService.updateSettings({
      ...contents.settings,
      usageSharing: usageSharing && settingsService.getSettings().usageSharing,
      defaultThemeId: references.themeIds.get(defaultThemeId) ?? defaultThemeId,
    });
  }
  await plan.shortcuts.applyMerge();
  await plan.keys.applyMerge();
  await mergeDictationSecret(dependencies, contents);
  for (const match of plan.hosts) {
    await mergeHost(dependencies, match, references);
  }
  return plan;
}
