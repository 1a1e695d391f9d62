import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { radius } from '../../theme/tokens';
import type { Shortcut } from '../../types/shortcut.types';
import { KeyCap } from '../terminal/KeyCap';
import { getSpokenLabel } from '../terminal/keyLabels';
import { CodeBox } from '../ui/CodeBox';

/** Fills the preview at its widest. */
const INITIAL_KEY_COUNT = 14;

interface KeyBarPreviewProps {
  shortcuts: readonly Shortcut[];
  onEdit: (shortcut: Shortcut) => void;
}

export function KeyBarPreview({ shortcuts, onEdit }: KeyBarPreviewProps) {
  const { t } = useTranslation('shortcuts');

  return (
    <CodeBox role="toolbar" aria-label={t('preview')} style={styles.bar}>
      <FlatList
        horizontal
        data={shortcuts}
        initialNumToRender={INITIAL_KEY_COUNT}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
        renderItem={({ item: shortcut }) => (
          <KeyCap
            legend={shortcut.label}
            label={t('edit', { name: getSpokenLabel(shortcut) })}
            onPress={() => onEdit(shortcut)}
          />
        )}
      />
    </CodeBox>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 0, borderRadius: radius.card, overflow: 'hidden' },
  keys: { padding: 6 },
});
