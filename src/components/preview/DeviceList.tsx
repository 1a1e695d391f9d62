import { useTranslation } from 'react-i18next';
import type { MirrorDevice } from '../../types/preview.types';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface DeviceListProps {
  devices: MirrorDevice[];
  onOpen: (device: MirrorDevice) => void;
}

export function DeviceList({ devices, onOpen }: DeviceListProps) {
  const { t } = useTranslation('preview');

  return (
    <ListGroup>
      {devices.length === 0 && (
        <ListRow
          icon="smartphone"
          title={t('devices.emptyTitle')}
          subtitle={t('devices.emptyMessage')}
        />
      )}
      {devices.map((device) =>
        device.state === 'ready' ? (
          <ListRow
            key={device.id}
            icon="smartphone"
            tone="cyan"
            title={device.name}
            subtitle={device.system}
            hasChevron
            onPress={() => onOpen(device)}
          />
        ) : (
          <ListRow
            key={device.id}
            icon="alert-circle"
            tone="warning"
            title={device.name}
            subtitle={t(`devices.${device.state}`)}
          />
        ),
      )}
    </ListGroup>
  );
}
