import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { DictationProvider } from '../../services/dictation/provider.service';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';
import { SkeletonRows } from '../ui/Skeleton';
import { ProviderForm } from './ProviderForm';

export function ProviderSection() {
  const { t } = useTranslation('dictation');
  const { dictationProviderService, settingsService } = useAppRuntime();
  const confirmation = useDisclosure();
  const {
    data: provider,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['dictationProvider'],
    queryFn: async () => (await dictationProviderService.readProvider()) ?? null,
  });
  const removal = useAction(async () => {
    await dictationProviderService.removeProvider();
    await settingsService.updateSettings({ dictationMode: 'device' });
  });

  async function saveProvider(newProvider: DictationProvider): Promise<void> {
    await dictationProviderService.saveProvider(newProvider);
    await refetch();
  }

  return (
    <>
      <Section title={t('provider.title')} footer={t('provider.footer')}>
        {isPending && <SkeletonRows rowCount={3} />}
        {error && <ErrorNotice error={error} />}
        {provider !== undefined && <ProviderForm savedProvider={provider} onSave={saveProvider} />}
      </Section>
      {provider && (
        <Button variant="plainDanger" label={t('provider.remove')} onPress={confirmation.onOpen} />
      )}
      <ConfirmSheet
        {...confirmation}
        title={t('provider.removeTitle')}
        message={t('provider.removeMessage')}
        confirmLabel={t('provider.remove')}
        onConfirm={removal.runAction}
      />
    </>
  );
}
