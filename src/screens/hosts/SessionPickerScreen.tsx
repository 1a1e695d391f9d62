import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HostMenu } from '../../components/hosts/HostMenu';
import { SessionPickerList } from '../../components/sessions/SessionPickerList';
import { IconButton } from '../../components/ui/IconButton';
import { useHost } from '../../hooks/useHostStore';
import type { ScreenProps } from '../../types/navigation.types';

export function SessionPickerScreen({ navigation, route }: ScreenProps<'SessionPicker'>) {
  const { t } = useTranslation();
  const host = useHost(route.params.hostId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="more-horizontal"
          label={t('moreActions')}
          onPress={() => setIsMenuOpen(true)}
        />
      ),
    });
  }, [navigation, t]);

  return (
    host && (
      <>
        <SessionPickerList key={host.id} host={host} />
        <HostMenu host={host} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      </>
    )
  );
}
