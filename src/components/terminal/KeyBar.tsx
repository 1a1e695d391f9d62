import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { KeyBarKeys } from './KeyBarKeys';

/** Omits the button that hides the keyboard, so that the keys keep their positions when it opens. */
const PINNED_WIDTH = MIN_TOUCH_SIZE + spacing.sm;

interface KeyBarProps {
  sessionId: string;
  /** Disables the keys that send input. */
  isDisabled: boolean;
  onCompose: () => void;
  onDictate: () => void;
  onHideKeyboard: () => void;
}

/** The sliding row of keys, and the buttons pinned beside it. */
export function KeyBar({
  sessionId,
  isDisabled,
  onCompose,
  onDictate,
  onHideKeyboard,
}: KeyBarProps) {
  const { t } = useTranslation(['terminal', 'dictation']);
  const { background } = useColors();
  const { sessionService } = useAppRuntime();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [barWidth, setBarWidth] = useState(useWindowDimensions().width);

  return (
    <View
      role="toolbar"
      aria-label={t('keyBar.label')}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      style={styles.bar}
    >
      <View style={styles.keys}>
        <KeyBarKeys
          sessionId={sessionId}
          prefixSequence={sessionService.getPrefixSequence(sessionId)}
          visibleWidth={barWidth - PINNED_WIDTH}
          isDisabled={isDisabled}
          onCompose={onCompose}
        />
        <LinearGradient
          colors={[applyOpacity(background, 0), background]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fade}
        />
      </View>
      <IconButton
        icon="mic"
        size={20}
        color="primary"
        label={t('dictation:start')}
        onPress={onDictate}
      />
      {isKeyboardVisible && (
        <IconButton
          icon="chevron-down"
          color="textSecondary"
          label={t('keyBar.hideKeyboard')}
          onPress={onHideKeyboard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  keys: { flex: 1 },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xl,
    pointerEvents: 'none',
  },
});
