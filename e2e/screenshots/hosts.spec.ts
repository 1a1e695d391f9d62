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
} from '../support/hostSteps';

test('first run', async ({ app, page, t, captureVariants }) => {
  await app.openFresh();
  await expect(getButton(page, t('hosts:welcome.addFirstHost'))).toBeVisible();
  await captureVariants('hosts-first-run');
});

test.describe('with open sessions', () => {
  test.use({ shouldOpenSessions: true });

  test('hosts', async ({ app, page, t, captureScreen }) => {
    await app.openDemo();
    await expect(page.getByText(t('hosts:liveCount', { count: 2 }))).toBeVisible();
    await expect(page.getByRole('button', { name: /^api,/ })).toContainText('$');
    await captureScreen('hosts');
    await app.setOnline(false);
    await captureScreen('hosts-offline');
  });
});

test('hosts with long names', async ({ app, page, t, captureScreen }) => {
  const name = 'Production database replica in the Frankfurt data centre';
  const hosts = Array.from({ length: 500 }, (_, index) =>
    buildHost({
      name: `${name} ${index}`,
      hostname: `replica-${index}.eu-central.internal.example`,
      createdAt: new Date(index).toISOString(),
      lastConnectedAt: new Date(Date.now() - ((index ** 3 * 900_000) % 1e11)).toISOString(),
    }),
  );
  await app.openFresh({ records: { hosts } });
  await expect(getHostCard(page, `${name} 0`)).toBeVisible();
  await captureScreen('hosts-long');
  await chooseHostMenuItem(page, `${name} 0`, t('delete'));
  await captureScreen('hosts-delete');
});

test('host editor', async ({ app, page, t, captureScreen, captureVariants }) => {
  await app.openFresh();
  await getButton(page, t('hosts:welcome.addFirstHost')).tap();
  await getField(page, t('hosts:editor.name')).fill('Studio');
  await getField(page, t('hosts:editor.hostname')).fill('dev@studio.local:70000');
  await getButton(page, t('save')).tap();
  await expect(page.getByText(t('hosts:validation.port'))).toBeVisible();
  await captureVariants('host-editor');
  await page.getByRole('button', { name: t('hosts:tunnel.title') }).tap();
  await page.getByRole('switch').tap();
  await captureScreen('host-editor-tunnel');
});

test('keys in the host editor', async ({ app, page, t, captureScreen }) => {
  await app.openFresh();
  await getButton(page, t('hosts:welcome.addFirstHost')).tap();
  await openKeyPicker(page, t);
  await page.getByRole('button', { name: t('keys:generate') }).tap();
  await captureScreen('key-picker');
  await getButton(page, t('done')).tap();
  await getButton(page, t('hosts:test.title')).scrollIntoViewIfNeeded();
  await captureScreen('host-editor-key');
  await page.getByRole('button', { name: t('keys:defaultName') }).tap();
  await page.getByRole('button', { name: t('keys:import') }).tap();
  await getField(page, t('keys:pasteLabel')).fill(generateKeyText('correct'));
  await getButton(page, t('keys:importAction')).tap();
  await getField(page, t('keys:passphrase')).fill('incorrect');
  await getButton(page, t('keys:importAction')).tap();
  await expect(page.getByText(t('errors:wrongPassphrase.title'))).toBeVisible();
  await captureScreen('key-import');
});

test('connection test', async ({ app, page, t, captureScreen }) => {
  await app.openDemo();
  await chooseHostMenuItem(page, 'Studio', t('edit'));
  await getButton(page, t('hosts:test.title')).tap();
  await expect(page.getByText(t('hosts:test.passed'), { exact: true })).toBeVisible();
  await captureScreen('connection-test-passed');
  await getButton(page, t('done')).tap();
  await getField(page, t('hosts:editor.hostname')).fill('studio.invalid');
  await getButton(page, t('hosts:test.title')).tap();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await captureScreen('connection-test-failed');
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
  await captureScreen('password-prompt');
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
