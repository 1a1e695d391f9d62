import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import type { Shortcut } from '../../types/shortcut.types';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { describeStep } from './stepLabels';

interface ShortcutRowProps {
  shortcut: Shortcut;
  isFirst: boolean;
  isLast: boolean;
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
  onEdit,
  onMove,
  onDrag,
  onDrop,
}: ShortcutRowProps) {
  const { t } = useTranslation('shortcuts');
  // Without a distance to cover, the drag starts before the list can start to scroll.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationY }) => onDrag(translationY))
    .onEnd(({ translationY }) => onDrop(translationY))
    .onFinalize(() => onDrag(undefined));

  return (
    <View style={styles.row}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handle}>
          <Icon name="menu" color="textTertiary" />
        </View>
      </GestureDetector>
      <View style={styles.content}>
        <ListRow
          title={name}
          titleProps={{ isMono: true, weight: 'bold', numberOfLines: 1 }}
          subtitle={steps.map(describeStep).join(' → ')}
          subtitleProps={{ numberOfLines: 1 }}
          onPress={onEdit}
        />
      </View>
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
    zIndex: 1,
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, marginLeft: -spacing.md },
});
