import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSshKey } from '../../hooks/useCredentials';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { HostFormProps } from '../../hooks/useHostForm';
import type { HostFormValues } from '../../services/hosts/hostForm';
import { toHostDraft } from '../../services/hosts/hostForm';
import type { SshKey } from '../../services/keys/key.service';
import { hasErrorCode } from '../../utils/appError';
import { getKeyRowProps } from '../keys/keyLabels';
import { KeyPicker } from '../keys/KeyPicker';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FieldError } from '../ui/FieldError';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface SelectedKeyRowsProps extends HostFormProps {
  sshKey: SshKey;
  onKeyPress: () => void;
}

export function KeyFields({ form }: HostFormProps) {
  const { t } = useTranslation('hosts');
  const {
    field: { value: keyId, onChange: setKeyId },
    fieldState: { error },
  } = useController({ control: form.control, name: 'keyId' });
  const sshKey = useSshKey(keyId);
  const picker = useDisclosure();

  return (
    <>
      {sshKey ? (
        <SelectedKeyRows key={sshKey.id} form={form} sshKey={sshKey} onKeyPress={picker.onOpen} />
      ) : (
        <ListGroup>
          <ListRow
            icon="key"
            title={t('editor.chooseKey')}
            subtitle={t('editor.chooseKeyHint')}
            hasChevron
            onPress={picker.onOpen}
          />
        </ListGroup>
      )}
      {error?.message && <FieldError message={error.message} />}
      <KeyPicker {...picker} selectedKeyId={keyId} onSelect={setKeyId} />
    </>
  );
}

function SelectedKeyRows({ form, sshKey, onKeyPress }: SelectedKeyRowsProps) {
  const { t } = useTranslation('hosts');
  const { connectionService } = useAppRuntime();
  const {
    mutate: installKey,
    isPending,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: (values: HostFormValues) =>
      connectionService.installPublicKey(toHostDraft(values), sshKey.publicKeyLine),
  });
  const submission = useAction(form.handleSubmit((values) => installKey(values)));

  return (
    <>
      <ListGroup>
        <ListRow {...getKeyRowProps(sshKey)} hasChevron onPress={onKeyPress} />
        {isSuccess ? (
          <ListRow
            icon="check"
            tone="success"
            title={t('editor.keyInstalled')}
            subtitle={t('editor.keyInstalledHint')}
          />
        ) : (
          <ListRow
            icon="upload"
            tone="primary"
            title={t('editor.installKey')}
            subtitle={t('editor.installKeyHint')}
            isLoading={isPending}
            disabled={isPending}
            onPress={submission.runAction}
          />
        )}
      </ListGroup>
      {error && !hasErrorCode(error, 'cancelled') && <ErrorNotice error={error} />}
    </>
  );
}
