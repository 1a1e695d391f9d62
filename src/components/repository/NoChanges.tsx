import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface NoChangesProps {
  /** Absent outside a repository. */
  branch?: string;
  onBrowseFiles: () => void;
}

export function NoChanges({ branch, onBrowseFiles }: NoChangesProps) {
  const { t } = useTranslation('files');
  const action = { label: t('changes.browseFiles'), onPress: onBrowseFiles };

  return (
    <Screen>
      {branch === undefined ? (
        <EmptyState
          icon="git-branch"
          title={t('changes.noRepositoryTitle')}
          message={t('changes.noRepositoryMessage')}
          action={action}
        />
      ) : (
        <EmptyState
          icon="check"
          tone="success"
          title={t('changes.cleanTitle')}
          message={t('changes.cleanMessage', { branch })}
          action={action}
        />
      )}
    </Screen>
  );
}
