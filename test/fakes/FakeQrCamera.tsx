import { View } from 'react-native';
import type { QrCameraProps } from '../../src/platform/qrCamera.types';

/** Drive it with `fireEvent(getByTestId('qr-camera'), 'scan', text)`. */
export function FakeQrCamera(props: QrCameraProps) {
  return <View testID="qr-camera" {...props} />;
}
