import { StyleSheet } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useFontFamily } from '../../hooks/useFontFamily';
import { spacing } from '../../theme/tokens';
import type { Font } from '../../types/font.types';
import { AppText } from '../ui/AppText';

const SAMPLE_TEXT = 'Ag 0@';

interface FontThumbnailProps {
  font: Font;
}

export function FontThumbnail({ font }: FontThumbnailProps) {
  const { inputBackground: backgroundColor } = useColors();
  const { fontFamily } = useFontFamily(font);

  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.sample, { backgroundColor, fontFamily }]}
    >
      {SAMPLE_TEXT}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sample: { paddingHorizontal: spacing.md, paddingVertical: 9, fontSize: 18, lineHeight: 24 },
});
