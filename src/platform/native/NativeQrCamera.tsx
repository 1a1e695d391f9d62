import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { QrCameraProps } from '../qrCamera.types';

export function NativeQrCamera({ onScan, onUnavailable }: QrCameraProps) {
  const [permission] = useCameraPermissions({ request: true });
  const isDenied = permission?.status === PermissionStatus.DENIED;

  useEffect(() => {
    if (isDenied) {
      onUnavailable();
    }
  }, [isDenied, onUnavailable]);

  if (!permission?.granted) {
    return null;
  }
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}
