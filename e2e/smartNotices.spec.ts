import type { RecordingServer } from '../test/support/startRecordingServer';
import { startRecordingServer } from '../test/support/startRecordingServer';
import { openInbox, pairDemoHost, raiseRequest } from './support/inboxSteps';
import { enableSmartNotices, expect, grantPro, test } from './support/proSteps';
import { openSettings } from './support/settingsSteps';

const NOTICE = 'Migrates the database of api';
let provider: RecordingServer;

test.beforeEach(async ({ app, page, t, backend }) => {
  provider = await startRecordingServer((_request, response) =>
    response.end(JSON.stringify({ choices: [{ message: { content: NOTICE } }] })),
  );
  await app.openDemo();
  await grantPro(app);
  await pairDemoHost(app, backend.hosts.studio);
  await openSettings(page, t, 'Smart notices');
  await enableSmartNotices(page, t, provider.url);
  await page.getByText('StudioOn').waitFor();
});

test.afterEach(() => provider.stop());

test("the inbox shows the provider's notice beside the command", async ({
  app,
  page,
  t,
  backend,
}) => {
  await app.relaunch();
  await openInbox(page, t);

  const request = raiseRequest(backend.hosts.studio);

  await expect(page.getByText(NOTICE)).toBeVisible();
  await expect(page.getByText('npm run db:migrate')).toBeVisible();
  request.withdraw();
});

test('turning smart notices off erases the key from the computer', async ({ page, backend }) => {
  const findKeyFiles = () =>
    backend.hosts.studio.runCommand('grep -rl sk-test ~/.holdfast || true');
  expect(await findKeyFiles()).not.toBe('');

  await page.getByRole('switch').tap();

  await expect.poll(findKeyFiles).toBe('');
});
