import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { Host } from '../../types/host.types';
import type { Theme } from '../../types/theme.types';
import type { AppLockService } from '../appLock.service';
import type { KnownHost } from '../connections/hostKey.service';
import type { CredentialService } from '../credential.service';
import type { HostService } from '../hosts/host.service';
import type { KeyService } from '../keys/key.service';
import type { PairingRegistry } from '../pairing/pairingRegistry';
import type { SettingsService } from '../settings.service';
import type { ShortcutService } from '../shortcuts/shortcut.service';
import type { Repository } from '../storage/repository';

export interface BackupDependencies {
  adapters: Pick<PlatformAdapters, 'crypto' | 'filePicker' | 'fileStore'>;
  appLockService: Pick<AppLockService, 'requireOwner'>;
  credentialService: CredentialService;
  hostRepository: Repository<Host>;
  hostService: HostService;
  keyService: KeyService;
  knownHostRepository: Repository<KnownHost>;
  pairingRegistry: Pick<PairingRegistry, 'listPairings'>;
  settingsService: SettingsService;
  shortcutService: ShortcutService;
  themeRepository: Repository<Theme>;
}

/** The merge of one kind of record. Nothing is written until `applyMerge` is called. */
export interface MergePlan {
  addedCount: number;
  /** How many records of the backup this phone already has. */
  savedCount: number;
  applyMerge: () => Promise<void>;
}

/** Maps an id in the backup to the id that the record has, or will have, on this phone. */
export type LocalIds = ReadonlyMap<string | undefined, string>;
