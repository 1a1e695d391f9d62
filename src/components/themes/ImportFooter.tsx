import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { ErrorText } from '../../i18n/getErrorText';
import { getErrorText } from '../../i18n/getErrorText';
import type { LocalFile } from '../../platform/files.types';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ScreenFooter } from '../ui/Screen';
import { showToast } from '../ui/showToast';

interface ImportFooterProps {
  label: string;
  importFile: (file: LocalFile) => Promise<{ name: string }>;
}

/** The button that picks and imports a file, and the sheet that explains a refusal. */
export function ImportFooter({ label, importFile }: ImportFooterProps) {
  const { t, i18n } = useTranslation('themes');
  const { filePicker } = useAppRuntime().adapters;
  const errorSheet = useSheetSubject<ErrorText>();
  const { mutate: startImport, isPending } = useMutation({
    mutationFn: async () => {
      const file = await filePicker.pickFile();
      if (file) {
        const { name } = await importFile(file);
        showToast({ kind: 'success', title: t('added', { name }) });
      }
    },
    onError: (error) => errorSheet.onOpen(getErrorText(i18n, error)),
  });

  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="download"
        label={label}
        isLoading={isPending}
        onPress={startImport}
      />
      {errorSheet.subject && (
        <ConfirmSheet
          {...errorSheet}
          icon="alert-triangle"
          tone="warning"
          title={errorSheet.subject.title}
          message={errorSheet.subject.message}
          confirmLabel={t('chooseAnotherFile')}
          onConfirm={startImport}
        />
      )}
    </ScreenFooter>
  );
}
