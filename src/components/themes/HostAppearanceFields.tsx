import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontFamily } from '../../hooks/useFontFamily';
import { useFont, useFontStore } from '../../hooks/useFontStore';
import { useTheme, useThemeStore } from '../../hooks/useThemeStore';
import type { Font } from '../../types/font.types';
import type { Host } from '../../types/host.types';
import { INHERITED_FONT_NAME } from '../../types/host.types';
import type { Theme } from '../../types/theme.types';
import { FontSizeStepper } from '../fonts/FontSizeStepper';
import { FontThumbnail } from '../fonts/FontThumbnail';
import { Card } from '../ui/Card';
import { ChoiceStrip } from './ChoiceStrip';
import { ThemePreview } from './ThemePreview';

export type HostAppearance = Pick<Host, 'themeId' | 'fontName' | 'fontSize'>;

interface HostAppearanceFieldsProps {
  appearance: HostAppearance;
  onChange: (changes: Partial<HostAppearance>) => void;
}

function toFontOption(font: Font) {
  return { value: font.name, label: font.name, preview: <FontThumbnail font={font} /> };
}

export function HostAppearanceFields({ appearance, onChange }: HostAppearanceFieldsProps) {
  const { t } = useTranslation('themes');
  const { themes, defaultTheme } = useThemeStore((state) => state);
  const { fonts, defaultFont } = useFontStore((state) => state);
  const colors = useTheme(appearance.themeId);
  const { fontFamily } = useFontFamily(useFont(appearance.fontName));

  function toThemeOption(theme: Theme) {
    const preview = <ThemePreview colors={theme} fontFamily={fontFamily} thumbnailLineCount={2} />;
    return { value: theme.id, label: theme.name, preview };
  }

  return (
    <>
      <Card isPadded={false} style={styles.preview}>
        <ThemePreview colors={colors} fontFamily={fontFamily} fontSize={appearance.fontSize} />
      </Card>
      <ChoiceStrip
        title={t('theme')}
        options={[
          { ...toThemeOption(defaultTheme), value: undefined, label: t('host.default') },
          ...themes.map(toThemeOption),
        ]}
        value={appearance.themeId}
        onChange={(themeId) => onChange({ themeId })}
      />
      <ChoiceStrip
        title={t('font')}
        options={[
          { ...toFontOption(defaultFont), value: INHERITED_FONT_NAME, label: t('host.default') },
          ...fonts.map(toFontOption),
        ]}
        value={appearance.fontName}
        onChange={(fontName) => onChange({ fontName })}
      />
      <FontSizeStepper
        fontSize={appearance.fontSize}
        onChange={(fontSize) => onChange({ fontSize })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Fixed, so that the stepper stays under the finger while the text grows.
  preview: { height: 121 },
});
