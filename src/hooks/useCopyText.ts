import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ui/showToast';
import { useAction } from './useAction';
import { useAppRuntime } from './useAppRuntime';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useAppRuntime().adapters;
  return useAction(async (text: string) => {
    await clipboard.writeText(text);
    showToast({ kind: 'success', title: t('copied') });
  }).runAction;
}
