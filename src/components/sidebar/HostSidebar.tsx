import { FlashList } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useColors } from '../../hooks/useColors';
import { useHostStore } from '../../hooks/useHostStore';
import { useSheetSubject } from '../../hooks/useSheetSubject';
import { spacing } from '../../theme/tokens';
import type { Host } from '../../types/host.types';
import { HostMenu } from '../hosts/HostMenu';
import { HostsHeader } from '../hosts/HostsHeader';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SidebarHost } from './SidebarHost';

const WINDOW_WIDTH_SHARE = 0.27;
const MIN_WIDTH = 260;
const MAX_WIDTH = 320;

export const HostSidebar = memo(function HostSidebar() {
  const { t } = useTranslation(['sidebar', 'hosts']);
  const navigation = useAppNavigation();
  const { border: borderColor } = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const width = clamp(useWindowDimensions().width * WINDOW_WIDTH_SHARE, MIN_WIDTH, MAX_WIDTH);
  const hosts = useHostStore((state) => state.hosts);
  const menu = useSheetSubject<Host>();
  const frameStyle = {
    width: Math.round(width) + insets.left,
    marginTop: insets.top,
    paddingLeft: insets.left,
    paddingBottom: Math.max(insets.bottom, keyboardHeight),
    borderColor,
  };

  return (
    <View role="navigation" aria-label={t('hosts:title')} style={[styles.sidebar, frameStyle]}>
      <View style={styles.header}>
        <HostsHeader />
      </View>
      <FlashList
        data={hosts}
        keyExtractor={(host) => host.id}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: host }) => (
          <SidebarHost host={host} onLongPress={() => menu.onOpen(host)} />
        )}
      />
      <View style={[styles.footer, { borderColor }]}>
        <Button
          variant="plain"
          isCompact
          icon="chevron-left"
          label={t('allHosts')}
          onPress={() => navigation.popTo('Hosts')}
          style={styles.allHosts}
        />
        <IconButton
          icon="plus"
          color="primary"
          label={t('hosts:addHost')}
          onPress={() => navigation.navigate('HostEditor')}
        />
      </View>
      {menu.subject && <HostMenu {...menu} host={menu.subject} />}
    </View>
  );
});

const styles = StyleSheet.create({
  sidebar: { borderRightWidth: 1 },
  header: { marginTop: -6, paddingHorizontal: spacing.screen },
  listContent: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  footer: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: spacing.sm,
    borderTopWidth: 1,
  },
  allHosts: { flexShrink: 1 },
});
