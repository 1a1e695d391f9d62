import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PortBrowser } from '../../components/preview/PortBrowser';
import { useHost } from '../../hooks/useHostStore';
import type { ScreenProps } from '../../types/navigation.types';

export function PortPreviewScreen({ navigation, route }: ScreenProps<'PortPreview'>) {
  const { hostId, ...address } = route.params;
  const title = useHost(hostId)?.name;

  useLayoutEffect(() => {
    navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.screen}>
        <PortBrowser
          key={address.port}
          hostId={hostId}
          initialAddress={address}
          onChangePort={(newAddress) => navigation.setParams(newAddress)}
        />
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
