import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useIsSidebarVisible } from '../../hooks/useWindowLayout';
import { IconButton } from '../ui/IconButton';

export function SidebarToggle() {
  const { t } = useTranslation('sidebar');
  const isVisible = useIsSidebarVisible();
  const updateSettings = useUpdateSettings();

  return (
    <IconButton
      icon="sidebar"
      label={t(isVisible ? 'hide' : 'show')}
      onPress={() => updateSettings({ sidebarCollapsed: isVisible })}
    />
  );
}
