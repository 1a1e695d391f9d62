import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HostList } from '../../components/hosts/HostList';
import { HostsHeader } from '../../components/hosts/HostsHeader';
import { Welcome } from '../../components/hosts/Welcome';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useHostStore } from '../../hooks/useHostStore';

export function HostsScreen() {
  const { top: paddingTop } = useSafeAreaInsets();
  const { paddingHorizontal } = useContentStyle();
  const hasHosts = useHostStore((state) => state.hosts.length > 0);

  return (
    <View style={styles.screen}>
      <View style={{ paddingTop, paddingHorizontal }}>
        <HostsHeader />
      </View>
      {hasHosts ? <HostList /> : <Welcome />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
