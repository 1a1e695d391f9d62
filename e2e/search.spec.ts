import { STUDIO } from '../dev/demo/demoHostDefinitions';
import { buildHost } from '../test/builders/buildHost';
import { buildSessionListing } from '../test/builders/buildSessionListing';
import { getButton, getHostCard } from './support/hostSteps';
import { getSearchResult, searchFromHosts } from './support/searchSteps';
import { expect, test } from './support/terminalFixtures';

test('acceptance 4: Cmd-K finds "api" on two hosts and opens a match', async ({
  app,
  page,
  terminal,
}) => {
  await app.openDemo();
  await expect(getHostCard(page, 'Build box')).toBeVisible();

  await page.keyboard.press('Meta+k');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('api');

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText(['Studio', 'Build box']);
  await expect(getSearchResult(page, 'api-deploy')).toBeVisible();
  await getSearchResult(page, 'api').tap();
  await expect(terminal.screen).toContainText('git diff --stat');
});

test('finds cached sessions while offline', async ({ app, page, t }) => {
  const host = buildHost();
  const sessionListings = [buildSessionListing(host.id, ['Café', 'web'])];
  await app.openFresh({ records: { hosts: [host], sessionListings } });
  await app.setOnline(false);

  await searchFromHosts(page, t, 'cafe');

  await expect(getSearchResult(page, 'Café')).toBeVisible();
  await expect(getSearchResult(page, 'web')).toBeHidden();
});

test.describe('on a tablet, while the terminal has focus', () => {
  test.use({ viewportName: 'tablet' });

  test.beforeEach(async ({ app, terminal }) => {
    await app.openDemo();
    await terminal.openSession(STUDIO.id, 'work');
    await expect(terminal.field).toBeFocused();
  });

  test('Cmd-K, an arrow key and Enter switch to another session', async ({ page }) => {
    await page.keyboard.press('Meta+k');
    await expect(getSearchResult(page, 'web')).toBeVisible();

    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('tab', { selected: true })).toHaveText('web');
  });

  test('Escape closes Search and returns the keyboard to the shell', async ({ page, terminal }) => {
    await terminal.chooseMenuItem('Search');
    await expect(page.getByRole('searchbox')).toBeFocused();

    await page.keyboard.press('Escape');

    await expect(page.getByRole('searchbox')).toBeHidden();
    await terminal.runCommand('echo typed');
    await terminal.waitForLine('typed');
  });

  test('Ctrl-K reaches the shell', async ({ page, terminal }) => {
    await terminal.typeText('echo keptX');
    await page.keyboard.press('ArrowLeft');

    await page.keyboard.press('Control+k');
    await page.keyboard.press('Enter');

    await terminal.waitForLine('kept');
  });

  test('the sidebar opens a listed session', async ({ page, terminal }) => {
    await page.getByRole('navigation').getByRole('tab', { name: 'api' }).tap();

    await expect(terminal.screen).toContainText('git diff --stat');
  });

  for (const [trigger, expectedWidth, removeSidebar] of [
    ['collapsing the sidebar', 1180, ({ page }) => getButton(page, 'Hide sidebar').tap()],
    ['a short, wide window', 750, ({ app }) => app.setViewport('landscape')],
  ] as const) {
    test(`${trigger} gives the same page the whole width`, async ({ app, page, terminal }) => {
      const pageBody = await terminal.frame.locator('body').elementHandle();

      await removeSidebar({ app, page });

      await expect.poll(() => pageBody.evaluate(() => window.innerWidth)).toBe(expectedWidth);
    });
  }
});
