import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { CodeBox } from '../ui/CodeBox';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import type { SheetControlProps } from '../ui/Sheet';

const PREVIEW_LINE_COUNT = 8;
const MAX_PREVIEW_LENGTH = 2_000;

interface PasteConfirmSheetProps extends SheetControlProps {
  text: string;
  onConfirm: () => void;
}

export function PasteConfirmSheet({ text, ...sheetProps }: PasteConfirmSheetProps) {
  const { t } = useTranslation('terminal');
  const lineCount = useMemo(() => text.trim().split(/\r\n?|\n/).length, [text]);

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="clipboard"
      tone="warning"
      title={t('paste.confirmTitle', { count: lineCount })}
      message={t('paste.confirmMessage')}
      confirmLabel={t('menu.paste')}
    >
      <CodeBox>
        <AppText isMono variant="footnote" numberOfLines={PREVIEW_LINE_COUNT}>
          {text.slice(0, MAX_PREVIEW_LENGTH).trim()}
        </AppText>
      </CodeBox>
    </ConfirmSheet>
  );
}
