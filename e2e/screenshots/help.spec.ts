import { kebabCase } from 'es-toolkit';
import { GUIDE_STEPS } from '../../src/services/help/guideSteps';
import type { GuideId } from '../../src/types/help.types';
import { test } from '../support/fixtures';
import { getButton } from '../support/hostSteps';
import { LARGE_TEXT } from '../support/presentation';
import { getRow, openSettings } from '../support/settingsSteps';

test.beforeEach(({ app }) => app.openFresh());

test('about', async ({ page, t, captureScreen, captureVariants }) => {
  await openSettings(page, t, t('help:about.title'));
  await captureVariants('about');
  await getRow(page, '@azurity/pure-nerd-font').tap();
  await captureScreen('about-license', LARGE_TEXT);
});

test('guides', async ({ page, t, captureScreen, captureVariants }) => {
  await openSettings(page, t, t('help:title'));
  await captureVariants('help');
  let guideId: GuideId;
  for (guideId in GUIDE_STEPS) {
    await getRow(page, t(`help:guides.${guideId}.title`)).tap();
    await (guideId === 'tailscale' ? captureVariants : captureScreen)(
      `guide-${kebabCase(guideId)}`,
    );
    await getButton(page, t('back')).tap();
  }
});
