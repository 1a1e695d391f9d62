import { buildHost } from '../test/builders/buildHost';
import { expect, test } from './support/fixtures';
import { getButton, getHostCard } from './support/hostSteps';

test('copies a command from a guide while offline', async ({ app, page }) => {
  await app.openFresh();
  await app.setOnline(false);
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Help').tap();
  await page.getByRole('button', { name: 'A lost phone' }).tap();

  await getButton(page, 'Copy').first().tap();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('~/.holdfast/helper list-devices');
});

test('links an error to the guide that fixes it', async ({ app, page }) => {
  await app.openFresh({ records: { hosts: [buildHost({ hostname: 'studio.invalid' })] } });
  await getHostCard(page, 'Studio').tap();

  await page.getByRole('link', { name: 'How to fix this' }).tap();

  await expect(page.getByRole('button', { name: 'Set up a Mac' })).toBeVisible();
});
