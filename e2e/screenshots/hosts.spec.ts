import { range } from 'es-toolkit';
import { generateDemoSecrets } from '../../dev/demo/demoSecrets';
import { buildHost } from '../../test/builders/buildHost';
import { buildSessionListing } from '../../test/builders/buildSessionListing';
import { expect, test } from '../support/fixtures';
import {
  chooseHostMenuItem,
  generateKeyText,
  getButton,
  getField,
  getHostCard,
  openKeyPicker,
  openLongPressMenu,
} from '../support/hostSteps';
import { withSilentServer } from '../support/withSilentServer';

const LONG_HOST_NAME = 'Production database replica in the Frankfurt data centre';

test('first run', async ({ app, page, t, captureVariants }) => {
  await app.openFresh();
  await expect(getButton(page, t('hosts:welcome.addFirstHost'))).toBeVisible();
  await captureVariants('hosts-first-run');
});

test.describe('with open sessions', () => {
  test.use({ shouldOpenSessions: true });

  test('hosts', async ({ app, page, t, captureScreen, captureVariants }) => {
    await app.openDemo();
    await expect(page.getByText(t('hosts:liveCount', { count: 2 }))).toBeVisible();
    await expect(page.getByRole('button', { name: /^api,/ })).toContainText('$');
    await captureVariants('hosts');
    await app.setOnline(false);
    await expect(page.getByText(t('sessions:state.reconnecting'))).toHaveCount(3);
    await captureScreen('hosts-offline');
  });
});

test('hosts with long names', async ({ app, page, t, captureScreen }) => {
  const hosts = range(500).map((index) =>
    buildHost({
      name: `${LONG_HOST_NAME} ${index}`,
      hostname: `replica-${index}.eu-central.internal.example`,
      createdAt: new Date(index).toISOString(),
      lastConnectedAt: new Date(Date.now() - ((index ** 3 * 900_000) % 1e11)).toISOString(),
    }),
  );
  await app.openFresh({ records: { hosts } });
  await expect(getHostCard(page, `${LONG_HOST_NAME} 0`)).toBeVisible();
  await captureScreen('hosts-long', { textSize: 'large-text' });
  await chooseHostMenuItem(page, `${LONG_HOST_NAME} 0`, t('delete'));
  await captureScreen('hosts-delete', { textSize: 'large-text' });
});

test('host editor', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openFresh();
  await getButton(page, t('hosts:welcome.addFirstHost')).tap();
  await getField(page, t('hosts:editor.name')).fill('Studio');
  await getField(page, t('hosts:editor.hostname')).fill('dev@studio.local');
  await captureVariants('host-editor');
  await getField(page, t('hosts:editor.port')).fill('70000');
  await getButton(page, t('save')).tap();
  await expect(page.getByText(t('hosts:validation.port'))).toBeVisible();
  await captureScreen('host-editor-invalid', { textSize: 'large-text' });
  await page.getByRole('button', { name: t('hosts:tunnel.title') }).tap();
  await page.getByRole('switch').tap();
  await captureScreen('host-editor-tunnel', { textSize: 'large-text' });
  await getButton(page, t('done')).tap();
  await page.getByRole('button', { name: t('hosts:mosh.title') }).tap();
  await getField(page, t('hosts:mosh.portRange')).fill('61000-60000');
  await captureScreen('host-editor-mosh');
  await getButton(page, t('done')).tap();
  await getButton(page, t('cancel')).tap();
  await captureScreen('host-editor-discard');
});

test('keys in the host editor', async ({ app, page, t, captureScreen }) => {
  await app.openFresh();
  await getButton(page, t('hosts:welcome.addFirstHost')).tap();
  await openKeyPicker(page, t);
  await page.getByRole('button', { name: t('keys:generate') }).tap();
  await captureScreen('key-picker', { textSize: 'large-text' });
  await getButton(page, t('done')).tap();
  await getButton(page, t('hosts:test.title')).scrollIntoViewIfNeeded();
  await captureScreen('host-editor-key', { language: 'de' }, { textSize: 'large-text' });
  await page.getByRole('button', { name: t('keys:defaultName') }).tap();
  await page.getByRole('button', { name: t('keys:import') }).tap();
  await getField(page, t('keys:pasteLabel')).fill(generateKeyText('correct'));
  await getButton(page, t('keys:importAction')).tap();
  await getField(page, t('keys:passphrase')).fill('incorrect');
  await getButton(page, t('keys:importAction')).tap();
  await expect(page.getByText(t('errors:wrongPassphrase.title'))).toBeVisible();
  await captureScreen('key-import', { textSize: 'large-text' });
});

test('connection test', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openDemo();
  await chooseHostMenuItem(page, 'Studio', t('edit'));
  await getButton(page, t('hosts:test.title')).tap();
  await expect(page.getByText(t('hosts:test.passed'), { exact: true })).toBeVisible();
  await captureScreen('connection-test-passed');
  await getButton(page, t('done')).tap();
  await getField(page, t('hosts:editor.hostname')).fill('studio.invalid');
  await getButton(page, t('hosts:test.title')).tap();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureVariants('connection-test-failed');
  await getButton(page, t('done')).tap();
  await getButton(page, t('hosts:editor.forgetPassword')).tap();
  await captureScreen('host-editor-forget-password');
});

test('session picker', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openDemo();
  await app.setOnline(false);
  await getHostCard(page, 'Studio').tap();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('picker-no-network');
  await app.setOnline(true);
  await expect(page.getByRole('button', { name: /^work/ })).toBeVisible();
  await captureVariants('picker');
  await app.setOnline(false);
  await expect(page.getByText(t('errors:noNetwork.title'), { exact: true })).toBeVisible();
  await captureScreen('picker-offline');
});

