import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { HeroProps } from './Hero';
import { Hero } from './Hero';
import type { SheetControlProps } from './Sheet';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps, HeroProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  children?: ReactNode;
}

/** Asks before an action, which is destructive unless `tone` says otherwise. */
export function ConfirmSheet({
  isOpen,
  onClose,
  icon = 'trash-2',
  tone = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={title}>
      <Hero icon={icon} tone={tone} title={title} message={message} />
      {children}
      <Button
        label={confirmLabel}
        variant={tone === 'danger' ? 'danger' : 'primary'}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
