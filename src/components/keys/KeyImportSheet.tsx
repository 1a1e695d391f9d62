import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { hasErrorCode } from '../../utils/appError';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { TextField } from '../ui/TextField';

interface KeyImportFormProps {
  onImported: (keyId: string) => void;
}

interface KeySource {
  keyText: string;
  fileName?: string;
}

export function KeyImportSheet({
  isOpen,
  onClose,
  onImported,
}: SheetControlProps & KeyImportFormProps) {
  const { t } = useTranslation('keys');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('import')}>
      <SheetTitle title={t('import')} subtitle={t('importHint')} />
      <KeyImportForm
        onImported={(keyId) => {
          onClose();
          onImported(keyId);
        }}
      />
    </Sheet>
  );
}

function KeyImportForm({ onImported }: KeyImportFormProps) {
  const { t } = useTranslation('keys');
  const { keyService } = useAppRuntime();
  const [source, setSource] = useState<KeySource>({ keyText: '' });
  // Undefined until the key turns out to be encrypted.
  const [passphrase, setPassphrase] = useState<string>();

  const keyImport = useMutation({
    mutationFn: () =>
      keyService.importKey({
        keyText: source.keyText,
        passphrase,
        fallbackName:
          source.fileName ?? t('numberedName', { number: keyService.listKeys().length + 1 }),
      }),
    onSuccess: onImported,
    onError(error) {
      if (hasErrorCode(error, 'passphraseRequired')) {
        setPassphrase('');
      }
    },
  });
  const filePick = useMutation({
    mutationFn: keyService.pickKeyFile,
    onSuccess(pickedSource) {
      if (pickedSource) {
        changeSource(pickedSource);
      }
    },
  });
  const error = keyImport.error ?? filePick.error;

  function changeSource(newSource: KeySource): void {
    setSource(newSource);
    setPassphrase(undefined);
    keyImport.reset();
    filePick.reset();
  }

  return (
    <>
      {source.fileName === undefined ? (
        <>
          <Button
            variant="secondary"
            icon="file"
            label={t('chooseFile')}
            onPress={filePick.mutate}
          />
          <TextField
            label={t('pasteLabel')}
            isMono
            multiline
            value={source.keyText}
            onChangeText={(keyText) => changeSource({ keyText })}
          />
        </>
      ) : (
        <ListGroup>
          <ListRow
            icon="file"
            tone="primary"
            title={source.fileName}
            titleProps={{ isMono: true, numberOfLines: 1 }}
            accessory={
              <IconButton
                icon="x"
                size={18}
                label={t('removeFile')}
                onPress={() => changeSource({ keyText: '' })}
              />
            }
          />
        </ListGroup>
      )}
      {passphrase !== undefined && (
        <TextField
          label={t('passphrase')}
          hint={t('passphraseHint')}
          isSecret
          autoFocus
          returnKeyType="go"
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={() => keyImport.mutate()}
        />
      )}
      {error && !hasErrorCode(error, 'passphraseRequired') && <ErrorNotice error={error} />}
      <Button
        label={t('importAction')}
        isDisabled={source.keyText.trim() === '' && source.fileName === undefined}
        isLoading={keyImport.isPending}
        onPress={keyImport.mutate}
      />
    </>
  );
}
