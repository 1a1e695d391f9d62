import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import type { Download } from '../../types/download.types';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';

const GROUPS_PER_LINE = 4;

interface HashComparisonProps {
  download: Download;
  tone: Tone;
}

function formatSha256(sha256: string): string {
  const groups = sha256.match(/.{8}/g) ?? [];
  return chunk(groups, GROUPS_PER_LINE)
    .map((line) => line.join(' '))
    .join('\n');
}

export function HashComparison({ download, tone }: HashComparisonProps) {
  const { t } = useTranslation('files');
  const hashes = [
    { label: t('download.localHash'), sha256: download.localSha256 },
    {
      label: t('download.remoteHash', { hostName: download.hostName }),
      sha256: download.remoteSha256,
    },
  ];

  return (
    <CodeBox style={styles.box}>
      {hashes.map(
        ({ label, sha256 }) =>
          sha256 !== undefined && (
            <View key={label}>
              <AppText variant="caption" color="textTertiary">
                {label}
              </AppText>
              <AppText isMono selectable variant="caption" color={tone}>
                {formatSha256(sha256)}
              </AppText>
            </View>
          ),
      )}
    </CodeBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: 10 },
});
