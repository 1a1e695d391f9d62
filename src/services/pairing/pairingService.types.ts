import type { i18n as I18n } from 'i18next';
import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { HelperStatus } from '../../protocols/envelope/helperApi';
import type { Agent } from '../../protocols/envelope/payloads';
import type { PairingOffer } from '../../protocols/envelope/qrPairing';
import type { Host } from '../../types/host.types';
import type { ConnectionService } from '../connections/connection.types';
import type { CredentialService } from '../credential.service';
import type { InboxService } from '../inbox/inbox.service';
import type { RelayService } from '../relay/relay.service';
import type { Repository } from '../storage/repository';
import type { PairingRegistry } from './pairingRegistry';
import type { PairingSync } from './pairingSync';

export const SSH_PAIRING_STEPS = ['connect', 'copyHelper', 'shareKey'] as const;

export type SshPairingStep = (typeof SSH_PAIRING_STEPS)[number];

export interface SshPairingOptions {
  onStepStart?: (step: SshPairingStep) => void;
  /** Stops the flow unless it has begun to share the key. */
  signal?: AbortSignal;
}

export interface SshPairingResult {
  pairingId: string;
  status: HelperStatus;
}

export interface QrPairingOptions {
  /** Receives the code that the user compares with the computer's. */
  onConfirmationCode: (confirmationCode: string) => void;
  signal?: AbortSignal;
}

export interface PairingService {
  /** Keeps the secret of a host that is already paired, and replaces a revoked or stale pairing. */
  pairOverSsh: (hostId: string, options?: SshPairingOptions) => Promise<SshPairingResult>;
  /** Resolves with the `pairingId` once the user has confirmed the code on the computer. */
  pairByQrCode: (offer: PairingOffer, options: QrPairingOptions) => Promise<string>;
  /** Links a computer that was paired by QR code to a saved host. */
  assignHost: (pairingId: string, host: Host) => Promise<void>;
  /** Adds the hooks of `agents`, and removes those of the other agents. */
  setHookedAgents: (pairingId: string, agents: Agent[]) => Promise<HelperStatus>;
  /** Resolves once a test item has travelled from the computer through the relay to the inbox. */
  sendTest: (pairingId: string) => Promise<void>;
  updateHelper: (pairingId: string) => Promise<void>;
  /** Always ends the pairing. The computer keeps its hooks if it cannot be reached. */
  unpairComputer: (pairingId: string) => Promise<{ wasComputerReached: boolean }>;
  /** Learns from the relay which computers have removed this phone. Never rejects. */
  refreshPairings: () => Promise<void>;
}

export interface PairingDependencies {
  adapters: Pick<PlatformAdapters, 'device'>;
  i18n: I18n;
  hostRepository: Repository<Host>;
  credentialService: CredentialService;
  connectionService: Pick<ConnectionService, 'getConnection' | 'getRemoteHost'>;
  relayService: RelayService;
  inboxService: InboxService;
  pairingRegistry: PairingRegistry;
  pairingSync: PairingSync;
}
