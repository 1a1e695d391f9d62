import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useArrowSelection } from '../../hooks/useArrowSelection';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useKeyCommand } from '../../hooks/useKeyCommand';
import { useOpenSearchEntry } from '../../hooks/useOpenSearchEntry';
import { useSearchResults } from '../../hooks/useSearchResults';
import { useIsTabletWindow } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { NoSearchResults } from './NoSearchResults';
import { SearchField } from './SearchField';
import { SearchFrame } from './SearchFrame';
import { SearchResultList } from './SearchResultList';

export function SearchPanel() {
  const { t } = useTranslation(['search', 'common']);
  const { closeSearch } = useAppRuntime().searchService;
  const isPalette = useIsTabletWindow();
  const isOnline = useIsOnline();
  const screenContentStyle = useContentStyle();
  const contentStyle = isPalette ? styles.paletteContent : screenContentStyle;
  const [query, setQuery] = useState('');
  const { entries, terms } = useSearchResults(query);
  const { selectedIndex, hasMoved, resetSelection } = useArrowSelection(entries);
  const selectedEntry = entries[selectedIndex];
  const openEntry = useOpenSearchEntry();

  useAnnouncement(terms.length > 0 ? t('resultCount', { count: entries.length }) : undefined);
  useKeyCommand('escape', closeSearch);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSearch();
      return true;
    });
    return () => subscription.remove();
  }, [closeSearch]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    resetSelection();
  }

  return (
    <SearchFrame isPalette={isPalette} onClose={closeSearch}>
      <View style={[styles.header, { paddingHorizontal: contentStyle.paddingHorizontal }]}>
        <View style={styles.fieldRow}>
          <SearchField
            query={query}
            onChange={changeQuery}
            onSubmit={() => selectedEntry && openEntry(selectedEntry)}
          />
          {!isPalette && (
            <Button
              variant="plain"
              isCompact
              label={t('common:cancel')}
              onPress={closeSearch}
              style={styles.cancel}
            />
          )}
        </View>
        {!isOnline && <Notice icon="wifi-off" message={t('offline')} />}
      </View>
      {entries.length > 0 ? (
        <SearchResultList
          entries={entries}
          terms={terms}
          selectedIndex={selectedIndex}
          isSelectionVisible={isPalette || hasMoved}
          contentStyle={contentStyle}
          onOpen={openEntry}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          <NoSearchResults onClear={() => changeQuery('')} />
        </ScrollView>
      )}
    </SearchFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  fieldRow: { flexDirection: 'row', alignItems: 'center' },
  cancel: { marginRight: -spacing.card },
  paletteContent: { paddingHorizontal: spacing.card, paddingTop: spacing.sm },
});
