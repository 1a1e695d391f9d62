import type { PlatformAdapters } from '../../platform/platformAdapters.types';
import type { SshConnection, SshConnectOptions } from '../../protocols/ssh/ssh.types';
import type { Host } from '../../types/host.types';
import type { CredentialService } from '../credential.service';
import type { Repository } from '../storage/repository';
import type { ConnectionRoute, HostDraft, PasswordAnswer } from './connection.types';
import type { HostKeyService } from './hostKey.service';
import type { ShowPrompt } from './promptQueue';

export interface ConnectionDependencies {
  adapters: Pick<
    PlatformAdapters,
    'connectTcp' | 'connectWebSocket' | 'crypto' | 'network' | 'appState'
  >;
  hostRepository: Repository<Host>;
  credentialService: CredentialService;
  hostKeyService: HostKeyService;
  reportError: (error: unknown) => void;
}

export interface Endpoint {
  route: ConnectionRoute;
  remoteAddress?: string;
  localAddress?: string;
}

export interface DialOptions extends Pick<SshConnectOptions, 'onClose' | 'onChannelCountChange'> {
  showPrompt: ShowPrompt;
  signal?: AbortSignal;
  onStreamOpen?: (endpoint: Endpoint) => void;
  onHostKeyVerified?: (fingerprint: string) => void;
}

export interface DialResult extends Endpoint {
  connection: SshConnection;
  /** The accepted password, if the user typed it at a prompt. */
  typedPassword?: PasswordAnswer;
  /** Whether the login took a one-time code or a visit to a link, as the next one will. */
  wasInteractive: boolean;
}

export type DialHost = (draft: HostDraft, options: DialOptions) => Promise<DialResult>;
