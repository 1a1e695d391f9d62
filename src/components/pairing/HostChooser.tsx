import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useHostStore } from '../../hooks/useHostStore';
import { useIsHostPaired } from '../../hooks/usePairingStore';
import { spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { formatHostAddress, PROTOCOL_TONES } from '../hosts/hostAppearance';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenFooter } from '../ui/Screen';
import { SectionTitle } from '../ui/Section';
import { StatusPill } from '../ui/StatusPill';
import { PairingHero } from './PairingHero';

/** A row, because a list footer leaves a gap in the card's border. */
const ADD_HOST_ROW = 'addHost';

interface HostChooserProps {
  title: string;
  message: string;
  /** Fills in the editor of a host that the user adds here. */
  initialValues?: Partial<Host>;
  footer: ReactNode;
  onChoose: (host: Host) => void;
}

interface HostChoiceRowProps extends Pick<HostChooserProps, 'onChoose'> {
  host: Host;
}

export function HostChooser({ title, message, initialValues, footer, onChoose }: HostChooserProps) {
  const { t } = useTranslation('pairing');
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const hosts = useHostStore((state) => state.hosts);

  return (
    <>
      <FlashList
        data={[...hosts, ADD_HOST_ROW] as const}
        keyExtractor={(row) => (row === ADD_HOST_ROW ? row : row.id)}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.heading}>
            <PairingHero title={title} message={message} />
            <SectionTitle title={t('chooseHost')} />
          </View>
        }
        renderItem={({ item: row, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={row === ADD_HOST_ROW}>
            {row === ADD_HOST_ROW ? (
              <ListRow
                icon="plus"
                tone="primary"
                title={t('addHost')}
                titleProps={{ color: 'primary' }}
                onPress={() => navigation.navigate('HostEditor', { initialValues })}
              />
            ) : (
              <HostChoiceRow host={row} onChoose={onChoose} />
            )}
          </ListGroupItem>
        )}
      />
      <ScreenFooter>{footer}</ScreenFooter>
    </>
  );
}

function HostChoiceRow({ host, onChoose }: HostChoiceRowProps) {
  const { t } = useTranslation('pairing');
  const isPaired = useIsHostPaired(host.id);

  return (
    <ListRow
      icon="monitor"
      tone={PROTOCOL_TONES[host.protocol]}
      title={host.name}
      titleProps={{ numberOfLines: 2 }}
      subtitle={formatHostAddress(host)}
      subtitleProps={{ isMono: true, variant: 'caption', numberOfLines: 1 }}
      status={isPaired && <StatusPill tone="success" label={t('computers.paired')} />}
      hasChevron
      onPress={() => onChoose(host)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
});
