import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ViewCommand } from '../../services/terminal/pageMessages';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface SelectionBarProps {
  runCommand: (command: ViewCommand) => void;
  onPaste: () => void;
}

/** Replaces the key bar while text is selected, so that nothing covers the selection. */
export function SelectionBar({ runCommand, onPaste }: SelectionBarProps) {
  const { t } = useTranslation(['terminal', 'common']);
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button } as const;

  return (
    <View role="toolbar" aria-label={t('menu.selectText')} style={styles.bar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        <Button
          {...buttonProps}
          variant="primary"
          label={t('common:copy')}
          onPress={() => runCommand('copySelection')}
        />
        <Button {...buttonProps} label={t('selectAll')} onPress={() => runCommand('selectAll')} />
      </ScrollView>
      <IconButton
        icon="clipboard"
        size={20}
        color="primary"
        label={t('menu.paste')}
        onPress={onPaste}
      />
      <IconButton
        icon="x"
        color="textSecondary"
        label={t('common:cancel')}
        onPress={() => runCommand('clearSelection')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  buttons: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
  button: { flexGrow: 1, paddingVertical: 0 },
});
