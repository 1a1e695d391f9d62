import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Host } from '../../types/host.types';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { MenuItem } from '../ui/MenuSheet';
import { MenuSheet } from '../ui/MenuSheet';
import type { SheetControlProps } from '../ui/Sheet';
import { formatHostAddress } from './hostAppearance';

interface HostMenuProps extends SheetControlProps {
  host: Host;
}

export function HostMenu({ host, isOpen, onClose }: HostMenuProps) {
  const { t } = useTranslation(['hosts', 'common', 'pairing']);
  const { hostService } = useAppRuntime();
  const navigation = useAppNavigation();
  const deleteConfirmation = useDisclosure();
  const duplication = useAction(() =>
    hostService.duplicateHost(host, t('common:copyName', { name: host.name })),
  );
  const deletion = useAction(async () => {
    navigation.navigate('Hosts', undefined, { pop: true });
    await hostService.deleteHost(host.id);
  });

  const items: MenuItem[] = [
    {
      label: t('common:edit'),
      icon: 'edit-2',
      onPress: () => navigation.navigate('HostEditor', { hostId: host.id }),
    },
    { label: t('common:duplicate'), icon: 'copy', onPress: duplication.runAction },
    {
      label: t('pairing:menuItem'),
      icon: 'inbox',
      onPress: () => navigation.navigate('PairComputer', { hostId: host.id }),
    },
    {
      label: t('common:delete'),
      icon: 'trash-2',
      tone: 'danger',
      onPress: deleteConfirmation.onOpen,
    },
  ];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={host.name}
        subtitle={formatHostAddress(host)}
        isSubtitleMono
        items={items}
      />
      <ConfirmSheet
        {...deleteConfirmation}
        title={t('menu.deleteTitle', { name: host.name })}
        message={t('menu.deleteMessage')}
        confirmLabel={t('menu.deleteConfirm')}
        onConfirm={deletion.runAction}
      />
    </>
  );
}
