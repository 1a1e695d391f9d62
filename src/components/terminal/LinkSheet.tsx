import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { Button } from '../ui/Button';
import { CopyableText } from '../ui/CopyableText';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';

const MAX_LINE_COUNT = 8;

interface LinkSheetProps extends SheetControlProps {
  url: string;
}

/** Shows a link's address before it opens, because a program can hide it behind other text. */
export function LinkSheet({ isOpen, onClose, url }: LinkSheetProps) {
  const { t } = useTranslation('terminal');
  const { externalApps } = useAppRuntime().adapters;
  const openAction = useAction(() => {
    onClose();
    return externalApps.openUrl(url);
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('link.title')}>
      <SheetTitle title={t('link.title')} />
      <CopyableText text={url} numberOfLines={MAX_LINE_COUNT} />
      <Button icon="external-link" label={t('link.open')} onPress={openAction.runAction} />
    </Sheet>
  );
}
