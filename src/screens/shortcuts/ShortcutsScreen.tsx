import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyBarPreview } from '../../components/shortcuts/KeyBarPreview';
import { ShortcutList } from '../../components/shortcuts/ShortcutList';
import { AppText } from '../../components/ui/AppText';
import type { ButtonProps } from '../../components/ui/Button';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen, ScreenFooter } from '../../components/ui/Screen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useShortcutOrder } from '../../hooks/useShortcutOrder';
import { spacing } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation.types';
import type { Shortcut } from '../../types/shortcut.types';

export function ShortcutsScreen({ navigation }: ScreenProps<'Shortcuts'>) {
  const { t } = useTranslation('shortcuts');
  const { paddingHorizontal } = useContentStyle();
  const { shortcuts, moveShortcut } = useShortcutOrder();
  const addAction: ButtonProps = {
    label: t('add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ShortcutEditor'),
  };

  function editShortcut({ id }: Shortcut): void {
    navigation.navigate('ShortcutEditor', { shortcutId: id });
  }

  if (shortcuts.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="command"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <>
      <View style={[styles.preview, { paddingHorizontal }]}>
        <KeyBarPreview shortcuts={shortcuts} onEdit={editShortcut} />
      </View>
      <ShortcutList
        shortcuts={shortcuts}
        header={
          <AppText variant="caption" color="textTertiary" style={styles.hint}>
            {t('listHint')}
          </AppText>
        }
        onEdit={editShortcut}
        onMove={moveShortcut}
      />
      <ScreenFooter>
        <Button {...addAction} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: spacing.xs },
  hint: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
