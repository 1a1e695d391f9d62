import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddKeyRows } from '../../components/keys/AddKeyRows';
import { KeyImportSheet } from '../../components/keys/KeyImportSheet';
import { getKeyRowProps } from '../../components/keys/keyLabels';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroupItem } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionFooter } from '../../components/ui/Section';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useSshKeys } from '../../hooks/useCredentials';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';

export function KeysScreen({ navigation }: ScreenProps<'Keys'>) {
  const { t } = useTranslation('keys');
  const keys = useSshKeys();
  const contentStyle = useContentStyle();
  const importSheet = useDisclosure();
  const openKey = (keyId: string) => navigation.navigate('KeyDetail', { keyId });

  return (
    <>
      <FlashList
        data={keys}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="key"
            tone="success"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
        ListFooterComponent={
          <>
            {keys.length > 0 && <SectionFooter text={t('pickerDescription')} />}
            <View style={styles.addRows}>
              <AddKeyRows onGenerated={openKey} onImportPress={importSheet.onOpen} />
            </View>
          </>
        }
        renderItem={({ item: key, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === keys.length - 1}>
            <ListRow {...getKeyRowProps(key)} hasChevron onPress={() => openKey(key.id)} />
          </ListGroupItem>
        )}
      />
      <KeyImportSheet {...importSheet} onImported={openKey} />
    </>
  );
}

const styles = StyleSheet.create({
  addRows: { marginTop: spacing.md },
});
