import type { TextInputProps } from 'react-native';
import { Platform } from 'react-native';
import { applyOpacity, darkColors } from '../theme/tokens';
import { useColors } from './useColors';

/** iOS makes the selection highlight translucent itself; Android draws the color as it is. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

export function useInputColors() {
  const colors = useColors();
  return {
    placeholderTextColor: colors.textTertiary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    selectionColor: applyOpacity(colors.primary, SELECTION_OPACITY),
    keyboardAppearance: colors === darkColors ? 'dark' : 'light',
  } satisfies TextInputProps;
}
