import type { Page } from '@playwright/test';
import type { FakeStoreState } from '../../test/fakes/fakeEntitlements';
import { buildProEntitlement } from '../../test/fakes/fakeEntitlements';
import type { DevServer } from '../../test/support/preview/startDevServer';
import { startDevServer } from '../../test/support/preview/startDevServer';
import type { AppDriver } from './createAppDriver';
import type { Translate } from './fixtures';
import { getButton, getField } from './hostSteps';
import { getRow } from './settingsSteps';
import { test as terminalTest } from './terminalFixtures';

export { expect } from './terminalFixtures';

export function setStoreState(app: AppDriver, changes: Partial<FakeStoreState>) {
  return app.runInPage(({ adapters }, state) => adapters.entitlements.setState(state), changes);
}

export function grantPro(app: AppDriver) {
  return setStoreState(app, { entitlement: buildProEntitlement() });
}

export async function openTypedPort(page: Page, t: Translate, port: number) {
  await getField(page, t('preview:ports.field')).fill(String(port));
  await getButton(page, t('preview:ports.open')).tap();
}

export function getPreviewedPage(page: Page, t: Translate) {
  return page.getByTitle(t('preview:browser.page')).contentFrame();
}

export async function enableSmartNotices(page: Page, t: Translate, baseUrl: string) {
  await page.getByRole('switch').tap();
  await getField(page, t('provider:address')).fill(baseUrl);
  await getField(page, t('provider:model')).fill('small-model');
  await getField(page, t('provider:key')).fill('sk-test');
  await getButton(page, t('save')).tap();
}

export const test = terminalTest.extend<{
  devServer: DevServer;
  /** From Hosts, opens a terminal on `hostId` and chooses Preview in its menu. */
  openPreview: (hostId: string) => Promise<void>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  devServer: async ({}, provide) => {
    const devServer = await startDevServer();
    await provide(devServer);
    devServer.stop();
  },
  openPreview: ({ page, t, terminal }, provide) =>
    provide(async (hostId) => {
      await terminal.openSession(hostId);
      await getButton(page, t('terminal:menu.label')).click();
      await getRow(page, t('preview:title')).click();
    }),
});
