import { Appearance } from 'react-native';
import { syncColorScheme } from './syncColorScheme';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('applies the appearance %s as the color scheme %s', (appearance, expectedScheme) => {
  syncColorScheme({ getSettings: () => ({ appearance }), onChange: jest.fn() });
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('applies a changed appearance', () => {
  const settings = { appearance: 'dark' };
  const onChange = jest.fn();
  syncColorScheme({ getSettings: () => settings, onChange });

  settings.appearance = 'light';
  onChange.mock.lastCall[0]();

  expect(setColorScheme).toHaveBeenLastCalledWith('light');
});
