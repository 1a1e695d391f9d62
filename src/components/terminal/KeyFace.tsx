import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { ModifierState } from '../../services/terminal/modifiers';
import { MAX_COMPACT_FONT_SCALE, radius } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Icon } from '../ui/Icon';

/** The longest legend that fits a key of the minimum width. A longer one widens its key. */
const MAX_SHORT_LEGEND_LENGTH = 4;

export interface KeyFaceProps {
  legend?: string;
  icon?: IconName;
  /** Present for Ctrl and Alt. */
  modifierState?: ModifierState;
}

/** The drawing of a key. KeyCap makes it pressable. */
export function KeyFace({ legend = '', icon, modifierState = 'off' }: KeyFaceProps) {
  const colors = useColors();
  const isActive = modifierState !== 'off';
  const contentColor = isActive ? 'onPrimaryFill' : 'text';

  return (
    <View
      style={[
        styles.face,
        legend.length > MAX_SHORT_LEGEND_LENGTH && styles.wideFace,
        {
          backgroundColor: colors[isActive ? 'primaryFill' : 'surfaceRaised'],
          borderColor: colors[isActive ? 'primaryFill' : 'border'],
        },
      ]}
    >
      {icon ? (
        <Icon name={icon} color={contentColor} />
      ) : (
        <AppText
          isMono
          variant="footnote"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {legend}
        </AppText>
      )}
      {modifierState === 'locked' && (
        <View style={[styles.lockIndicator, { backgroundColor: colors.onPrimaryFill }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  wideFace: { paddingHorizontal: 6 },
  lockIndicator: { position: 'absolute', bottom: 4, width: 18, height: 2, borderRadius: 1 },
});
