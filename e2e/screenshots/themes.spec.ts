import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { STUDIO } from '../../dev/demo/demoHostDefinitions';
import { BUILT_IN_THEMES } from '../../src/services/themes/builtInThemes';
import { buildGhosttyTheme } from '../../test/builders/buildThemeFile';
import { getButton, getField } from '../support/hostSteps';
import { getRow, openSettings } from '../support/settingsSteps';
import { expect, test } from '../support/terminalFixtures';
import {
  chooseThemeAction,
  getRadio,
  importFont,
  importTheme,
  pickFile,
} from '../support/themeSteps';

test.describe('from Settings', () => {
  test.beforeEach(async ({ app, page, t }) => {
    await app.openFresh();
    await openSettings(page, t, t('themes:title'));
  });

  test('theme gallery', async ({ captureScreen, captureVariants, page, t }) => {
    await captureVariants('themes');
    await importTheme(page, t, 'Dusk over the northern harbour, with the lighthouse lamp lit');
    await importTheme(page, t, 'Dusk');
    await getButton(page, t('moreActionsFor', { name: 'Dusk' })).waitFor();
    await captureScreen('themes-imported');
    await getButton(page, t('moreActionsFor', { name: 'Dusk' })).tap();
    await captureScreen('themes-menu');
    await getButton(page, t('delete')).tap();
    await captureScreen('themes-delete');
    await getButton(page, t('cancel')).tap();
    await importTheme(page, t, 'Broken', `${buildGhosttyTheme()}foreground = tomato`);
    await getButton(page, t('themes:chooseAnotherFile')).waitFor();
    await captureScreen('themes-import-error');
  });

  test('theme editor', async ({ captureScreen, captureVariants, page, t }) => {
    await chooseThemeAction(page, t, 'Kelp', t('themes:editCopy'));
    await getRadio(page, t('themes:colors.green')).tap();
    await captureVariants('theme-editor');
    await getRadio(page, t('themes:colors.foreground')).tap();
    await getField(page, t('themes:editor.hex')).fill('#244');
    await getField(page, t('themes:editor.hex')).fill('#244x');
    await captureScreen('theme-editor-invalid');
  });

  test('fonts', async ({ captureScreen, captureVariants, page, t }) => {
    await getRadio(page, t('themes:fonts')).tap();
    await captureVariants('fonts');
    await importFont(page, t, 'IBM Plex Mono Italic');
    await importFont(page, t, 'Inter');
    await captureScreen('fonts-imported');
    await getButton(page, t('themes:deleteFont', { name: 'Inter' })).tap();
    await captureScreen('fonts-delete');
    await getButton(page, t('cancel')).tap();
    await pickFile(page, t('themes:importFont'), 'font.ttf', Buffer.from('not a font'));
    await page.getByText(t('errors:fontFileInvalid.title')).waitFor();
    await captureScreen('fonts-import-error');
  });
});

test('themes with long names', async ({ app, captureScreen, page, t }) => {
  const themes = range(500).map((index) => ({
    ...BUILT_IN_THEMES[index % BUILT_IN_THEMES.length],
    id: randomUUID(),
    name: `Dusk ${index} over the northern harbour, with the lighthouse lamp lit`,
    source: 'imported',
    createdAt: new Date(index).toISOString(),
  }));
  await app.openFresh({ records: { themes } });
  await openSettings(page, t, t('themes:title'));
  await getRadio(page, 'Kelp').hover();
  await page.mouse.wheel(0, 20_000);
  await captureScreen('themes-long');
});

test('font and theme in the host editor', async ({ app, captureScreen, page, t }) => {
  await app.openDemo();
  await getButton(page, t('hosts:addHost')).tap();
  await getRow(page, t('themes:host.title')).tap();
  await captureScreen('host-editor-appearance');
});

test('font and theme in the terminal', async ({
  app,
  captureScreen,
  captureVariants,
  page,
  terminal,
  t,
}) => {
  await app.openDemo();
  await terminal.openSession(STUDIO.id, 'api');
  await terminal.runCommand(String.raw`printf '\e[44m \ue0a0 main \e[0;34m\ue0b0\e[0m \uf07b\n'`);
  await terminal.chooseMenuItem(t('themes:theme'));
  await getRadio(page, 'Ember').tap();
  await getRadio(page, 'IBM Plex Mono').tap();
  await expect(terminal.screen).toHaveCSS('font-family', /^Custom/);
  await captureVariants('terminal-appearance');
  await getButton(page, t('done')).tap();
  await captureScreen('terminal-themed');
});
