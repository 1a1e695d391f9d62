import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useRelayStore } from '../../hooks/useRelayStore';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { PairingHero } from './PairingHero';

interface RequireRelayAddressProps {
  children: ReactNode;
}

/** In a build with no relay address, asks for one before it shows `children`. */
export function RequireRelayAddress({ children }: RequireRelayAddressProps) {
  const { t } = useTranslation(['pairing', 'common']);
  const hasRelayUrl = useRelayStore(({ relayUrl }) => Boolean(relayUrl));
  const [address, setAddress] = useState('');
  const change = useMutation({ mutationFn: useAppRuntime().relayService.changeRelayUrl });
  const submitAddress = () => change.mutate(address);

  if (hasRelayUrl) {
    return children;
  }
  return (
    <Screen>
      <PairingHero title={t('relay.title')} message={t('relay.message')} />
      <TextField
        isMono
        label={t('relay.fieldLabel')}
        placeholder="https://relay.example.com"
        inputMode="url"
        returnKeyType="go"
        value={address}
        isInvalid={change.isError}
        onChangeText={setAddress}
        onSubmitEditing={submitAddress}
      />
      {change.error && <ErrorNotice error={change.error} />}
      <Button
        label={t('common:continue')}
        isDisabled={address.trim() === ''}
        isLoading={change.isPending}
        onPress={submitAddress}
      />
    </Screen>
  );
}
