import type { CredentialService } from '../services/credential.service';
import type { ComputerStatus } from '../services/smartNotices/computerSync';
import type { SmartNoticeService } from '../services/smartNotices/smartNotice.service';
import { createDerivedStore } from './createDerivedStore';

export interface SmartNoticeState {
  hasProvider: boolean;
  statusByPairingId: ReadonlyMap<string, ComputerStatus>;
}

export function createSmartNoticeStore(
  smartNoticeService: SmartNoticeService,
  credentialService: CredentialService,
) {
  return createDerivedStore<SmartNoticeState>([smartNoticeService, credentialService], () => ({
    hasProvider: credentialService.findCredential('smartNoticeKey') !== undefined,
    statusByPairingId: smartNoticeService.getStatusByPairingId(),
  }));
}
