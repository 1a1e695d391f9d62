import { generateDemoSecrets } from '../dev/demo/demoSecrets';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHostCard } from './support/hostSteps';

const LIST_ATTACHED_SESSIONS = "tmux list-clients -F '#{session_name}' || true";

test.beforeEach(({ app }) => app.openDemo());

test('creates a session and attaches to it', async ({ page, backend }) => {
  await getHostCard(page, 'Studio').tap();
  await getField(page, 'New session').fill('notes');

  await getButton(page, 'Create').tap();

  await expect
    .poll(() => backend.hosts.studio.runCommand(LIST_ATTACHED_SESSIONS))
    .toContain('notes');
});

test('blocks a host whose key has changed', async ({ page, t, backend }) => {
  await backend.hosts.studio.changeSecrets({ hostKey: generateDemoSecrets().hostKey });
  await getHostCard(page, 'Studio').tap();

  await getButton(page, 'Don’t connect').tap();

  await expect(page.getByRole('heading', { name: t('errors:hostKeyChanged.title') })).toBeVisible();
});

test('asks for a password after the saved one is refused', async ({ page, backend }) => {
  await backend.hosts.studio.changeSecrets({ password: 'replacement' });
  await getHostCard(page, 'Studio').tap();

  await getField(page, 'Password').fill('replacement');
  await getButton(page, 'Sign in').tap();

  await expect(page.getByRole('button', { name: /^work/ })).toBeVisible();
});

test('shows "No network" when offline', async ({ app, page }) => {
  await app.setOnline(false);

  await getHostCard(page, 'Studio').tap();

  await expect(page.getByRole('heading', { name: 'No network' })).toBeVisible();
});
