import { FAKE_TRANSCRIPT } from '../test/fakes/fakeDictation';
import { openChat } from './support/chatSteps';
import { getButton, getField } from './support/hostSteps';
import { expect, test } from './support/terminalFixtures';

test.beforeEach(({ app }) => app.openDemo());

test.describe('in Chat View', () => {
  test.beforeEach(async ({ page, t, terminal, backend }) => {
    await openChat({ page, t, terminal }, backend.hosts.studio, 'api');
    await getField(page, 'Message').fill('Typed.');
  });

  test('dictated text is added to the typed text', async ({ page }) => {
    await getButton(page, 'Dictate').tap();
    await getButton(page, 'Finish dictating').tap();

    await expect(getField(page, 'Message')).toHaveValue(`Typed. ${FAKE_TRANSCRIPT}`);
  });

  test('a refused microphone offers Settings and keeps the typed text', async ({ app, page }) => {
    await app.runInPage(({ adapters }) => adapters.microphone.denyPermission());

    await getButton(page, 'Dictate').tap();

    await expect(getButton(page, 'Open Settings')).toBeVisible();
    await expect(getField(page, 'Message')).toHaveValue('Typed.');
  });
});

test('text dictated in the terminal opens in the composer for editing', async ({
  page,
  t,
  terminal,
  backend,
}) => {
  await terminal.startSession(backend.hosts.studio.config.id, 'api');

  await getButton(page, 'Dictate').tap();
  await getButton(page, 'Finish dictating').tap();

  await expect(getField(page, t('terminal:composer.fieldLabel'))).toHaveValue(FAKE_TRANSCRIPT);
});
