import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { createContext, use, useState } from 'react';
import type { ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useScrollToAddedItem } from '../../hooks/useScrollToAddedItem';
import { spacing } from '../../theme/tokens';
import type { Shortcut } from '../../types/shortcut.types';
import { ListGroupItem } from '../ui/ListGroup';
import { SHORTCUT_ROW_HEIGHT, ShortcutRow } from './ShortcutRow';

/** Includes the divider. */
const ROW_STRIDE = SHORTCUT_ROW_HEIGHT + 1;

const DraggedIndexContext = createContext<number | undefined>(undefined);

interface ShortcutListProps {
  shortcuts: readonly Shortcut[];
  header: ReactElement;
  onEdit: (shortcut: Shortcut) => void;
  onMove: (shortcut: Shortcut, targetIndex: number) => void;
}

interface Drag {
  index: number;
  translationY: number;
}

/** Rows of one height, which a handle drags and two buttons move. */
export function ShortcutList({ shortcuts, header, onEdit, onMove }: ShortcutListProps) {
  const contentStyle = useContentStyle();
  const listRef = useScrollToAddedItem(shortcuts);
  const [drag, setDrag] = useState<Drag>();
  const lastIndex = shortcuts.length - 1;

  function getTargetIndex({ index, translationY }: Drag): number {
    return clamp(index + Math.round(translationY / ROW_STRIDE), 0, lastIndex);
  }

  /** Returns the index that the row at `index` would have if the drag ended now. */
  function getPreviewIndex(index: number): number {
    if (!drag) {
      return index;
    }
    const targetIndex = getTargetIndex(drag);
    if (index === drag.index) {
      return targetIndex;
    }
    const isPassed = index > drag.index ? index <= targetIndex : index >= targetIndex;
    return isPassed ? index + Math.sign(drag.index - index) : index;
  }

  function renderRow(shortcut: Shortcut, index: number) {
    const isDragged = index === drag?.index;
    const previewIndex = getPreviewIndex(index);
    const translateY = isDragged ? drag.translationY : (previewIndex - index) * ROW_STRIDE;
    const position = { isFirst: previewIndex === 0, isLast: previewIndex === lastIndex };

    return (
      <View style={[styles.row, { transform: [{ translateY }] }]}>
        <ListGroupItem {...position}>
          <ShortcutRow
            {...position}
            shortcut={shortcut}
            isDragged={isDragged}
            onEdit={() => onEdit(shortcut)}
            onMove={(rowOffset) => onMove(shortcut, index + rowOffset)}
            onDrag={(translationY) =>
              setDrag(translationY === undefined ? undefined : { index, translationY })
            }
            onDrop={(translationY) => onMove(shortcut, getTargetIndex({ index, translationY }))}
          />
        </ListGroupItem>
      </View>
    );
  }

  return (
    <DraggedIndexContext value={drag?.index}>
      <FlashList
        ref={listRef}
        data={shortcuts}
        keyExtractor={(shortcut) => shortcut.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...contentStyle, paddingBottom: spacing.md }}
        ListHeaderComponent={header}
        CellRendererComponent={Cell}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
    </DraggedIndexContext>
  );
}

/** `zIndex` orders only siblings, so it is set on the dragged row's cell. */
function Cell({ index, style, ...viewProps }: ViewProps & { index: number }) {
  const isDragged = index === use(DraggedIndexContext);
  return <View {...viewProps} style={[style, isDragged && styles.draggedCell]} />;
}

const styles = StyleSheet.create({
  row: { height: ROW_STRIDE, justifyContent: 'flex-end' },
  draggedCell: { zIndex: 1 },
});
