import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyActions } from '../../components/keys/KeyActions';
import { KeyHostList } from '../../components/keys/KeyHostList';
import { formatKeyType } from '../../components/keys/keyLabels';
import { MissingKeyNotice } from '../../components/keys/MissingKeyNotice';
import { PublicKeyActions } from '../../components/keys/PublicKeyActions';
import { AppText } from '../../components/ui/AppText';
import { CodeBox } from '../../components/ui/CodeBox';
import { CopyableText } from '../../components/ui/CopyableText';
import { Hero } from '../../components/ui/Hero';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useSshKey } from '../../hooks/useCredentials';
import { useHostStore } from '../../hooks/useHostStore';
import type { ScreenProps } from '../../types/navigation.types';

export function KeyDetailScreen({ route }: ScreenProps<'KeyDetail'>) {
  const { keyId } = route.params;
  const { t } = useTranslation('keys');
  const savedKey = useSshKey(keyId);
  // A deleted key stays on screen during the transition back to the list.
  const [initialKey] = useState(savedKey);
  const sshKey = savedKey ?? initialKey;
  const hosts = useHostStore((state) => state.hosts).filter(
    (host) => host.authMethod === 'key' && host.keyId === keyId,
  );

  if (!sshKey) {
    return null;
  }
  return (
    <Screen>
      <Hero icon="key" tone="success" title={sshKey.name} message={formatKeyType(sshKey.keyType)} />
      <MissingKeyNotice keyId={keyId} />
      <Section title={t('fingerprint')}>
        <CopyableText text={sshKey.fingerprint} />
      </Section>
      <Section title={t('publicKey')} footer={t('publicKeyFooter')}>
        <CodeBox>
          <AppText isMono selectable variant="footnote" numberOfLines={4}>
            {sshKey.publicKeyLine}
          </AppText>
        </CodeBox>
        <PublicKeyActions publicKeyLine={sshKey.publicKeyLine} />
      </Section>
      {hosts.length > 0 && (
        <Section title={t('usedBy')}>
          <KeyHostList hosts={hosts} />
        </Section>
      )}
      <KeyActions sshKey={sshKey} hosts={hosts} />
    </Screen>
  );
}
