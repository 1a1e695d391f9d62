import type { RemoteCommand } from '../../../protocols/remoteCommand.types';
import type { SessionTarget } from '../../../types/session.types';
import { computeSha256Hex } from '../../../utils/computeSha256Hex';
import { encodeUtf8 } from '../../../utils/encoding';
import { quoteShellWord } from '../../remoteCommand/commandLine';

const CLIENT_ID_LENGTH = 16;

/** The id outlives the tab, so a client left by a tab that closed offline is still replaced. */
export function deriveClientId(installationId: string, target: SessionTarget): string {
  const fields = [installationId, target.hostId, target.multiplexerKind, target.multiplexerName];
  return computeSha256Hex(encodeUtf8(fields.join('/'))).slice(0, CLIENT_ID_LENGTH);
}

/** The host helper's `revoke-device` finds a lost phone's connections by this variable. */
export function tagCommand({ script, args }: RemoteCommand, hostId: string): RemoteCommand {
  return { script: `export HOLDFAST_CLIENT_ID=${quoteShellWord(hostId)}\n${script}`, args };
}
