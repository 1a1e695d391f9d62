import { formatRgb } from 'culori';
import { STUDIO } from '../dev/demo/demoHostDefinitions';
import { DEFAULT_LIGHT_THEME } from '../src/services/themes/builtInThemes';
import { buildItermColors } from '../test/builders/buildThemeFile';
import { chooseHostMenuItem, getButton, getField } from './support/hostSteps';
import { confirmSheet, getRow, openSettings } from './support/settingsSteps';
import { expect, test } from './support/terminalFixtures';
import { chooseThemeAction, getRadio, importFont, importTheme } from './support/themeSteps';

test.describe('on the Themes screen', () => {
  test.beforeEach(async ({ app, page, t }) => {
    await app.openFresh();
    await openSettings(page, t, 'Themes and fonts');
  });

  test('acceptance 6: the copy of an imported theme outlives the original', async ({ page, t }) => {
    await importTheme(page, t, 'Dusk');
    await expect(getRadio(page, 'Dusk')).toBeInViewport();

    await chooseThemeAction(page, t, 'Dusk', 'Duplicate');
    await chooseThemeAction(page, t, 'Dusk', 'Delete');
    await confirmSheet(page, 'Delete');

    await expect(getRadio(page, 'Dusk')).toBeHidden();
    await expect(getRadio(page, 'Dusk copy')).toBeVisible();
  });

  test('names the line at which a theme file is wrong', async ({ page, t }) => {
    await importTheme(page, t, 'Dusk.itermcolors', buildItermColors().replace('<real>', '<real>x'));

    await expect(page.getByRole('dialog')).toContainText('Line 8 isn’t a colour value');
  });

  test('saves a colour that was set with the hex field and a slider', async ({ page, t }) => {
    await getButton(page, 'New theme').tap();
    await getRadio(page, 'Green').tap();
    await getField(page, 'Hex colour').fill('#ff0000');
    await page.getByRole('slider', { name: 'Saturation' }).tap();
    await getButton(page, 'Save').tap();

    await chooseThemeAction(page, t, 'My theme', 'Edit');
    await getRadio(page, 'Green').tap();

    await expect(getField(page, 'Hex colour')).toHaveValue('#bf4040');
  });
});

test.describe('in the terminal', () => {
  test.beforeEach(({ app }) => app.openDemo());

  test('applies a theme and a bundled font to the open session', async ({ page, terminal }) => {
    await terminal.openSession(STUDIO.id, 'work');
    await terminal.chooseMenuItem('Theme');

    await getRadio(page, 'Daylight').tap();
    await getRadio(page, 'Fira Code').tap();

    const background = formatRgb(DEFAULT_LIGHT_THEME.background);
    await expect(terminal.frame.locator('body')).toHaveCSS('background-color', background);
    await expect(terminal.screen).toHaveCSS('font-family', /^Custom/);
  });

  test('uses an imported font that is made the default', async ({ page, terminal, t }) => {
    await terminal.openSession(STUDIO.id, 'work');
    await terminal.chooseMenuItem('Theme');
    await getButton(page, 'Manage themes and fonts').tap();

    await importFont(page, t, 'IBM Plex Mono Italic');
    await getRadio(page, 'IBM Plex Mono Italic').tap();
    await getButton(page, 'Back').tap();

    await expect(terminal.screen).toHaveCSS('font-family', /^Custom/);
  });

  test('uses the text size from the host editor', async ({ page, terminal }) => {
    await chooseHostMenuItem(page, 'Studio', 'Edit');
    await getRow(page, 'Font and theme').tap();
    await getButton(page, 'Larger text').tap();
    await getButton(page, 'Done').tap();
    await getButton(page, 'Save').tap();

    await terminal.openSession(STUDIO.id, 'work');

    await expect(terminal.screen).toHaveCSS('font-size', '13px');
  });
});
