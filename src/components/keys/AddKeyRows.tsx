import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSshKeys } from '../../hooks/useCredentials';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface AddKeyRowsProps {
  onGenerated: (keyId: string) => void;
  onImportPress: () => void;
}

export function AddKeyRows({ onGenerated, onImportPress }: AddKeyRowsProps) {
  const { t } = useTranslation('keys');
  const { keyService } = useAppRuntime();
  const keyCount = useSshKeys().length;
  const generation = useAction(async () => {
    const name = keyCount === 0 ? t('defaultName') : t('numberedName', { number: keyCount + 1 });
    onGenerated(await keyService.generateKey(name));
  });

  return (
    <ListGroup>
      <ListRow
        icon="plus"
        tone="primary"
        title={t('generate')}
        subtitle={t('generateHint')}
        isLoading={generation.isPending}
        disabled={generation.isPending}
        onPress={generation.runAction}
      />
      <ListRow
        icon="download"
        tone="violet"
        title={t('import')}
        subtitle={t('importHint')}
        hasChevron
        onPress={onImportPress}
      />
    </ListGroup>
  );
}
