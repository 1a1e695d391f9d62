import { BUILD_BOX, HOME_LAB, STUDIO } from '../dev/demo/demoHostDefinitions';
import { expect, test } from './support/terminalFixtures';

test.beforeEach(({ app }) => app.openDemo());

test('acceptance 2: a tmux session is back after 20 s in airplane mode', async ({
  app,
  backend,
  page,
  terminal,
}) => {
  await terminal.openSession(STUDIO.id, 'work');

  await app.setOnline(false);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await backend.hosts.studio.runCommand("tmux send-keys -t =work: 'echo meanwhile' Enter");
  await expect(page.getByText(/Last contact [2-5]\d s ago/)).toBeVisible();
  await expect(terminal.screen).toContainText('cat notes.md');
  await app.setOnline(true);

  await terminal.waitForLive();
  await terminal.waitForLine('meanwhile');
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await expect(terminal.screen).toContainText('cat notes.md');
});

test('acceptance 3: a mosh session reattaches after a force-quit', async ({
  app,
  page,
  terminal,
}) => {
  await terminal.openSession(BUILD_BOX.id, 'api-deploy');
  await terminal.runCommand('echo before');
  await terminal.waitForLine('before');

  await app.relaunch();

  await terminal.waitForLive();
  await terminal.waitForLine('before');
  await expect(page.getByText('Build box · mosh')).toBeVisible();
});

test('acceptance 12: a host behind a tunnel goes live with a banner', async ({
  page,
  terminal,
}) => {
  await terminal.startSession(HOME_LAB.id, 'backup');

  await expect(page.getByText('Connected via tunnel')).toBeVisible();
  await terminal.waitForLive();
});

test('a killed WebView comes back with its screen and modes', async ({ terminal }) => {
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand(String.raw`printf '\e[?1h\e[5n'; cat -v`);
  await terminal.waitForLine('^[[0n');

  await terminal.webView.evaluate(
    (frame: HTMLIFrameElement) =>
      new Promise((resolve) => Object.assign(frame, { onload: resolve, srcdoc: frame.srcdoc })),
  );
  await terminal.waitForLine('^[[0n');
  await terminal.pressKey('Up arrow');

  // The status query has no second answer, and the arrow is in application mode.
  await terminal.waitForLine('^[[0n^[OA');
});

test('Hosts previews output that arrives after leaving the terminal', async ({
  backend,
  page,
  terminal,
}) => {
  await terminal.openSession(STUDIO.id, 'work');
  await page.getByRole('button', { name: 'Back' }).click();

  await backend.hosts.studio.runCommand("tmux send-keys -t =work: 'echo finished' Enter");

  await expect(page.getByText('finished', { exact: true })).toBeVisible();
});

test('an ended session can be started again', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');
  await terminal.runCommand('exit');

  await page.getByRole('button', { name: 'Start it again' }).click();

  await terminal.waitForLive();
});

test('an ended session disables the key bar', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');

  await terminal.runCommand('exit');

  await expect(page.getByRole('button', { name: 'Escape' })).toBeDisabled();
});

test('disconnecting the last session returns to Hosts', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');

  await terminal.chooseMenuItem('Disconnect');

  await expect(page.getByRole('heading', { name: 'Hosts', exact: true })).toBeVisible();
});