test('session picker with long names', async ({ app, page, t, captureScreen }) => {
  const host = buildHost({ name: LONG_HOST_NAME, hostname: 'replica.eu-central.internal.example' });
  const sessions = range(500).map((index) => ({
    name: `${index}-migration-of-the-customer-billing-records-to-the-new-schema`,
    directory: '~/code/billing/services/invoices/migrations',
    lastActivityAt: new Date(Date.now() - index ** 2 * 3_600_000).toISOString(),
  }));
  const sessionListings = [buildSessionListing(host.id, sessions)];
  await app.openFresh({ records: { hosts: [host], sessionListings } });
  await app.setOnline(false);
  await getHostCard(page, host.name).tap();
  await expect(page.getByText(sessions[0].name, { exact: true })).toBeVisible();
  await captureScreen('picker-long', { textSize: 'large-text' });
  await getButton(page, t('moreActions')).tap();
  await captureScreen('hosts-menu', { textSize: 'large-text' });
});

test('session actions', async ({ app, page, t, captureScreen }) => {
  await app.openDemo();
  await getHostCard(page, 'Studio').tap();
  await getField(page, t('sessions:newSession')).fill('api:v2');
  await getButton(page, t('sessions:create')).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('picker-invalid-name');
  await openLongPressMenu(page.getByRole('button', { name: /^work/ }));
  await captureScreen('picker-menu');
  await getButton(page, t('sessions:end')).tap();
  await captureScreen('picker-end-session');
});

test('a host that cannot be found', async ({ app, page, t, captureScreen }) => {
  const host = buildHost({ name: 'Garage' });
  await app.openFresh({ records: { hosts: [host] } });
  await getHostCard(page, host.name).tap();
  await getButton(page, t('details')).tap();
  await captureScreen('picker-error');
});

test('a host that does not answer', ({ app, page, t, captureScreen }) =>
  withSilentServer(async (port) => {
    const host = buildHost({ name: 'Garage', hostname: '127.0.0.1', port });
    await app.openFresh({ records: { hosts: [host] } });
    await getHostCard(page, host.name).tap();
    await captureScreen('picker-loading');
    await getButton(page, t('moreActions')).tap();
    await getButton(page, t('edit')).tap();
    await getButton(page, t('hosts:test.title')).tap();
    await captureScreen('connection-test-running');
  }));

test('changed host key and refused password', async ({
  app,
  page,
  t,
  backend,
  captureScreen,
  captureVariants,
}) => {
  await app.openDemo();
  await backend.hosts.studio.changeSecrets(generateDemoSecrets());
  await getHostCard(page, 'Studio').tap();
  await expect(getButton(page, t('hosts:prompt.trustNewKey'))).toBeVisible();
  await captureVariants('host-key-changed');
  await getButton(page, t('hosts:prompt.trustNewKey')).tap();
  await expect(page.getByText(t('hosts:prompt.passwordRefused'))).toBeVisible();
  await captureScreen('password-prompt', { textSize: 'large-text' });
});

test('first connection', async ({ app, page, t, backend, captureScreen }) => {
  const { config, runCommand } = backend.hosts.studio;
  const { hostname, port, username, password } = config;
  await runCommand('tmux kill-server');
  // With 'auto', the picker would start a session at once.
  const host = buildHost({ name: 'Studio', hostname, port, username, multiplexer: 'tmux' });
  await app.openFresh({ records: { hosts: [host] } });
  await getHostCard(page, 'Studio').tap();
  await expect(getButton(page, t('hosts:prompt.trust'))).toBeVisible();
  await captureScreen('host-key-unknown');
  await getButton(page, t('hosts:prompt.trust')).tap();
  await page.getByRole('dialog').getByRole('textbox').fill(password);
  await getButton(page, t('hosts:prompt.signIn')).tap();
  await expect(page.getByText(t('sessions:emptyTitle'))).toBeVisible();
  await captureScreen('picker-empty');
});

test('a host without a multiplexer', async ({ app, page, t, captureScreen }) => {
  const host = buildHost({ name: 'Garage' });
  const listing = { ...buildSessionListing(host.id, []), multiplexers: [] };
  await app.openFresh({ records: { hosts: [host], sessionListings: [listing] } });
  await getHostCard(page, host.name).tap();
  await expect(page.getByText(t('sessions:noMultiplexerTitle'))).toBeVisible();
  await captureScreen('picker-no-multiplexer');
});

// The demo hosts ask for nothing but a password, so these prompts are put in the store.
for (const question of [
  {
    kind: 'challenge',
    challenge: {
      name: 'Two-factor authentication',
      instructions: 'Enter the code from your authenticator app.',
      prompts: [{ text: 'Verification code:', isEchoed: true }],
    },
  },
  {
    kind: 'banner',
    text: 'To authenticate, visit: https://login.example.com/a/5f1c09e7b2',
    url: 'https://login.example.com/a/5f1c09e7b2',
  },
]) {
  test(`${question.kind} prompt`, async ({ app, captureScreen }) => {
    const host = buildHost({ name: 'Studio' });
    await app.openFresh({ records: { hosts: [host] } });
    await app.runInPage(
      ({ runtime }, prompt) => runtime.connectionStore.setState({ prompts: [prompt] }),
      { ...question, id: question.kind, host },
    );
    await captureScreen(`${question.kind}-prompt`);
  });
}
