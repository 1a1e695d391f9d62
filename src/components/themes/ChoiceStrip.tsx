import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SectionTitle } from '../ui/Section';
import { ChoiceCard } from './ChoiceCard';

const CARD_WIDTH = 124;
const LARGE_TEXT_CARD_WIDTH = 224;

interface ChoiceStripProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; preview: ReactNode }[];
  /** A value that no option has selects the first option. */
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of choices that scrolls horizontally, from edge to edge of a sheet. */
export function ChoiceStrip<Value extends string | undefined>({
  title,
  options,
  value,
  onChange,
}: ChoiceStripProps<Value>) {
  const isLargeText = useIsLargeText();
  const cardWidth = isLargeText ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH;
  const cardStride = cardWidth + spacing.sm;
  const selectedIndex = Math.max(
    0,
    options.findIndex((option) => option.value === value),
  );

  return (
    <View role="radiogroup" aria-label={title}>
      <SectionTitle title={title} />
      <FlatList
        horizontal
        data={options}
        keyExtractor={(option) => option.value ?? ''}
        getItemLayout={(_options, index) => ({
          index,
          length: cardStride,
          offset: index * cardStride,
        })}
        initialScrollIndex={isLargeText ? selectedIndex : Math.max(0, selectedIndex - 1)}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: option, index }) => (
          <ChoiceCard
            label={option.label}
            isSelected={index === selectedIndex}
            onSelect={() => onChange(option.value)}
            style={[styles.card, { width: cardWidth }]}
          >
            {option.preview}
            <AppText variant="footnote" weight="medium" numberOfLines={1} style={styles.label}>
              {option.label}
            </AppText>
          </ChoiceCard>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.screen },
  listContent: { paddingLeft: spacing.screen, paddingRight: spacing.sm },
  card: { marginRight: spacing.sm },
  label: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
