import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { NativeQrCamera } from './NativeQrCamera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  PermissionStatus: { DENIED: 'denied' },
  useCameraPermissions: jest.fn(),
}));

function renderCamera(status) {
  const props = { onScan: jest.fn(), onUnavailable: jest.fn() };
  jest.mocked(useCameraPermissions).mockReturnValue([{ status, granted: status === 'granted' }]);
  render(<NativeQrCamera {...props} />);
  return props;
}

it('reports the text of a scanned code', () => {
  const { onScan } = renderCamera('granted');

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'code' });

  expect(onScan).toHaveBeenCalledWith('code');
});

it('reports a refused permission', () => {
  expect(renderCamera('denied').onUnavailable).toHaveBeenCalled();
});
