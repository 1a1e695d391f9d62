import { test } from '../support/fixtures';
import { getButton } from '../support/hostSteps';
import { getRow, openSettings } from '../support/settingsSteps';

test('help and about', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openFresh();
  await openSettings(page, t, t('help:about.title'));
  await captureVariants('about');
  await page.getByRole('button', { name: /MIT$/ }).first().tap();
  await captureScreen('about-license');
  await getButton(page, t('done')).tap();
  await getButton(page, t('back')).tap();
  await getRow(page, t('help:title')).tap();
  await captureVariants('help');
  await getRow(page, t('help:guides.macHost.title')).tap();
  await captureVariants('guide');
});
