import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import type { HslColor } from '../../services/themes/colorConversion';
import { convertHexToHsl, convertHslToHex } from '../../services/themes/colorConversion';
import { parseHexColor } from '../../services/themes/parseHexColor';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { TextField } from '../ui/TextField';
import { GradientSlider } from './GradientSlider';

/** A track holds these channels fixed, or it would be all black for a dark colour. */
const SLIDERS: readonly { channel: keyof HslColor; fixedChannels: Partial<HslColor> }[] = [
  { channel: 'hue', fixedChannels: { saturation: 0.85, lightness: 0.58 } },
  { channel: 'saturation', fixedChannels: { lightness: 0.58 } },
  { channel: 'lightness', fixedChannels: {} },
];

interface ColorPickerProps {
  title: string;
  initialColor: string;
  onChange: (color: string) => void;
}

/** Holds its own HSL value, because a grey has no hue to read back from its hex value. */
export function ColorPicker({ title, initialColor, onChange }: ColorPickerProps) {
  const { t } = useTranslation('themes');
  const isStacked = useIsLargeText();
  const [hslColor, setHslColor] = useState(() => convertHexToHsl(initialColor));
  const [hexText, setHexText] = useState(initialColor);

  function handleSliderChange(newHslColor: HslColor): void {
    const color = convertHslToHex(newHslColor);
    setHslColor(newHslColor);
    setHexText(color);
    onChange(color);
  }

  function handleTextChange(text: string): void {
    const color = parseHexColor(text);
    setHexText(text);
    if (color) {
      setHslColor(convertHexToHsl(color));
      onChange(color);
    }
  }

  const isInvalid = parseHexColor(hexText) === undefined;

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isStacked && styles.headerRow]}>
        <AppText role="heading" variant="headline" style={!isStacked && styles.title}>
          {title}
        </AppText>
        <TextField
          label={t('editor.hex')}
          isLabelHidden
          isMono
          isInvalid={isInvalid}
          value={hexText}
          onChangeText={handleTextChange}
          keyboardType="ascii-capable"
          returnKeyType="done"
          selectTextOnFocus
          containerStyle={!isStacked && styles.hexField}
        />
      </View>
      {isInvalid && <FieldError message={t('editor.hexInvalid')} />}
      {SLIDERS.map(({ channel, fixedChannels }) => (
        <GradientSlider
          key={channel}
          label={t(`editor.${channel}`)}
          value={hslColor[channel]}
          getColor={(value) => convertHslToHex({ ...hslColor, ...fixedChannels, [channel]: value })}
          onChange={(value) => handleSliderChange({ ...hslColor, [channel]: value })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { gap: spacing.sm },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  hexField: { flex: 1, maxWidth: 170 },
});
