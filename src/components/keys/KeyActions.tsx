import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { SshKey } from '../../services/keys/key.service';
import type { Host } from '../../types/host.types';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { KeyHostList } from './KeyHostList';
import { KeyRenameSheet } from './KeyRenameSheet';

interface KeyActionsProps {
  sshKey: SshKey;
  /** The hosts that sign in with `sshKey`. */
  hosts: readonly Host[];
}

export function KeyActions({ sshKey, hosts }: KeyActionsProps) {
  const { t } = useTranslation('keys');
  const { credentialService } = useAppRuntime();
  const navigation = useAppNavigation();
  const renameSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const deletion = useAction(async () => {
    await credentialService.removeCredential(sshKey.id);
    navigation.goBack();
  });
  const isUsed = hosts.length > 0;

  return (
    <>
      <ListGroup>
        <ListRow icon="edit-2" tone="primary" title={t('rename')} onPress={renameSheet.onOpen} />
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('delete')}
          titleProps={{ color: 'danger' }}
          onPress={deleteSheet.onOpen}
        />
      </ListGroup>
      <KeyRenameSheet {...renameSheet} sshKey={sshKey} />
      <ConfirmSheet
        {...deleteSheet}
        title={t('deleteTitle', { name: sshKey.name })}
        message={
          isUsed ? t('deleteUsedMessage', { count: hosts.length }) : t('deleteUnusedMessage')
        }
        confirmLabel={t('delete')}
        onConfirm={deletion.runAction}
      >
        {isUsed && <KeyHostList hosts={hosts} />}
      </ConfirmSheet>
    </>
  );
}
