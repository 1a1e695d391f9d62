import { useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddressFields } from '../../components/hostEditor/AddressFields';
import { AppearanceRow } from '../../components/hostEditor/AppearanceRow';
import { ConnectionFields } from '../../components/hostEditor/ConnectionFields';
import { ConnectionTestSheet } from '../../components/hostEditor/ConnectionTestSheet';
import { MoshOptionsRow } from '../../components/hostEditor/MoshOptionsRow';
import { SignInFields } from '../../components/hostEditor/SignInFields';
import { TunnelRow } from '../../components/hostEditor/TunnelRow';
import { Button } from '../../components/ui/Button';
import { EditorNavigation } from '../../components/ui/EditorNavigation';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { showToast } from '../../components/ui/showToast';
import { useAction } from '../../hooks/useAction';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useHostForm } from '../../hooks/useHostForm';
import { useHost } from '../../hooks/useHostStore';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import type { HostDraft } from '../../services/connections/connection.types';
import type { HostFormValues } from '../../services/hosts/hostForm';
import { toHostDraft } from '../../services/hosts/hostForm';
import type { ScreenProps } from '../../types/navigation.types';

/** The form scrolls to an invalid text field by focusing it. These fields have none on screen. */
function showHiddenFieldError(errors: FieldErrors<HostFormValues>): void {
  const { keyId, moshPortRange, moshServerPath, tunnelHostname, tunnelClientId, tunnelSecret } =
    errors;
  const error =
    keyId ?? moshPortRange ?? moshServerPath ?? tunnelHostname ?? tunnelClientId ?? tunnelSecret;
  if (error?.message) {
    showToast({ kind: 'error', title: error.message });
  }
}

export function HostEditorScreen({ route }: ScreenProps<'HostEditor'>) {
  const { t } = useTranslation('hosts');
  const { hostService } = useAppRuntime();
  const form = useHostForm(useHost(route.params?.hostId), route.params?.initialValues);
  const protocol = useWatch({ control: form.control, name: 'protocol' });
  const [isSaved, setIsSaved] = useState(false);
  const testSheet = useSheetSubject<HostDraft>();

  const testAction = useAction(
    form.handleSubmit((values) => testSheet.onOpen(toHostDraft(values)), showHiddenFieldError),
  );
  const saveAction = useAction(
    form.handleSubmit(async (values) => {
      await hostService.saveHost(toHostDraft(values));
      setIsSaved(true);
    }, showHiddenFieldError),
  );

  return (
    <Screen>
      <AddressFields form={form} />
      <ConnectionFields form={form} />
      <SignInFields form={form} />
      <ListGroup>
        {protocol === 'mosh' && <MoshOptionsRow form={form} />}
        <TunnelRow form={form} />
        <AppearanceRow form={form} />
      </ListGroup>
      <Button
        variant="secondary"
        icon="activity"
        label={t('test.title')}
        onPress={testAction.runAction}
      />
      {testSheet.subject && <ConnectionTestSheet {...testSheet} draft={testSheet.subject} />}
      <EditorNavigation
        saveAction={saveAction}
        isDirty={form.formState.isDirty}
        isSaved={isSaved}
      />
    </Screen>
  );
}
