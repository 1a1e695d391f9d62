import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenSession } from '../../hooks/useOpenSession';
import type { SessionTarget } from '../../types/session.types';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MenuSheet } from '../ui/MenuSheet';
import type { SheetControlProps } from '../ui/Sheet';

interface RemoteSessionMenuProps extends SheetControlProps {
  target: SessionTarget;
}

export function RemoteSessionMenu({ target, isOpen, onClose }: RemoteSessionMenuProps) {
  const { t } = useTranslation('sessions');
  const { sessionListingService } = useAppRuntime();
  const openSession = useOpenSession();
  const endConfirmation = useDisclosure();
  const endAction = useAction(() => sessionListingService.endRemoteSession(target));

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        isMono
        title={target.multiplexerName}
        subtitle={target.multiplexerKind}
        items={[
          { label: t('open'), icon: 'terminal', onPress: () => openSession(target) },
          { label: t('end'), icon: 'x-octagon', tone: 'danger', onPress: endConfirmation.onOpen },
        ]}
      />
      <ConfirmSheet
        {...endConfirmation}
        icon="x-octagon"
        title={t('endTitle', { name: target.multiplexerName })}
        message={t('endMessage')}
        confirmLabel={t('end')}
        onConfirm={endAction.runAction}
      />
    </>
  );
}
