import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { KeyBarKeys } from './KeyBarKeys';

interface KeyBarProps {
  sessionId: string;
  onCompose: () => void;
  onDictate: () => void;
  onHideKeyboard: () => void;
}

/** The sliding row of keys, and the buttons pinned beside it. */
export function KeyBar({ sessionId, onCompose, onDictate, onHideKeyboard }: KeyBarProps) {
  const { t } = useTranslation(['terminal', 'dictation']);
  const { background } = useColors();
  const { sessionService } = useAppRuntime();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <View role="toolbar" aria-label={t('keyBar.label')} style={styles.bar}>
      <View style={styles.keys}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.keysContent}
        >
          <KeyBarKeys
            sessionId={sessionId}
            prefixSequence={sessionService.getPrefixSequence(sessionId)}
          />
        </ScrollView>
        <LinearGradient
          colors={[applyOpacity(background, 0), background]}
          start={[0, 0]}
          end={[1, 0]}
          style={styles.fade}
        />
      </View>
      <IconButton
        icon="edit-3"
        size={20}
        color="primary"
        label={t('composer.title')}
        onPress={onCompose}
      />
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
  keysContent: { gap: 5, paddingLeft: spacing.sm, paddingRight: spacing.xxl },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xxl,
    pointerEvents: 'none',
  },
});
