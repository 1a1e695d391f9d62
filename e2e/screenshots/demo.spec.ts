import { STUDIO } from '../../dev/demo/demoHostDefinitions';
import { getButton } from '../support/hostSteps';
import { openInbox, waitForItems } from '../support/inboxSteps';
import { expect, test } from '../support/terminalFixtures';

test.use({ shouldOpenSessions: true, shouldStartAgents: true });

test('the images of the README', async ({ app, page, t, terminal, captureScreen }) => {
  await app.openDemo();
  await waitForItems(app, 2);
  await expect(page.getByRole('button', { name: /^api,/ })).toContainText('1. Yes');
  await captureScreen('demo-hosts');
  await openInbox(page, t);
  await captureScreen('demo-inbox');
  await getButton(page, t('back')).tap();
  await terminal.startSession(STUDIO.id, 'api');
  await expect(terminal.screen).toContainText('1. Yes');
  await getButton(page, t('chat:title')).tap();
  await page.getByText('Read login.ts').waitFor();
  await captureScreen('demo-chat');
  await getButton(page, t('back')).tap();
  await captureScreen('demo-terminal');
});
