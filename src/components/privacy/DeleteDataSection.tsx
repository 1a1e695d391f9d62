import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRelayStore } from '../../hooks/useRelayStore';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

export function DeleteDataSection() {
  const { t } = useTranslation('privacy');
  const { relayService } = useAppRuntime();
  const confirmSheet = useDisclosure();
  const deletion = useMutation({ mutationFn: relayService.deleteMyData });
  const isErased = useRelayStore(
    (state) => state.relayDeviceId === undefined && state.pendingDeletionUrls.length === 0,
  );

  if (deletion.isSuccess && isErased) {
    return (
      <Notice
        icon="check-circle"
        tone="success"
        title={t('deletion.doneTitle')}
        message={t('deletion.storeNote')}
      />
    );
  }
  return (
    <Section footer={t('deletion.footer')}>
      {deletion.error && <ErrorNotice error={deletion.error} />}
      <ListGroup>
        <ListRow
          icon="trash-2"
          tone="danger"
          title={t('deletion.title')}
          titleProps={{ color: 'danger' }}
          isLoading={deletion.isPending}
          disabled={deletion.isPending}
          onPress={confirmSheet.onOpen}
        />
      </ListGroup>
      <ConfirmSheet
        {...confirmSheet}
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.title')}
        onConfirm={deletion.mutate}
      >
        <Notice icon="info" tone="primary" message={t('deletion.storeNote')} />
      </ConfirmSheet>
    </Section>
  );
}
