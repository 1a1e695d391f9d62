import { BUILD_BOX, HOME_LAB, STUDIO } from '../../dev/demo/demoHostDefinitions';
import { getButton } from '../support/hostSteps';
import { expect, test } from '../support/terminalFixtures';
import { withSilentServer } from '../support/withSilentServer';

test.beforeEach(({ app }) => app.openDemo());

test('terminal with three tabs', async ({
  app,
  captureScreen,
  captureVariants,
  page,
  terminal,
  t,
}) => {
  for (const name of ['api', 'web', 'work', 'api']) {
    await terminal.openSession(STUDIO.id, name);
  }
  await captureVariants('terminal');

  await getButton(page, t('terminal:menu.label')).click();
  await captureVariants('terminal-menu');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('terminal:composer.title') })
    .click();
  await page.getByLabel(t('terminal:composer.fieldLabel')).fill('npm test -- login');
  await captureScreen('terminal-composer', { textSize: 'large-text' });
  await getButton(page, t('terminal:composer.insert')).click();

  await app.setOnline(false);
  await expect(page.getByText(t('terminal:banner.retryNow'))).toBeVisible();
  await captureVariants('terminal-reconnecting');
});

test('terminal with long names', async ({ app, backend, captureScreen, page, terminal, t }) => {
  const sessionName = 'migration-of-the-customer-billing-records-to-the-new-schema';
  await backend.hosts.studio.runCommand(`tmux rename-session -t api ${sessionName}`);
  await app.runInPage(
    ({ runtime }, { id, name }) => runtime.hostRepository.updateRecord(id, { name }),
    { id: STUDIO.id, name: 'Production database replica in the Frankfurt data centre' },
  );
  for (const name of ['web', 'work', sessionName]) {
    await terminal.openSession(STUDIO.id, name);
  }
  await captureScreen('terminal-long', { viewportName: 'tablet' });
  await getButton(page, t('terminal:menu.label')).click();
  await captureScreen('terminal-menu-long');
});

test('terminal selection', async ({ captureScreen, terminal }) => {
  await terminal.openSession(STUDIO.id, 'api');
  await terminal.selectWord(await terminal.findRowStart(/git status/));
  await captureScreen('terminal-selection', { language: 'de' }, { textSize: 'large-text' });
});

test('terminal paste confirmation', async ({ app, captureScreen, terminal, t }) => {
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand('echo ready; sh');
  await terminal.waitForLine('ready');
  await app.runInPage(({ adapters }) =>
    adapters.clipboard.writeText('git pull\nnpm ci\nnpm test\n'),
  );
  await terminal.chooseMenuItem(t('terminal:menu.paste'));
  await captureScreen('terminal-paste');
});

test('terminal link', async ({ captureScreen, page, terminal }) => {
  const url = 'https://example.com/pull/42';
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand(String.raw`clear; printf '\e]8;;${url}\aPull request 42\e]8;;\a\n'`);
  await terminal.waitForLine('Pull request 42');
  const { x, y } = await terminal.findRowStart(/^Pull/);
  await page.touchscreen.tap(x, y);
  await expect(page.getByText(url)).toBeVisible();
  await captureScreen('terminal-link');
});

test('terminal scrolled back', async ({ captureScreen, terminal }) => {
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand('seq 500');
  await terminal.waitForLine('500');
  await terminal.dragFingers([
    { x: 200, y: 300 },
    { x: 200, y: 360 },
  ]);
  await captureScreen('terminal-scrolled');
});

for (const [reason, command] of [
  ['detached', 'tmux detach'],
  ['ended', 'exit'],
] as const) {
  test(`terminal ${reason}`, async ({ captureScreen, page, terminal, t }) => {
    await terminal.openSession(STUDIO.id, 'work');
    await terminal.runCommand(command);
    await expect(page.getByText(t(`terminal:banner.${reason}.action`))).toBeVisible();
    await captureScreen(`terminal-${reason}`);
  });
}

test('terminal via tunnel', async ({ captureScreen, terminal }) => {
  await terminal.openSession(HOME_LAB.id, 'backup');
  await captureScreen('terminal-tunnel', { viewportName: 'landscape' });
});

test('terminal after a fallback to SSH', async ({ app, captureScreen, terminal }) => {
  await app.runInPage(
    ({ runtime }, id) => runtime.hostRepository.updateRecord(id, { moshServerPath: '/missing' }),
    BUILD_BOX.id,
  );
  await terminal.openSession(BUILD_BOX.id, 'release');
  await captureScreen('terminal-fallback');
});

test('terminal failed', async ({ captureScreen, page, terminal, t }) => {
  await terminal.startSession(STUDIO.id, 'agents', 'herdr');
  await page.getByRole('button', { name: t('details') }).click();
  await captureScreen('terminal-failed', { textSize: 'large-text' });
});

test('terminal connecting', ({ app, captureScreen, page, terminal }) =>
  withSilentServer(async (silentPort) => {
    await app.runInPage(
      ({ runtime }, { id, port }) => runtime.hostRepository.updateRecord(id, { port }),
      { id: STUDIO.id, port: silentPort },
    );
    await terminal.startSession(STUDIO.id, 'work');
    await expect(page.getByRole('alert')).toBeVisible();
    await captureScreen('terminal-connecting');
  }));

test('terminal with no network', async ({ app, captureScreen, page, terminal, t }) => {
  await app.setOnline(false);
  await terminal.startSession(STUDIO.id, 'work');
  await expect(page.getByRole('alert')).toHaveText(t('errors:noNetwork.title'));
  await captureScreen('terminal-offline');
});
