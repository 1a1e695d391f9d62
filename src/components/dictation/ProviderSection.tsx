import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { ProviderEditor } from '../provider/ProviderEditor';

export function ProviderSection() {
  const { t } = useTranslation('dictation');
  const { dictationProviderService, settingsService } = useAppRuntime();

  return (
    <ProviderEditor
      providerService={dictationProviderService}
      modelPlaceholder="whisper-1"
      footer={t('provider.footer')}
      removeMessage={t('provider.removeMessage')}
      onRemoved={() => settingsService.updateSettings({ dictationMode: 'device' })}
    />
  );
}
