import { DeviceEventEmitter } from 'react-native';
import nativeModule from 'react-native-key-command/lib/commonjs/KeyCommand';
import { createNativeHardwareKeyboard } from './nativeHardwareKeyboard';

jest.mock('react-native-key-command/lib/commonjs/KeyCommand', () => ({
  getConstants: () => ({ keyModifierCommand: 1, keyModifierShiftControl: 3, keyInputUpArrow: 19 }),
  registerKeyCommands: jest.fn(),
  unregisterKeyCommands: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

const { keyModifierCommand, keyModifierShiftControl } = nativeModule.getConstants();

it.each([
  ['ios', keyModifierCommand],
  ['android', keyModifierShiftControl],
])('registers the search key of %s', (operatingSystem, modifierFlags) => {
  createNativeHardwareKeyboard(operatingSystem).onKeyCommand('search', jest.fn());

  expect(nativeModule.registerKeyCommands).toHaveBeenLastCalledWith([
    { input: 'k', modifierFlags },
  ]);
});

it('calls the listener for its own key only', () => {
  const listener = jest.fn();
  createNativeHardwareKeyboard('android').onKeyCommand('arrowUp', listener);

  DeviceEventEmitter.emit('onKeyCommand', { input: '19', modifierFlags: 0 });
  DeviceEventEmitter.emit('onKeyCommand', { input: '20', modifierFlags: 0 });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('unregisters exactly the combination that it registered', () => {
  const unsubscribe = createNativeHardwareKeyboard('android').onKeyCommand('arrowUp', jest.fn());

  unsubscribe();

  expect(nativeModule.unregisterKeyCommands.mock.lastCall).toEqual(
    nativeModule.registerKeyCommands.mock.lastCall,
  );
});
