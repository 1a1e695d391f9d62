import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useFontStore } from '../../hooks/useFontStore';
import { useScrollToAddedItem } from '../../hooks/useScrollToAddedItem';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import type { ImportedFont } from '../../types/font.types';
import { GalleryHint } from '../themes/GalleryHint';
import { ImportFooter } from '../themes/ImportFooter';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { FontCard } from './FontCard';

export function FontGallery() {
  const { t } = useTranslation(['themes', 'common']);
  const { fontService } = useAppRuntime();
  const { fonts, defaultFont } = useFontStore((state) => state);
  const { paddingHorizontal } = useContentStyle();
  const updateSettings = useUpdateSettings();
  const listRef = useScrollToAddedItem(fonts);
  const { subject: fontToDelete, ...deleteSheet } = useSheetSubject<ImportedFont>();
  const deletion = useAction(fontService.deleteFont);

  return (
    <>
      <FlashList
        ref={listRef}
        data={fonts}
        keyExtractor={(font) => font.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal }}
        ListFooterComponent={<GalleryHint text={t('fontsHint')} />}
        renderItem={({ item: font }) => (
          <FontCard
            font={font}
            isSelected={font.id === defaultFont.id}
            onSelect={() => updateSettings({ defaultFontName: font.name })}
            onDelete={deleteSheet.onOpen}
          />
        )}
      />
      <ImportFooter label={t('importFont')} importFile={fontService.importFont} />
      {fontToDelete && (
        <ConfirmSheet
          {...deleteSheet}
          title={t('deleteTitle', { name: fontToDelete.name })}
          message={t('deleteFontMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={() => deletion.runAction(fontToDelete)}
        />
      )}
    </>
  );
}
