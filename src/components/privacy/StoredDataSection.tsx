import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRelayStore } from '../../hooks/useRelayStore';
import { useStoredDevice } from '../../hooks/useStoredDevice';
import type { StoredDevice } from '../../services/relay/relaySchemas';
import { AppText } from '../ui/AppText';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SkeletonRows } from '../ui/Skeleton';
import { PendingDeletionNotices } from './PendingDeletionNotices';

const ID_AFFIX_LENGTH = 4;

interface StoredDeviceRowsProps {
  device: StoredDevice;
}

interface RecordCountProps {
  count: number;
}

export function StoredDataSection() {
  const { t } = useTranslation(['privacy', 'common']);
  const { data: device, error, isPending, refetch } = useStoredDevice();
  const retry = useAction(() => refetch());
  const isDeletionPending = useRelayStore((state) => state.pendingDeletionUrls.length > 0);

  return (
    <Section title={t('stored.title')} footer={t('stored.footer')}>
      <PendingDeletionNotices />
      {error && (
        <ErrorNotice
          error={error}
          action={{
            label: t('common:retry'),
            isLoading: retry.isPending,
            onPress: retry.runAction,
          }}
        />
      )}
      {isPending && <SkeletonRows rowCount={3} />}
      {device && <StoredDeviceRows device={device} />}
      {device === null && !isDeletionPending && (
        <ListGroup>
          <ListRow
            icon="cloud-off"
            title={t('stored.nothingTitle')}
            subtitle={t('stored.nothingMessage')}
          />
        </ListGroup>
      )}
    </Section>
  );
}

function StoredDeviceRows({ device }: StoredDeviceRowsProps) {
  const { t } = useTranslation('privacy');
  const navigation = useAppNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="smartphone"
        tone="primary"
        title={t('stored.device')}
        status={
          <AppText isMono variant="footnote" color="textSecondary">
            {device.id.slice(0, ID_AFFIX_LENGTH)}…{device.id.slice(-ID_AFFIX_LENGTH)}
          </AppText>
        }
        hasChevron
        onPress={() => navigation.navigate('StoredRecords', { group: 'device' })}
      />
      <ListRow
        icon="monitor"
        tone="violet"
        title={t('stored.pairings')}
        trailing={<RecordCount count={device.pairings.length} />}
        hasChevron
        onPress={() => navigation.navigate('StoredRecords', { group: 'pairings' })}
      />
      <ListRow
        icon="lock"
        tone="warning"
        title={t('stored.items')}
        subtitle={t('stored.itemsHint')}
        trailing={<RecordCount count={device.items.length} />}
        hasChevron
        onPress={() => navigation.navigate('StoredRecords', { group: 'items' })}
      />
    </ListGroup>
  );
}

function RecordCount({ count }: RecordCountProps) {
  const { i18n } = useTranslation();
  return (
    <AppText variant="footnote" color="textSecondary">
      {count.toLocaleString(i18n.language)}
    </AppText>
  );
}
