import { test } from '../support/fixtures';
import { getButton, getField } from '../support/hostSteps';
import { openSettings } from '../support/settingsSteps';
import { getRadio } from '../support/themeSteps';

test('shortcuts', async ({ app, captureScreen, captureVariants, page, t }) => {
  await app.openFresh();
  await openSettings(page, t, t('shortcuts:title'));
  await captureVariants('shortcuts');
  await app.runInPage(({ runtime: { shortcutService } }) =>
    Promise.all(shortcutService.getShortcuts().map(({ id }) => shortcutService.deleteShortcut(id))),
  );
  await captureScreen('shortcuts-empty');
  await getButton(page, t('shortcuts:add')).tap();
  await getButton(page, t('save')).tap();
  await captureScreen('shortcut-editor-invalid');
  await getButton(page, t('shortcuts:editor.addKey')).tap();
  await captureScreen('shortcut-key-picker');
  await page.getByRole('switch', { name: 'ctrl' }).tap();
  await getRadio(page, t('shortcuts:keyPicker.letters')).tap();
  await captureScreen('shortcut-key-picker-letters');
  await getButton(page, 'U').tap();
  await getButton(page, t('shortcuts:editor.addText')).tap();
  await getField(page, t('shortcuts:editor.text', { position: 2 })).fill('npm test');
  await getButton(page, t('shortcuts:editor.addKey')).tap();
  await getButton(page, 'Enter').tap();
  await captureVariants('shortcut-editor');
});
