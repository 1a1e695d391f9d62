import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Notice } from '../ui/Notice';
import { KeyImportSheet } from './KeyImportSheet';

interface MissingKeyNoticeProps {
  keyId: string;
}

/** Shown for a key whose record was restored without its secret. */
export function MissingKeyNotice({ keyId }: MissingKeyNoticeProps) {
  const { t } = useTranslation('keys');
  const { credentialService } = useAppRuntime();
  const importSheet = useDisclosure();
  const { data: isMissing, refetch } = useQuery({
    queryKey: ['isSecretMissing', keyId],
    queryFn: async () => (await credentialService.readSecret(keyId)) === undefined,
  });
  const refresh = useAction(() => refetch());

  return (
    <>
      {isMissing && (
        <Notice
          icon="alert-triangle"
          message={t('secretMissing')}
          action={{ label: t('import'), onPress: importSheet.onOpen }}
        />
      )}
      <KeyImportSheet {...importSheet} onImported={refresh.runAction} />
    </>
  );
}
