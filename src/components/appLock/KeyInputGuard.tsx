import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { useAppRuntime } from '../../hooks/useAppRuntime';

interface KeyInputGuardProps {
  children: ReactNode;
}

/** While mounted, keeps both kinds of keyboard and Android's back button from every other view. */
export function KeyInputGuard({ children }: KeyInputGuardProps) {
  const { errorReporter } = useAppRuntime();

  useEffect(() => {
    function dismissKeyboard(): void {
      // The controller also covers WebViews, but does nothing without an on-screen keyboard.
      Keyboard.dismiss();
      KeyboardController.dismiss().catch(errorReporter.reportError);
    }
    dismissKeyboard();
    const subscription = KeyboardEvents.addListener('keyboardDidShow', dismissKeyboard);
    return () => subscription.remove();
  }, [errorReporter]);

  if (Platform.OS !== 'android') {
    return children;
  }
  // On Android, Tab moves the focus to covered views too, unless they are in another window.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
