import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceList } from '../../components/preview/DeviceList';
import { PortField } from '../../components/preview/PortField';
import { PortList } from '../../components/preview/PortList';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { SkeletonRows } from '../../components/ui/Skeleton';
import { useAction } from '../../hooks/useAction';
import { useHost } from '../../hooks/useHostStore';
import { useOfflineError } from '../../hooks/useOfflineError';
import { usePolledListing } from '../../hooks/usePolledListing';
import { listDevices } from '../../services/mirroring/listDevices';
import { listPorts } from '../../services/preview/listPorts';
import type { ScreenProps } from '../../types/navigation.types';

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>) {
  const { hostId } = route.params;
  const { t } = useTranslation(['preview', 'common']);
  const hostName = useHost(hostId)?.name;
  const ports = usePolledListing('ports', hostId, listPorts);
  const devices = usePolledListing('devices', hostId, listDevices);
  const { runAction: refreshLists, isPending: isRefreshing } = useAction(() =>
    Promise.all([ports.refetch(), devices.refetch()]),
  );
  const error = useOfflineError() ?? ports.error ?? devices.error;
  const openPort = (port: number) =>
    navigation.navigate('PortPreview', { hostId, port, path: '/' });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="refresh-cw"
          size={20}
          label={t('refresh')}
          isDisabled={isRefreshing}
          onPress={refreshLists}
        />
      ),
    });
  }, [navigation, t, isRefreshing, refreshLists]);

  return (
    <Screen>
      {error && (
        <ErrorNotice
          error={error}
          action={{ label: t('common:retry'), isLoading: isRefreshing, onPress: refreshLists }}
        />
      )}
      <Section title={t('ports.title', { hostName })}>
        {ports.isPending && <SkeletonRows rowCount={2} />}
        {ports.data && <PortList ports={ports.data} onOpen={openPort} />}
        <PortField onOpen={openPort} />
      </Section>
      {!devices.isLoadingError && (
        <Section title={t('devices.title')}>
          {devices.data ? (
            <DeviceList
              devices={devices.data}
              onOpen={(device) => navigation.navigate('Mirror', { hostId, device })}
            />
          ) : (
            <SkeletonRows rowCount={1} />
          )}
        </Section>
      )}
    </Screen>
  );
}
