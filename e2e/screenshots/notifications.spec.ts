import { test } from '../support/fixtures';
import { getButton } from '../support/hostSteps';
import { openInbox, pairDemoHost, raiseRequest, waitForItems } from '../support/inboxSteps';
import {
  enableBanners,
  getNotificationButton,
  lockPhone,
  openNotificationSettings,
  QUESTION_HOOK_FIELDS,
  setNotificationPermission,
} from '../support/notificationSteps';
import { LARGE_TEXT } from '../support/presentation';

test.beforeEach(async ({ app, backend }) => {
  await app.openDemo();
  await pairDemoHost(app, backend.hosts.studio);
});

test('banner and lock screen', async ({ app, page, t, backend, captureScreen }) => {
  await enableBanners(app);
  raiseRequest(backend.hosts.studio, QUESTION_HOOK_FIELDS);
  await getNotificationButton(page, t('inbox:actions.reply')).tap();
  await captureScreen('notification-banner');

  await lockPhone(app);
  raiseRequest(backend.hosts.studio);
  await waitForItems(app, 2);
  await captureScreen('notification-lock-screen');
});

test('notification settings', async ({ app, page, t, captureScreen, captureVariants }) => {
  await openNotificationSettings(page, t);
  await page.getByText(t('notifications:noGateway.title')).waitFor();
  await captureVariants('notifications');
  await setNotificationPermission(app, 'undetermined');
  await captureScreen('notifications-permission', LARGE_TEXT);
  await setNotificationPermission(app, 'denied');
  await captureScreen('notifications-refused');
  await getButton(page, t('notifications:permission.keepOff')).tap();
  await captureScreen('notifications-off');
});

test('notification permission', async ({ app, page, t, backend, captureScreen }) => {
  await setNotificationPermission(app, 'undetermined');
  raiseRequest(backend.hosts.studio);
  await waitForItems(app, 1);
  await openInbox(page, t);
  await getButton(page, t('notifications:permission.allow')).tap();
  await captureScreen('notification-prompt');
  await getButton(page, 'Don’t allow').tap();
  await captureScreen('inbox-notifications-refused');
});
