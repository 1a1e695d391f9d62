import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import type { Shortcut } from '../../types/shortcut.types';
import { KeyCap } from '../terminal/KeyCap';
import { getSpokenLabel } from '../terminal/keyLabels';
import { CodeBox } from '../ui/CodeBox';

interface KeyBarPreviewProps {
  shortcuts: readonly Shortcut[];
  onEdit: (shortcut: Shortcut) => void;
}

export function KeyBarPreview({ shortcuts, onEdit }: KeyBarPreviewProps) {
  const { t } = useTranslation('shortcuts');

  return (
    <CodeBox role="toolbar" aria-label={t('preview')} style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {shortcuts.map((shortcut) => (
          <KeyCap
            key={shortcut.id}
            legend={shortcut.label}
            label={t('edit', { name: getSpokenLabel(shortcut) })}
            onPress={() => onEdit(shortcut)}
          />
        ))}
      </ScrollView>
    </CodeBox>
  );
}

const styles = StyleSheet.create({
  bar: { padding: 0, borderRadius: radius.card, overflow: 'hidden' },
  keys: { gap: 5, paddingHorizontal: spacing.sm, paddingVertical: 6 },
});
