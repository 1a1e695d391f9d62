import { expect, test } from './support/fixtures';
import { getButton } from './support/hostSteps';

test('switches the language without a restart', async ({ app, page }) => {
  await app.openFresh();
  await getButton(page, 'Settings').tap();
  await page.getByRole('button', { name: 'General' }).tap();
  await page.getByRole('button', { name: 'Language' }).tap();

  await page.getByRole('radio', { name: 'Deutsch' }).tap();

  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
});

test.describe('on a Japanese phone', () => {
  test.use({ locale: 'ja-JP' });

  test('starts in the device language', async ({ app, page }) => {
    await app.openFresh();

    await expect(page.getByRole('heading', { name: 'ホスト', exact: true })).toBeVisible();
  });
});
