import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { useHostStore } from '../../hooks/useHostStore';
import { useNow } from '../../hooks/useNow';
import type { SearchEntry } from '../../services/search/searchIndex';
import { spacing } from '../../theme/tokens';
import { ListGroupItem } from '../ui/ListGroup';
import { HostGroupTitle } from './HostGroupTitle';
import { SearchResultRow } from './SearchResultRow';

/** Every keystroke renders all mounted rows again, so few are kept off screen. */
const DRAW_DISTANCE = 100;

interface SearchResultListProps {
  entries: readonly SearchEntry[];
  terms: readonly string[];
  selectedIndex: number;
  isSelectionVisible: boolean;
  contentStyle: ViewStyle;
  onOpen: (entry: SearchEntry) => void;
}

export function SearchResultList({
  entries,
  terms,
  selectedIndex,
  isSelectionVisible,
  contentStyle,
  onOpen,
}: SearchResultListProps) {
  const { surfaceRaised } = useColors();
  const { errorReporter } = useAppRuntime();
  const hostsById = useHostStore((state) => state.hostsById);
  const now = useNow();
  const listRef = useRef<FlashListRef<SearchEntry>>(null);

  useEffect(() => {
    if (selectedIndex === 0) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    } else {
      listRef.current
        ?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 })
        .catch(errorReporter.reportError);
    }
  }, [selectedIndex, terms, errorReporter]);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<SearchEntry>) {
    const host = hostsById.get(entry.hostId);
    if (!host) {
      return null;
    }
    const isFirst = entries[index - 1]?.hostId !== host.id;
    const isLast = entries[index + 1]?.hostId !== host.id;
    const isSelected = isSelectionVisible && index === selectedIndex;

    return (
      <View style={isLast && styles.groupEnd}>
        {isFirst && <HostGroupTitle host={host} now={now} />}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          <View style={isSelected && { backgroundColor: surfaceRaised }}>
            <SearchResultRow
              entry={entry}
              host={host}
              terms={terms}
              now={now}
              onPress={() => onOpen(entry)}
            />
          </View>
        </ListGroupItem>
      </View>
    );
  }

  // Cells are keyed by index, so their reading order stays right when results arrive out of order.
  return (
    <FlashList
      ref={listRef}
      data={entries}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderEntry}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  groupEnd: { paddingBottom: spacing.md },
});
