import type { i18n as I18n } from 'i18next';
import { formatByteSize } from '../../i18n/formatters';
import { getBaseName } from '../../services/files/remotePath';
import type { Tone } from '../../theme/tokens';
import type { Download, TrackedDownload } from '../../types/download.types';
import { revealHiddenCharacters } from '../../utils/hiddenCharacters';
import type { IconName } from '../ui/Icon';

const STATE_APPEARANCES: Record<
  ReturnType<typeof getDownloadState>,
  { tone: Tone; icon?: IconName }
> = {
  connecting: { tone: 'primary' },
  transferring: { tone: 'primary' },
  reconnecting: { tone: 'warning' },
  verifying: { tone: 'primary' },
  verified: { tone: 'success', icon: 'check' },
  mismatch: { tone: 'danger', icon: 'x' },
  unverified: { tone: 'warning', icon: 'alert-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

/** Refines `status`: a running download has a phase, and a failed one may have kept its file. */
export function getDownloadState({ status, progress, localSha256 }: TrackedDownload) {
  if (status === 'running') {
    return progress?.phase ?? 'connecting';
  }
  return status === 'failed' && localSha256 !== undefined ? 'unverified' : status;
}

export function getDownloadPill(i18n: I18n, download: TrackedDownload) {
  const state = getDownloadState(download);
  return { ...STATE_APPEARANCES[state], label: i18n.t(`files:download.state.${state}`) };
}

export function getDownloadName({ remotePath }: Download): string {
  return revealHiddenCharacters(getBaseName(remotePath) || remotePath);
}

/** Returns "4.2 MB of 10.0 MB" while running, and "10.0 MB from Studio" afterwards. */
export function describeDownload(i18n: I18n, download: TrackedDownload): string {
  const { progress, hostName, bytes, localSha256 } = download;
  if (localSha256 !== undefined) {
    return i18n.t('files:download.summary', { size: formatByteSize(i18n, bytes), hostName });
  }
  if (!progress) {
    return i18n.t('files:download.source', { hostName });
  }
  return i18n.t('files:download.progress', {
    received: formatByteSize(i18n, progress.receivedBytes),
    total: formatByteSize(i18n, Math.max(progress.totalBytes, progress.receivedBytes)),
  });
}
