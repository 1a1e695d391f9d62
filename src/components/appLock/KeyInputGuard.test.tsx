import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal, Platform, Text } from 'react-native';
import { AppRuntimeContext } from '../../hooks/useAppRuntime';
import { createErrorReporter } from '../../services/errorReporter';
import { KeyInputGuard } from './KeyInputGuard';

function renderGuard(operatingSystem) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  render(
    <AppRuntimeContext value={{ errorReporter: createErrorReporter() }}>
      <KeyInputGuard>
        <Text>Unlock</Text>
      </KeyInputGuard>
    </AppRuntimeContext>,
  );
}

it('blurs the focused text field', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  renderGuard('ios');
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('shows its children in a separate window on Android', () => {
  renderGuard('android');
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Unlock')).toBeOnTheScreen();
});

it("leaves the app on Android's back button", () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  renderGuard('android');
  fireEvent(screen.getByText('Unlock'), 'requestClose');
  expect(exitApp).toHaveBeenCalled();
});
