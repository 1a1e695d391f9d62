import type { Page } from '@playwright/test';
import type { NotificationPermission } from '../../src/platform/push.types';
import { DATABASE_QUESTION } from '../../test/builders/buildHookInput';
import { waitUntil } from '../../test/support/waitUntil';
import type { AppDriver } from './createAppDriver';
import type { Translate } from './fixtures';
import { getButton } from './hostSteps';

export const QUESTION_HOOK_FIELDS = {
  tool_name: 'AskUserQuestion',
  tool_input: { questions: [DATABASE_QUESTION] },
};

/** An item that arrives any earlier is part of the backlog, which raises no notification. */
function waitForLongPoll(app: AppDriver) {
  return waitUntil(() =>
    app.runInPage(({ runtime }) => runtime.inboxService.getSyncState().status === 'synced'),
  );
}

export async function lockPhone(app: AppDriver) {
  await app.runInPage(({ adapters }) => adapters.pushChannel.setLocked(true));
  await waitForLongPoll(app);
}

export async function enableBanners(app: AppDriver) {
  await app.runInPage(({ adapters }) => adapters.pushChannel.enableBanners());
  await waitForLongPoll(app);
}

export function setNotificationPermission(app: AppDriver, permission: NotificationPermission) {
  return app.runInPage(
    ({ adapters }, value) => adapters.pushChannel.setPermission(value),
    permission,
  );
}

/** Matches the notifications on the lock screen, or the banner. */
export function getNotification(page: Page) {
  return page.getByTestId('system-overlay').getByRole('article');
}

export function getNotificationButton(page: Page, name: string) {
  return getNotification(page).getByRole('button', { name, exact: true });
}

export async function openNotificationSettings(page: Page, t: Translate) {
  await getButton(page, t('settings:title')).tap();
  await page.getByRole('button', { name: t('notifications:title') }).tap();
}
