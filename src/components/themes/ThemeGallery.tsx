import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useFontFamily } from '../../hooks/useFontFamily';
import { useFont } from '../../hooks/useFontStore';
import { useScrollToAddedItem } from '../../hooks/useScrollToAddedItem';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useThemeStore } from '../../hooks/useThemeStore';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme/tokens';
import type { Theme } from '../../types/theme.types';
import { IconButton } from '../ui/IconButton';
import { ChoiceCaption } from './ChoiceCaption';
import { ChoiceCard } from './ChoiceCard';
import { GalleryHint } from './GalleryHint';
import { ImportFooter } from './ImportFooter';
import { ThemeMenu } from './ThemeMenu';
import { ThemePreview } from './ThemePreview';

const CARD_MARGIN = spacing.md / 2;

export function ThemeGallery() {
  const { t } = useTranslation(['themes', 'common']);
  const { themeService } = useAppRuntime();
  const { themes, defaultTheme } = useThemeStore((state) => state);
  const { fontFamily } = useFontFamily(useFont());
  const { paddingHorizontal } = useContentStyle();
  const maxColumnCount = useBreakpoint() === 'expanded' ? 3 : 2;
  const columnCount = useIsLargeText() ? maxColumnCount - 1 : maxColumnCount;
  const updateSettings = useUpdateSettings();
  const listRef = useScrollToAddedItem(themes);
  const menu = useSheetSubject<Theme>();

  return (
    <>
      <FlashList
        ref={listRef}
        data={themes}
        numColumns={columnCount}
        keyExtractor={(theme) => theme.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: paddingHorizontal - CARD_MARGIN }}
        ListFooterComponent={<GalleryHint text={t('galleryHint')} />}
        renderItem={({ item: theme }) => (
          <ChoiceCard
            label={theme.name}
            isSelected={theme.id === defaultTheme.id}
            onSelect={() => updateSettings({ defaultThemeId: theme.id })}
            onLongPress={() => menu.onOpen(theme)}
            accessory={
              <IconButton
                icon="more-horizontal"
                size={18}
                color="textSecondary"
                label={t('common:moreActionsFor', { name: theme.name })}
                onPress={() => menu.onOpen(theme)}
              />
            }
            style={styles.card}
          >
            <ThemePreview colors={theme} fontFamily={fontFamily} thumbnailLineCount={3} />
            <ChoiceCaption title={theme.name} subtitle={t(`source.${theme.source}`)} />
          </ChoiceCard>
        )}
      />
      <ImportFooter label={t('importTheme')} importFile={themeService.importTheme} />
      {menu.subject && <ThemeMenu {...menu} theme={menu.subject} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { margin: CARD_MARGIN },
});
