import { buildHost } from '../../../test/builders/buildHost';
import { buildGhosttyTheme, SAMPLE_COLORS } from '../../../test/builders/buildThemeFile';
import { buildLocalFile } from '../../../test/fakes/fakeFiles';
import { startTestRuntime } from '../../../test/support/startTestRuntime';
import { DEFAULT_DARK_THEME } from './builtInThemes';

async function startWithImportedTheme() {
  const { runtime, adapters } = await startTestRuntime();
  const theme = await runtime.themeService.importTheme(buildLocalFile('Dusk', buildGhosttyTheme()));
  return { ...runtime, adapters, theme };
}

it('keeps an imported theme across a relaunch', async () => {
  const { adapters } = await startWithImportedTheme();

  const { runtime } = await startTestRuntime(adapters);

  expect(runtime.themeStore.getState().themes.at(-1)).toMatchObject({
    ...SAMPLE_COLORS,
    name: 'Dusk',
    source: 'imported',
  });
});

it('saves a copy of a built-in theme as a custom theme', async () => {
  const { themeService } = await startWithImportedTheme();

  const copy = await themeService.createTheme({ ...DEFAULT_DARK_THEME, name: 'Harbor copy' });

  expect(copy.source).toBe('custom');
  expect(copy.id).not.toBe(DEFAULT_DARK_THEME.id);
});

it('numbers a theme whose name is taken', async () => {
  const { themeService, theme } = await startWithImportedTheme();
  await themeService.createTheme(theme);

  expect((await themeService.createTheme(theme)).name).toBe('Dusk 3');
});

it('keeps the name of a theme whose colours are edited', async () => {
  const { themeService, themeRepository, theme } = await startWithImportedTheme();

  await themeService.updateTheme(theme.id, { ...theme, cursor: '#123456' });

  expect(themeRepository.getAll()).toEqual([{ ...theme, cursor: '#123456' }]);
});

it('returns the hosts of a deleted theme to the default theme', async () => {
  const { themeService, hostRepository, theme } = await startWithImportedTheme();
  await hostRepository.saveRecord(buildHost({ themeId: theme.id }));
  await hostRepository.saveRecord(buildHost({ themeId: DEFAULT_DARK_THEME.id }));

  await themeService.deleteTheme(theme.id);

  expect(hostRepository.getAll().map(({ themeId }) => themeId)).toEqual([
    undefined,
    DEFAULT_DARK_THEME.id,
  ]);
});

it('falls back to Harbor when the default theme is deleted', async () => {
  const { themeService, themeStore, settingsService, theme } = await startWithImportedTheme();
  await settingsService.updateSettings({ defaultThemeId: theme.id });

  await themeService.deleteTheme(theme.id);

  expect(themeStore.getState().defaultTheme.name).toBe('Harbor');
});
