import { useTranslation } from 'react-i18next';
import { AddKeyRows } from '../../components/keys/AddKeyRows';
import { KeyImportSheet } from '../../components/keys/KeyImportSheet';
import { getKeyRowProps } from '../../components/keys/keyLabels';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useSshKeys } from '../../hooks/useCredentials';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ScreenProps } from '../../types/navigation.types';

export function KeysScreen({ navigation }: ScreenProps<'Keys'>) {
  const { t } = useTranslation('keys');
  const keys = useSshKeys();
  const importSheet = useDisclosure();
  const openKey = (keyId: string) => navigation.navigate('KeyDetail', { keyId });

  return (
    <Screen>
      {keys.length === 0 ? (
        <EmptyState icon="key" tone="success" title={t('emptyTitle')} message={t('emptyMessage')} />
      ) : (
        <Section footer={t('pickerDescription')}>
          <ListGroup>
            {keys.map((key) => (
              <ListRow
                key={key.id}
                {...getKeyRowProps(key)}
                hasChevron
                onPress={() => openKey(key.id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <AddKeyRows onGenerated={openKey} onImportPress={importSheet.onOpen} />
      <KeyImportSheet {...importSheet} onImported={openKey} />
    </Screen>
  );
}
