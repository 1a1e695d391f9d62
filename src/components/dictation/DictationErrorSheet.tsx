import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { DictationControl } from '../../hooks/useDictation';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';
import { DictationNotice } from './DictationNotice';

interface DictationErrorSheetProps {
  failure: DictationControl['failure'];
}

/** For the terminal, where an inline notice would change the number of rows. */
export function DictationErrorSheet({
  failure: { subject: error, isOpen, onClose },
}: DictationErrorSheetProps) {
  const { t } = useTranslation('dictation');
  const navigation = useAppNavigation();

  function openSettings(): void {
    onClose();
    navigation.navigate('Dictation');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('title')}>
      <SheetTitle title={t('title')} />
      {error && <DictationNotice error={error} onOpenSettings={openSettings} />}
    </Sheet>
  );
}
