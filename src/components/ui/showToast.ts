import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_DURATION_MS = { success: 2_500, info: 4_000, error: 6_000 };

export type ToastKind = keyof typeof VISIBLE_DURATION_MS;

interface ToastOptions {
  kind: ToastKind;
  title: string;
  message?: string;
}

export function showToast({ kind, title, message }: ToastOptions): void {
  Toast.show({
    type: kind,
    text1: title,
    text2: message,
    visibilityTime: VISIBLE_DURATION_MS[kind],
  });
  AccessibilityInfo.announceForAccessibility(title);
}
