import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorPicker } from '../../components/themes/ColorPicker';
import { BACKGROUND_SLOT } from '../../components/themes/colorSlots';
import { ColorSwatches } from '../../components/themes/ColorSwatches';
import { ThemePreview } from '../../components/themes/ThemePreview';
import { Card } from '../../components/ui/Card';
import { EditorNavigation } from '../../components/ui/EditorNavigation';
import { FormTextField } from '../../components/ui/FormTextField';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useFontFamily } from '../../hooks/useFontFamily';
import { useFont } from '../../hooks/useFontStore';
import { useThemeForm } from '../../hooks/useThemeForm';
import { useIsShortWindow } from '../../hooks/useWindowLayout';
import { hasReadableContrast } from '../../services/themes/colorConversion';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';

const MAX_NAME_LENGTH = 255;

export function ThemeEditorScreen({ route }: ScreenProps<'ThemeEditor'>) {
  const { t } = useTranslation('themes');
  const { form, saveTheme } = useThemeForm(route.params?.themeId);
  const { control } = form;
  const { fontFamily } = useFontFamily(useFont());
  const isShortWindow = useIsShortWindow();
  const { paddingHorizontal } = useContentStyle();
  const [slot, setSlot] = useState(BACKGROUND_SLOT);
  const [isSaved, setIsSaved] = useState(false);
  const [background, foreground, cursor, palette] = useWatch({
    control,
    name: ['background', 'foreground', 'cursor', 'palette'],
  });
  const saveAction = useAction(
    form.handleSubmit(async (draft) => {
      await saveTheme(draft);
      setIsSaved(true);
    }),
  );

  const preview = (
    <Card isPadded={false}>
      <ThemePreview
        colors={{ background, foreground, cursor, palette }}
        fontFamily={fontFamily}
        fontSize={13}
      />
    </Card>
  );

  // Where there is room, the preview stays in view while the controls scroll.
  return (
    <>
      {!isShortWindow && <View style={[styles.pinned, { paddingHorizontal }]}>{preview}</View>}
      <Screen>
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
        />
        {isShortWindow && preview}
        <ColorSwatches control={control} selectedSlot={slot} onSelect={setSlot} />
        <ColorPicker
          key={slot.name}
          title={t(`colors.${slot.name}`)}
          initialColor={form.getValues(slot.fieldPath)}
          onChange={(color) => form.setValue(slot.fieldPath, color, { shouldDirty: true })}
        />
        {!hasReadableContrast(foreground, background) && (
          <Notice icon="eye-off" message={t('editor.lowContrast')} />
        )}
        <EditorNavigation
          saveAction={saveAction}
          isDirty={form.formState.isDirty}
          isSaved={isSaved}
        />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingBottom: spacing.xs },
});
