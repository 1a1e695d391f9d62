import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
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
  await captureScreen('shortcut-key-picker', { viewportName: 'small' }, { textSize: 'large-text' });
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

test('shortcuts with long text', async ({ app, captureScreen, page, t }) => {
  const shortcuts = range(500).map((order) => {
    const text = `kubectl rollout restart deployment/billing-worker-${order} --namespace production`;
    return { id: randomUUID(), label: `restart-${order}`, steps: [{ text }], bytes: text, order };
  });
  await app.openFresh({ records: { shortcuts, shortcutFlags: [{ id: 'customized' }] } });
  await openSettings(page, t, t('shortcuts:title'));
  await captureScreen('shortcuts-long');
  await getButton(page, t('shortcuts:edit', { name: 'restart-0' })).tap();
  await captureScreen('shortcut-editor-long');
  await getButton(page, t('shortcuts:editor.delete')).tap();
  await captureScreen('shortcut-delete');
});
