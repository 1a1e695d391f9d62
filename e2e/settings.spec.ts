import { expect, test } from './support/fixtures';
import { getButton, getField, getHostCard } from './support/hostSteps';
import {
  chooseBackupFile,
  confirmSheet,
  exportBackup,
  getRow,
  openSettings,
  removeAllSecrets,
  saveHostWithKey,
  unlockBackup,
} from './support/settingsSteps';

test.describe('a key', () => {
  test.beforeEach(async ({ app, page, t }) => {
    await app.openFresh();
    await saveHostWithKey(app, 'Work key');
    await openSettings(page, t, 'Keys', 'Work key');
  });

  test('can be renamed', async ({ page }) => {
    await getRow(page, 'Rename').tap();
    await getField(page, 'Name').fill('Home key');
    await confirmSheet(page, 'Save');

    await expect(page.getByRole('heading', { name: 'Home key' })).toBeVisible();
  });

  test('is deleted after a confirmation that names its hosts', async ({ page }) => {
    await getRow(page, 'Delete key').tap();
    await expect(page.getByRole('dialog')).toContainText('Studio');

    await confirmSheet(page, 'Delete key');

    await expect(page.getByText('No keys yet')).toBeVisible();
  });
});

test.describe('App lock', () => {
  test.beforeEach(async ({ app, page, t }) => {
    await app.openDemo();
    await openSettings(page, t, 'Privacy & data');
    page.once('dialog', (prompt) => prompt.accept());
    await page.getByRole('switch', { name: 'App lock' }).tap();
  });

  test('hides the app from touch and screen readers', async ({ app, page }) => {
    await getRow(page, 'Delete my data').tap();

    await app.setAppState('background');

    await expect(page.getByRole('button')).toHaveText([/Unlock/]);
    await getButton(page, 'Unlock').tap({ trial: true });
  });

  test('keeps the sessions connected', async ({ app, page, backend }) => {
    const readSessionStates = () =>
      app.runInPage(({ runtime }) =>
        runtime.sessionService.getState().sessions.map(({ state }) => state),
      );
    await app.runInPage(
      ({ runtime }, hostId) => runtime.sessionService.openSession({ hostId, multiplexerName: '' }),
      backend.hosts.studio.config.id,
    );
    await expect.poll(readSessionStates).toEqual(['live']);

    await app.setAppState('background');
    await getButton(page, 'Unlock').waitFor();

    expect(await readSessionStates()).toEqual(['live']);
  });
});

test('a locked app opens once the user passes the prompt', async ({ app, page }) => {
  await app.openFresh({ settings: { appLockEnabled: true } });
  page.once('dialog', (prompt) => prompt.accept());

  await getButton(page, 'Unlock').tap();

  await expect(getButton(page, 'Add your first host')).toBeVisible();
});

test('a new phone connects without a prompt after restoring a backup with credentials', async ({
  app,
  page,
  t,
}) => {
  await app.openDemo();
  await openSettings(page, t, 'Privacy & data', 'Move to a new phone');
  await page.getByRole('switch', { name: 'Include passwords and keys' }).tap();
  page.once('dialog', (prompt) => prompt.accept());
  const filePath = await exportBackup(page, t);
  await app.openFresh();

  await getButton(page, 'Restore from a backup').tap();
  await chooseBackupFile(page, t, filePath);
  await unlockBackup(page, t);
  await getButton(page, 'Restore').tap();
  await getButton(page, 'Done').tap();
  await getHostCard(page, 'Studio').tap();

  await expect(page.getByText('work', { exact: true })).toBeVisible();
});

test('a restore offers to pair a computer again', async ({ app, page, t }) => {
  await app.openFresh();
  await getButton(page, 'Restore from a backup').tap();
  await chooseBackupFile(page, t);
  await unlockBackup(page, t);

  await getButton(page, 'Restore').tap();

  await expect(getRow(page, 'Pair Studio again')).toBeVisible();
});

test('a host that lost its secrets asks only for its password', async ({ app, page, backend }) => {
  await app.openDemo();
  await removeAllSecrets(app);

  await getHostCard(page, 'Studio').tap();
  await getField(page, 'Password').fill(backend.hosts.studio.config.password);
  await page.keyboard.press('Enter');

  await expect(page.getByText('work', { exact: true })).toBeVisible();
});

test('Hosts reports an unreadable record until the notice is dismissed', async ({ app, page }) => {
  await app.openDemo({ storageEntries: { 'record/hosts/damaged': '{' } });
  const notice = page.getByText('1 saved item couldn’t be read');
  await expect(notice).toBeVisible();

  await getButton(page, 'Dismiss').tap();

  await expect(notice).toBeHidden();
});
