import { StyleSheet, TextInput, View } from 'react-native';
import { Button } from '../../src/components/ui/Button';
import type { QrCameraProps } from '../../src/platform/qrCamera.types';

/** Text entered in the field is reported as a scanned code. */
export function StandInQrCamera({ onScan, onUnavailable }: QrCameraProps) {
  return (
    <View style={styles.camera}>
      <TextInput
        placeholder="Stand-in camera: enter a code"
        placeholderTextColor="silver"
        style={styles.input}
        onChangeText={onScan}
      />
      <Button isCompact variant="secondary" label="Refuse permission" onPress={onUnavailable} />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: 'black' },
  input: { alignSelf: 'stretch', padding: 16, fontSize: 12, color: 'white', textAlign: 'center' },
});
