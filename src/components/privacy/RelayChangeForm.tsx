import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettingsStore } from '../../hooks/useSettingsStore';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { getErrorText } from '../../i18n/getErrorText';
import { parseRelayUrl } from '../../services/relay/relayUrl';
import { hasErrorCode } from '../../utils/appError';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { showToast } from '../ui/showToast';
import { TextField } from '../ui/TextField';

interface RelayChange {
  address: string;
  isConfirmed?: boolean;
}

export function RelayChangeForm() {
  const { t, i18n } = useTranslation('privacy');
  const {
    relayService,
    adapters: { defaultRelayUrl },
  } = useAppRuntime();
  const hasOwnRelay = useSettingsStore((settings) => settings.relayUrl !== undefined);
  const [typedAddress, setTypedAddress] = useState('');
  const confirmSheet = useSheetSubject<RelayChange>();

  const {
    mutate: changeRelay,
    reset,
    error,
    isPending,
  } = useMutation({
    async mutationFn({ address, isConfirmed }: RelayChange) {
      const { relayUrl, relayDeviceId } = relayService.getState();
      if (!isConfirmed && relayDeviceId && parseRelayUrl(address) !== relayUrl) {
        confirmSheet.onOpen({ address, isConfirmed: true });
        return;
      }
      await relayService.changeRelayUrl(address);
      setTypedAddress('');
      showToast({ kind: 'success', title: t('relay.changed') });
    },
  });
  const errorPart = hasErrorCode(error, 'relayAddressInvalid') ? 'message' : 'title';

  return (
    <>
      <Card>
        <TextField
          label={t('relay.address')}
          hint={t('relay.addressHint')}
          errorMessage={error ? getErrorText(i18n, error)[errorPart] : undefined}
          placeholder="https://relay.example.com"
          isMono
          inputMode="url"
          returnKeyType="go"
          value={typedAddress}
          onChangeText={(text) => {
            setTypedAddress(text);
            reset();
          }}
          onSubmitEditing={() => changeRelay({ address: typedAddress })}
        />
      </Card>
      <Button
        label={t('relay.use')}
        isLoading={isPending}
        onPress={() => changeRelay({ address: typedAddress })}
      />
      {hasOwnRelay && defaultRelayUrl !== undefined && (
        <Button
          variant="plain"
          label={t('relay.useDefault')}
          isDisabled={isPending}
          onPress={() => changeRelay({ address: defaultRelayUrl })}
        />
      )}
      <ConfirmSheet
        {...confirmSheet}
        icon="cloud"
        tone="warning"
        title={t('relay.confirmTitle')}
        message={t('relay.confirmMessage')}
        confirmLabel={t('relay.confirm')}
        onConfirm={() => confirmSheet.subject && changeRelay(confirmSheet.subject)}
      />
    </>
  );
}
