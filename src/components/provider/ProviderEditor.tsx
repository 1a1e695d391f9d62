import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { Provider, ProviderService } from '../../services/provider.service';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';
import { SkeletonRows } from '../ui/Skeleton';
import { ProviderForm } from './ProviderForm';

interface ProviderEditorProps {
  providerService: ProviderService;
  modelPlaceholder: string;
  footer: string;
  removeMessage: string;
  onRemoved: () => Promise<void>;
}

/** Edits the address, model and key of an OpenAI-compatible service. */
export function ProviderEditor({
  providerService,
  modelPlaceholder,
  footer,
  removeMessage,
  onRemoved,
}: ProviderEditorProps) {
  const { t } = useTranslation('provider');
  const confirmation = useDisclosure();
  const {
    data: provider,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['provider', providerService.kind],
    queryFn: async () => (await providerService.readProvider()) ?? null,
  });
  const removal = useAction(async () => {
    await providerService.removeProvider();
    await onRemoved();
  });

  async function saveProvider(newProvider: Provider): Promise<void> {
    await providerService.saveProvider(newProvider);
    await refetch();
  }

  return (
    <>
      <Section title={t('title')} footer={footer}>
        {isPending && <SkeletonRows rowCount={3} />}
        {error && <ErrorNotice error={error} />}
        {provider !== undefined && (
          <ProviderForm
            savedProvider={provider}
            modelPlaceholder={modelPlaceholder}
            onSave={saveProvider}
          />
        )}
      </Section>
      {provider && (
        <Button variant="plainDanger" label={t('remove')} onPress={confirmation.onOpen} />
      )}
      <ConfirmSheet
        {...confirmation}
        title={t('removeTitle')}
        message={removeMessage}
        confirmLabel={t('remove')}
        onConfirm={removal.runAction}
      />
    </>
  );
}
