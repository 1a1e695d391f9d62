import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHost } from '../../hooks/useHostStore';
import { Button } from '../ui/Button';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { HostAppearanceFields } from './HostAppearanceFields';

interface HostAppearanceSheetProps extends SheetControlProps {
  hostId: string;
}

/** Saves each choice at once, so that the terminal behind the sheet shows it. */
export function HostAppearanceSheet({ isOpen, onClose, hostId }: HostAppearanceSheetProps) {
  const { t } = useTranslation(['themes', 'common']);
  const navigation = useAppNavigation();
  const host = useHost(hostId);
  const { runAction: updateHost } = useAction(useAppRuntime().hostRepository.updateRecord);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('host.title')}>
      <SheetTitle
        title={t('host.title')}
        subtitle={t('host.description')}
        trailing={<Button isCompact label={t('common:done')} onPress={onClose} />}
      />
      {host && (
        <HostAppearanceFields
          appearance={host}
          onChange={(changes) => updateHost(hostId, changes)}
        />
      )}
      <Button
        variant="plain"
        label={t('host.manage')}
        onPress={() => {
          onClose();
          navigation.navigate('Themes');
        }}
      />
    </Sheet>
  );
}
