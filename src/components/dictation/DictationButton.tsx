import { useTranslation } from 'react-i18next';
import type { DictationControl } from '../../hooks/useDictation';
import { IconButton } from '../ui/IconButton';

interface DictationButtonProps {
  dictation: DictationControl;
}

/** The microphone at the end of a text field. */
export function DictationButton({ dictation }: DictationButtonProps) {
  const { t } = useTranslation('dictation');
  return (
    <IconButton
      icon="mic"
      size={20}
      color="textSecondary"
      label={t('start')}
      isDisabled={dictation.status !== 'idle'}
      onPress={dictation.startDictation}
    />
  );
}
