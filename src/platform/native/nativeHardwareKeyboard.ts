import type { KeyCombination } from 'react-native-key-command';
import { addListener, constants } from 'react-native-key-command';
import type { DeviceInfo } from '../device.types';
import type { HardwareKeyboard, KeyCommand } from '../hardwareKeyboard.types';

export function createNativeHardwareKeyboard(
  operatingSystem: DeviceInfo['operatingSystem'],
): HardwareKeyboard {
  const modifierFlags =
    operatingSystem === 'ios' ? constants.keyModifierCommand : constants.keyModifierShiftControl;
  const combinations: Record<KeyCommand, KeyCombination> = {
    search: { input: 'k', modifierFlags },
    arrowUp: { input: constants.keyInputUpArrow },
    arrowDown: { input: constants.keyInputDownArrow },
    escape: { input: constants.keyInputEscape },
  };
  return { onKeyCommand: (command, listener) => addListener(combinations[command], listener) };
}
