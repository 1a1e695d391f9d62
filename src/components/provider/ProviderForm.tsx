import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAction } from '../../hooks/useAction';
import { serviceUrlSchema } from '../../protocols/envelope/helperApi';
import type { Provider } from '../../services/provider.service';
import { normalizeBaseUrl } from '../../services/provider.service';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DiscardChangesGuard } from '../ui/DiscardChangesGuard';
import { FormTextField } from '../ui/FormTextField';
import { showToast } from '../ui/showToast';

interface ProviderFormProps {
  savedProvider: Provider | null;
  modelPlaceholder: string;
  onSave: (provider: Provider) => Promise<void>;
}

function createFormSchema(t: TFunction<'provider'>) {
  return z.object({
    baseUrl: z
      .string()
      .transform(normalizeBaseUrl)
      .refine((url) => serviceUrlSchema.safeParse(url).success, t('addressInvalid')),
    model: z.string().trim().min(1, t('modelRequired')),
    apiKey: z
      .string()
      .trim()
      .regex(/^[!-~]*$/, t('keyInvalid')),
  });
}

/** Never shows the saved key. */
export function ProviderForm({ savedProvider, modelPlaceholder, onSave }: ProviderFormProps) {
  const { t } = useTranslation('provider');
  const { t: translateCommon } = useTranslation();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(createFormSchema(t)),
    defaultValues: { baseUrl: '', model: '', ...savedProvider, apiKey: '' },
  });
  const baseUrl = normalizeBaseUrl(useWatch({ control, name: 'baseUrl' }));
  const hasSavedKey = savedProvider?.baseUrl === baseUrl && savedProvider.apiKey !== '';
  const saveAction = useAction(() =>
    handleSubmit(async (provider) => {
      await onSave(provider);
      reset({ ...provider, apiKey: '' });
      showToast({ kind: 'success', title: t('saved') });
    })(),
  );

  return (
    <Card>
      <FormTextField
        control={control}
        name="baseUrl"
        label={t('address')}
        placeholder="https://api.example.com/v1"
        isMono
        keyboardType="url"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('model')}
      />
      <FormTextField
        control={control}
        name="model"
        label={t('model')}
        placeholder={modelPlaceholder}
        isMono
        returnKeyType="next"
        onSubmitEditing={() => setFocus('apiKey')}
      />
      <FormTextField
        control={control}
        name="apiKey"
        label={t('key')}
        hint={t(hasSavedKey ? 'keySaved' : 'keyOptional')}
        isMono
        isSecret
        returnKeyType="done"
        onSubmitEditing={() => saveAction.runAction()}
      />
      <Button
        label={translateCommon('save')}
        isDisabled={!formState.isDirty}
        isLoading={saveAction.isPending}
        onPress={saveAction.runAction}
      />
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty} />
    </Card>
  );
}
