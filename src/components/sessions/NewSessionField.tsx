import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useOpenSession } from '../../hooks/useOpenSession';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import type { MultiplexerKind } from '../../types/host.types';
import type { SessionListing } from '../../types/session.types';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextField } from '../ui/TextField';

interface NewSessionFieldProps {
  listing: SessionListing;
  multiplexerKind: MultiplexerKind;
}

function findUnusedName({ sessions }: SessionListing): string {
  const usedNames = new Set(sessions.map((session) => session.name));
  let nameSuffix = 1;
  while (usedNames.has(`session-${nameSuffix}`)) {
    nameSuffix += 1;
  }
  return `session-${nameSuffix}`;
}

export function NewSessionField({ listing, multiplexerKind }: NewSessionFieldProps) {
  const { t } = useTranslation('sessions');
  const { sessionListingService } = useAppRuntime();
  const openSession = useOpenSession();
  const isStacked = useIsLargeText();
  const [name, setName] = useState('');
  const creation = useMutation({
    mutationFn: () =>
      sessionListingService.createRemoteSession(
        listing.id,
        multiplexerKind,
        name.trim() || findUnusedName(listing),
      ),
    onSuccess(target) {
      setName('');
      openSession(target);
    },
  });

  return (
    <>
      <View style={[styles.controls, !isStacked && styles.row]}>
        <TextField
          label={t('newSession')}
          placeholder={t('newSession')}
          isLabelHidden
          isMono
          icon="plus"
          returnKeyType="go"
          isInvalid={creation.isError}
          value={name}
          onChangeText={(text) => {
            setName(text);
            creation.reset();
          }}
          onSubmitEditing={() => creation.mutate()}
          containerStyle={!isStacked && styles.field}
        />
        <Button
          isCompact
          label={t('create')}
          isLoading={creation.isPending}
          onPress={creation.mutate}
        />
      </View>
      {creation.error && <ErrorNotice error={creation.error} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
