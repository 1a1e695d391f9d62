import { noop } from 'es-toolkit';
import { openChat, showAgentScreen } from '../support/chatSteps';
import { getButton, getField } from '../support/hostSteps';
import { LARGE_TEXT } from '../support/presentation';
import { test } from '../support/terminalFixtures';

test.beforeEach(({ app }) => app.openDemo());

test('dictation in Chat View', async ({
  app,
  page,
  t,
  terminal,
  backend,
  captureScreen,
  captureVariants,
}) => {
  await showAgentScreen(backend.hosts.studio, 'api', 'gemini', 'finished');
  await openChat({ page, t, terminal }, backend.hosts.studio);
  await page.getByText('Message received.').waitFor();
  await getButton(page, t('dictation:start')).tap();
  await captureVariants('dictation-listening');

  await getButton(page, t('dictation:stop')).tap();
  await app.runInPage(({ adapters }) => adapters.microphone.denyPermission());
  await getButton(page, t('dictation:start')).tap();
  await captureScreen('dictation-refused', LARGE_TEXT);
});

test('dictation in the terminal', async ({ app, page, t, terminal, backend, captureScreen }) => {
  await terminal.openSession(backend.hosts.studio.config.id, 'api');
  await getButton(page, t('dictation:start')).tap();
  await captureScreen('dictation-terminal');

  await getButton(page, t('dictation:cancel')).tap();
  await app.updateSettings({ dictationMode: 'cloud' });
  await getButton(page, t('dictation:start')).tap();
  await captureScreen('dictation-terminal-error', LARGE_TEXT);
});

test('dictation settings', async ({ page, t, captureScreen, captureVariants }) => {
  await getButton(page, t('settings:title')).tap();
  await page.getByRole('button', { name: t('dictation:title') }).tap();
  await captureVariants('dictation-settings');

  await page.getByRole('radio', { name: t('dictation:mode.cloud') }).tap();
  await getField(page, t('provider:address')).fill('http://speech.example.com/v1');
  await getButton(page, t('save')).tap();
  await captureScreen('dictation-provider-invalid');

  await getField(page, t('provider:address')).fill('speech.example.com/v1');
  await getField(page, t('provider:model')).fill('whisper-1');
  await getField(page, t('provider:key')).fill('example-key');
  await getButton(page, t('save')).tap();
  await captureVariants('dictation-provider');
});

test('a provider that fails', async ({ page, t, backend, captureScreen }) => {
  const providerUrl = `http://127.0.0.1:${backend.closedPort}/v1`;
  async function recordSpeech() {
    await getButton(page, t('dictation:start')).tap();
    await getButton(page, t('dictation:stop')).tap();
  }
  await getButton(page, t('settings:title')).tap();
  await page.getByRole('button', { name: t('dictation:title') }).tap();
  await page.getByRole('radio', { name: t('dictation:mode.cloud') }).tap();
  await getField(page, t('provider:address')).fill(providerUrl);
  await getField(page, t('provider:model')).fill('whisper-1');
  await getButton(page, t('save')).tap();
  await recordSpeech();
  await getButton(page, t('details')).waitFor();
  await captureScreen('dictation-failed');

  await page.route(`${providerUrl}/**`, noop);
  await recordSpeech();
  await captureScreen('dictation-transcribing');

  await getButton(page, t('provider:remove')).tap();
  await captureScreen('dictation-provider-remove');
});
