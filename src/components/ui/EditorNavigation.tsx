import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { HeaderButton } from './HeaderButton';

interface EditorNavigationProps {
  saveAction: Action<[]>;
  isDirty: boolean;
  isSaved: boolean;
}

/** Puts Cancel and Save in an editor's header, guards unsaved changes, and leaves once saved. */
export function EditorNavigation({ saveAction, isDirty, isSaved }: EditorNavigationProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runAction, isPending } = saveAction;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () => <HeaderButton label={t('cancel')} onPress={() => navigation.goBack()} />,
      headerRight: () => (
        <HeaderButton isPrimary label={t('save')} isDisabled={isPending} onPress={runAction} />
      ),
    });
  }, [navigation, t, isPending, runAction]);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSaved} />;
}
