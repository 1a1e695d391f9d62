import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RepositoryChanges } from '../../services/repository/readChanges';
import { listChangedFiles } from '../../services/repository/readChanges';
import { spacing } from '../../theme/tokens';
import { DiffStats } from '../diff/DiffStats';
import { AppText } from '../ui/AppText';
import { Spinner } from '../ui/Spinner';
import { StatusPill } from '../ui/StatusPill';

interface ChangeSummaryProps {
  changes: RepositoryChanges;
}

export function ChangeSummary({ changes }: ChangeSummaryProps) {
  const { t } = useTranslation('files');
  const files = listChangedFiles(changes);

  return (
    <View style={styles.summary}>
      <View style={styles.branch}>
        <StatusPill icon="git-branch" tone="primary" label={changes.branch} />
        {!changes.hasCommit && (
          <AppText variant="caption" color="textTertiary">
            {t('changes.noCommit')}
          </AppText>
        )}
      </View>
      {changes.isPartial ? (
        <Spinner color="textTertiary" />
      ) : (
        <DiffStats
          addedCount={sumBy(files, (file) => file.addedCount)}
          removedCount={sumBy(files, (file) => file.removedCount)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
  },
  branch: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
