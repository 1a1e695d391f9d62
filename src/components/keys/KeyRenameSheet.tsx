import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import type { SshKey } from '../../services/keys/key.service';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import type { SheetControlProps } from '../ui/Sheet';
import { Sheet } from '../ui/Sheet';
import { SheetTitle } from '../ui/SheetTitle';

interface KeyRenameFormProps {
  sshKey: SshKey;
  onClose: () => void;
}

export function KeyRenameSheet({
  isOpen,
  onClose,
  sshKey,
}: SheetControlProps & KeyRenameFormProps) {
  const { t } = useTranslation('keys');
  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('rename')}>
      <SheetTitle title={t('rename')} />
      <KeyRenameForm sshKey={sshKey} onClose={onClose} />
    </Sheet>
  );
}

function KeyRenameForm({ sshKey, onClose }: KeyRenameFormProps) {
  const { t } = useTranslation(['keys', 'common']);
  const { credentialService } = useAppRuntime();
  const form = useForm({
    defaultValues: { name: sshKey.name },
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('nameRequired')) })),
  });
  const submission = useAction(
    form.handleSubmit(async ({ name }) => {
      await credentialService.renameCredential(sshKey.id, name);
      onClose();
    }),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => submission.runAction()}
      />
      <Button
        label={t('common:save')}
        isLoading={submission.isPending}
        onPress={submission.runAction}
      />
    </>
  );
}
