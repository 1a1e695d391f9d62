import type { NavigationAction } from '@react-navigation/native';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before any way of leaving the screen would lose what the user typed. */
export function DiscardChangesGuard({ hasUnsavedChanges }: DiscardChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== undefined}
      onClose={() => setBlockedAction(undefined)}
      icon="edit-3"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
