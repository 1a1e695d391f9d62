import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

async function openControls(page: Page) {
  await page.goto('/controls.html');
  await expect(page.getByRole('checkbox', { name: 'Network' })).toBeEnabled();
  return page.frameLocator('iframe');
}

test.describe('a newly seeded demo', () => {
  test.use({ shouldOpenSessions: true });

  test('has live sessions over SSH and mosh with no prompt', async ({ app, backend }) => {
    await app.openDemo();

    const describeSessions = () =>
      app.runInPage(({ runtime }) =>
        runtime.sessionService
          .getState()
          .sessions.map(({ title, activeProtocol, state }) => [title, activeProtocol, state]),
      );
    await expect.poll(describeSessions).toEqual([
      ['api', 'ssh', 'live'],
      ['web', 'ssh', 'live'],
      ['api-deploy', backend.hosts.buildBox.config.protocol, 'live'],
    ]);
  });
});

test('a stored file survives a relaunch', async ({ app }) => {
  await app.openFresh();
  await app.runInPage(async ({ adapters }) => {
    const writer = await adapters.fileStore.createWriter(['downloads', 'a #1?.txt']);
    writer.writeBytes(Uint8Array.of(1, 2, 3));
    await writer.close();
  });

  await app.relaunch();

  const bytes = await app.runInPage(async ({ adapters }) => {
    const file = await adapters.fileStore.findFile(['downloads', 'a #1?.txt']);
    return file?.readBytes(1, 9);
  });
  expect(bytes).toEqual(Uint8Array.of(2, 3));
});

test.describe('the dev controls', () => {
  test('turn the network off', async ({ page, t }) => {
    const frame = await openControls(page);

    await page.getByRole('checkbox', { name: 'Network' }).uncheck();

    await expect(frame.getByText(t('errors:noNetwork.title')).first()).toBeVisible();
  });

  test('reset the app to a fresh install', async ({ page }) => {
    const frame = await openControls(page);

    await page.getByRole('button', { name: 'Fresh install' }).click();

    await expect(frame.getByRole('button', { name: 'Add your first host' })).toBeVisible();
  });

  test('restore the demo', async ({ app, page }) => {
    await app.openFresh();
    const frame = await openControls(page);

    await page.getByRole('button', { name: 'Restore demo' }).click();

    await expect(frame.getByText('Home lab')).toBeVisible();
  });
});
