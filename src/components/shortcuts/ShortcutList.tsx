import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import type { Shortcut } from '../../types/shortcut.types';
import { Card } from '../ui/Card';
import { ShortcutRow } from './ShortcutRow';

interface ShortcutListProps {
  shortcuts: readonly Shortcut[];
  onEdit: (shortcut: Shortcut) => void;
  onMove: (shortcut: Shortcut, targetIndex: number) => void;
}

interface Drag {
  index: number;
  translationY: number;
}

/** Rows of one height, which a handle drags and two buttons move. */
export function ShortcutList({ shortcuts, onEdit, onMove }: ShortcutListProps) {
  const { border: borderColor, surfaceRaised } = useColors();
  const [rowHeight, setRowHeight] = useState(1);
  const [drag, setDrag] = useState<Drag>();

  function getTargetIndex({ index, translationY }: Drag): number {
    return clamp(index + Math.round(translationY / rowHeight), 0, shortcuts.length - 1);
  }

  /** The rows that the dragged row has passed move towards the gap that it left. */
  function getTranslationY(index: number): number {
    if (!drag || index === drag.index) {
      return drag?.translationY ?? 0;
    }
    const targetIndex = getTargetIndex(drag);
    const isPassed = index > drag.index ? index <= targetIndex : index >= targetIndex;
    return isPassed ? Math.sign(drag.index - index) * rowHeight : 0;
  }

  return (
    <Card isPadded={false}>
      {shortcuts.map((shortcut, index) => (
        <View
          key={shortcut.id}
          onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
          style={[
            styles.row,
            { borderColor, transform: [{ translateY: getTranslationY(index) }] },
            index === drag?.index && { zIndex: 1, backgroundColor: surfaceRaised },
          ]}
        >
          <ShortcutRow
            shortcut={shortcut}
            isFirst={index === 0}
            isLast={index === shortcuts.length - 1}
            onEdit={() => onEdit(shortcut)}
            onMove={(rowOffset) => onMove(shortcut, index + rowOffset)}
            onDrag={(translationY) =>
              setDrag(translationY === undefined ? undefined : { index, translationY })
            }
            onDrop={(translationY) => onMove(shortcut, getTargetIndex({ index, translationY }))}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The offset puts the last row's divider under the card's own border.
  row: { top: 1, borderBottomWidth: 1 },
});
