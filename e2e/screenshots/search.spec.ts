import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { BUILD_BOX, STUDIO } from '../../dev/demo/demoHostDefinitions';
import { buildHost } from '../../test/builders/buildHost';
import { buildSessionListing } from '../../test/builders/buildSessionListing';
import { getButton } from '../support/hostSteps';
import { getSearchResult, searchFromHosts } from '../support/searchSteps';
import { expect, test } from '../support/terminalFixtures';
import { withSilentServer } from '../support/withSilentServer';

const unreachableHost = buildHost({ name: 'Garage', createdAt: '2100-01-01T00:00:00Z' });
const staleSessions = [
  { name: 'photo-api', windowCount: 1 },
  { name: 'notes', titles: ['nvim api-notes.md'] },
  'migration-of-the-customer-billing-records-to-the-new-api-schema',
  ...range(6).map((index) => `worker-${index}`),
];
const records = {
  hosts: [unreachableHost],
  sessionListings: [buildSessionListing(unreachableHost.id, staleSessions, subDays(new Date(), 1))],
};

test('search', async ({ app, captureScreen, captureVariants, page, terminal, t }) => {
  await app.openDemo({ records });
  await terminal.openSession(STUDIO.id, 'api');
  await terminal.chooseMenuItem(t('search:title'));
  await expect(getSearchResult(page, 'backup')).toBeVisible();
  await expect(getSearchResult(page, 'api-deploy')).toBeVisible();
  await captureScreen('search-all', { viewportName: 'landscape' });
  await page.getByRole('searchbox').fill('api');
  await captureVariants('search');
  await page.getByRole('searchbox').fill('kubernetes');
  await captureScreen('search-no-match');
  await app.setOnline(false);
  await page.getByRole('searchbox').fill('build');
  await captureScreen('search-offline');
});

test('search without hosts, then with one that is slow', async ({
  app,
  captureScreen,
  page,
  t,
}) => {
  await app.openFresh();
  await getButton(page, t('settings:title')).waitFor();
  await page.keyboard.press('Meta+k');
  await captureScreen('search-no-hosts');
  await page.keyboard.press('Escape');
  await withSilentServer(async (port) => {
    const host = buildHost({ hostname: '127.0.0.1', port });
    await app.runInPage(({ runtime }, record) => runtime.hostRepository.saveRecord(record), host);
    await searchFromHosts(page, t, 'api');
    await captureScreen('search-loading');
  });
});

test('search with long names', async ({ app, captureScreen, page, t }) => {
  const host = buildHost({ name: 'Production database replica in the Frankfurt data centre' });
  const names = range(500).map(
    (index) => `api-${index}-migration-of-the-customer-billing-records-to-the-schema`,
  );
  const sessionListings = [buildSessionListing(host.id, names)];
  await app.openFresh({ records: { hosts: [host], sessionListings } });
  await searchFromHosts(page, t, 'api');
  await captureScreen('search-long');
});

test.describe('on a tablet', () => {
  test.use({ viewportName: 'tablet' });

  test('sidebar and palette', async ({ app, captureScreen, page, terminal, t }) => {
    await app.openDemo({ records });
    await terminal.openSession(BUILD_BOX.id, 'api-deploy');
    await terminal.openSession(STUDIO.id, 'web');
    await terminal.openSession(STUDIO.id, 'api');
    await captureScreen('sidebar', { appearance: 'light' }, { textSize: 'large-text' });
    await searchFromHosts(page, t, 'api');
    await captureScreen('search-palette');
    await page.keyboard.press('Escape');
    await getButton(page, t('sidebar:hide')).tap();
    await captureScreen('sidebar-collapsed');
  });
});
