import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Theme } from '../../types/theme.types';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { MenuItem } from '../ui/MenuSheet';
import { MenuSheet } from '../ui/MenuSheet';
import type { SheetControlProps } from '../ui/Sheet';
import { showToast } from '../ui/showToast';

interface ThemeMenuProps extends SheetControlProps {
  theme: Theme;
}

export function ThemeMenu({ isOpen, onClose, theme }: ThemeMenuProps) {
  const { t } = useTranslation(['themes', 'common']);
  const navigation = useAppNavigation();
  const { themeService } = useAppRuntime();
  const deleteSheet = useDisclosure();
  const isBuiltIn = theme.source === 'builtin';
  const deletion = useAction(() => themeService.deleteTheme(theme.id));
  const duplication = useAction(async () => {
    const name = t('common:copyName', { name: theme.name });
    const copy = await themeService.createTheme({ ...theme, name });
    showToast({ kind: 'success', title: t('added', { name: copy.name }) });
  });

  const items: MenuItem[] = [
    {
      label: t(isBuiltIn ? 'editCopy' : 'common:edit'),
      icon: 'edit-2',
      onPress: () => navigation.navigate('ThemeEditor', { themeId: theme.id }),
    },
    { label: t('common:duplicate'), icon: 'copy', onPress: duplication.runAction },
  ];
  const deleteItem: MenuItem = {
    label: t('common:delete'),
    icon: 'trash-2',
    tone: 'danger',
    onPress: deleteSheet.onOpen,
  };

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={theme.name}
        subtitle={t(`source.${theme.source}`)}
        items={isBuiltIn ? items : [...items, deleteItem]}
      />
      <ConfirmSheet
        {...deleteSheet}
        title={t('deleteTitle', { name: theme.name })}
        message={t('deleteThemeMessage')}
        confirmLabel={t('common:delete')}
        onConfirm={deletion.runAction}
      />
    </>
  );
}
