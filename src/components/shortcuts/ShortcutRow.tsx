import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useWindowLayout';
import { getTintedFill, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { Shortcut } from '../../types/shortcut.types';
import { KeyFace } from '../terminal/KeyFace';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { describeStep } from './stepLabels';

export const SHORTCUT_ROW_HEIGHT = 56;

interface ShortcutRowProps {
  shortcut: Shortcut;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  onEdit: () => void;
  onMove: (rowOffset: number) => void;
  /** `translationY` is `undefined` once the drag has ended or was cancelled. */
  onDrag: (translationY: number | undefined) => void;
  onDrop: (translationY: number) => void;
}

export function ShortcutRow({
  shortcut: { label: name, steps },
  isFirst,
  isLast,
  isDragged,
  onEdit,
  onMove,
  onDrag,
  onDrop,
}: ShortcutRowProps) {
  const { t } = useTranslation('shortcuts');
  const backgroundColor = getTintedFill(useColors().primary);
  const isLargeText = useIsLargeText();
  // Without a distance to cover, the drag starts before the list can start to scroll.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }) => onDrop(translationY))
    .onFinalize(() => onDrag(undefined));

  return (
    <View style={[styles.row, isDragged && { backgroundColor }]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="menu" color="textTertiary" />
        </View>
      </GestureDetector>
      <Touchable onPress={onEdit} style={styles.content}>
        <View style={styles.key}>
          <KeyFace legend={name} />
        </View>
        <AppText
          isMono
          variant="caption"
          color="textSecondary"
          numberOfLines={isLargeText ? 1 : 2}
          style={styles.steps}
        >
          {steps.map(describeStep).join(' → ')}
        </AppText>
      </Touchable>
      <IconButton
        icon="arrow-up"
        size={18}
        color="textSecondary"
        label={t('moveUp', { name })}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        size={18}
        color="textSecondary"
        label={t('moveDown', { name })}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    height: SHORTCUT_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  key: { minWidth: 62, maxWidth: '60%' },
  steps: { flex: 1 },
});
