import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsSidebarVisible } from '../../hooks/useWindowLayout';
import { HostSidebar } from './HostSidebar';

interface SidebarLayoutProps {
  children: ReactNode;
}

/** `children` keep their position in the tree, so rotation and collapsing do not remount them. */
export function SidebarLayout({ children }: SidebarLayoutProps) {
  const isSidebarVisible = useIsSidebarVisible();

  return (
    <View style={styles.row}>
      {isSidebarVisible && <HostSidebar />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
