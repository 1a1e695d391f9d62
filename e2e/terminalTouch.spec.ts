import { BUILD_BOX, STUDIO } from '../dev/demo/demoHostDefinitions';
import { findProgram } from '../test/support/findProgram';
import type { AppDriver } from './support/createAppDriver';
import type { TerminalDriver } from './support/createTerminalDriver';
import { expect, test } from './support/terminalFixtures';

const ZELLIJ_PATH = findProgram('zellij');
const START_ZELLIJ_SCRIPT = `mkdir -p .local/bin .config/zellij
ln -s '${ZELLIJ_PATH}' .local/bin/zellij
printf 'show_startup_tips false\\nshow_release_notes false\\n' > .config/zellij/config.kdl
.local/bin/zellij attach -b history`;

function readClipboard(app: AppDriver): Promise<string> {
  return app.runInPage(({ adapters }) => adapters.clipboard.readText());
}

async function expectSwipesToReachFirstLine(terminal: TerminalDriver): Promise<void> {
  await expect(terminal.screen).toContainText('~ $');
  await terminal.runCommand('seq 500');
  await expect(terminal.screen).toContainText('499');
  await expect(async () => {
    await terminal.dragFingers([
      { x: 200, y: 250 },
      { x: 200, y: 700 },
    ]);
    await expect(terminal.screen).toHaveText(/seq 500.*\n\D*1\D+2\D/, { timeout: 500 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(({ app }) => app.openDemo());

test('swipes reach line 1 in a plain shell', async ({ terminal }) => {
  await terminal.openSession(STUDIO.id);
  await expectSwipesToReachFirstLine(terminal);
});

for (const [hostKey, { id, protocol }] of [
  ['studio', STUDIO],
  ['buildBox', BUILD_BOX],
] as const) {
  for (const mouse of ['on', 'off']) {
    test(`swipes reach line 1 in tmux with the mouse ${mouse} over ${protocol}`, async ({
      backend,
      terminal,
    }) => {
      await backend.hosts[hostKey].runCommand(`tmux new -d -s history \\; set mouse ${mouse}`);
      await terminal.openSession(id, 'history');
      await expectSwipesToReachFirstLine(terminal);
    });
  }

  test(`swipes reach line 1 in zellij over ${protocol}`, async ({ backend, terminal }) => {
    test.skip(!ZELLIJ_PATH && !process.env.CI, 'zellij is not installed');
    await backend.hosts[hostKey].runCommand(START_ZELLIJ_SCRIPT);
    await terminal.openSession(id, 'history', 'zellij');
    await expectSwipesToReachFirstLine(terminal);
  });

  test(`a wrapped line selected with a handle copies as one over ${protocol}`, async ({
    app,
    backend,
    page,
    terminal,
  }) => {
    const line = `first ${'x'.repeat(60)} last`;
    await backend.hosts[hostKey].runCommand(`tmux new -d -s text 'echo; echo ${line}; cat'`);
    await terminal.openSession(id, 'text');
    await expect(terminal.screen).toHaveText(/^x+ last$/m);

    await terminal.selectWord(await terminal.findRowStart(/^first/));
    const handle = (await terminal.frame.locator('.selection-handle').last().boundingBox())!;
    const handleCenter = { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };
    await terminal.dragFingers([handleCenter, { x: 350, y: handleCenter.y + 16 }]);
    await page.getByRole('button', { name: 'Copy' }).click();

    await expect.poll(() => readClipboard(app)).toBe(line);
  });
}

test('a wrapped link opens from its second row', async ({ app, page, terminal }) => {
  const url = `https://example.test/${'a'.repeat(50)}`;
  await terminal.openSession(STUDIO.id, 'work');
  await terminal.runCommand(`clear; echo ${url}; echo done`);
  await terminal.waitForLine('done');

  const { x, y } = await terminal.findRowStart(/^a+\s*$/);
  await page.touchscreen.tap(x, y);
  await page.getByRole('button', { name: 'Open in browser' }).click();

  await expect
    .poll(() => app.runInPage(({ adapters }) => adapters.externalApps.openedUrls))
    .toEqual([url]);
});

test('OSC 52 writes the clipboard', async ({ app, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');

  await terminal.runCommand('tmux set-buffer -w copied');

  await expect.poll(() => readClipboard(app)).toBe('copied');
});

test('a pinch saves the font size of the host, up to 32', async ({ app, terminal }) => {
  await terminal.openSession(STUDIO.id);

  await terminal.dragFingers(
    [
      { x: 200, y: 400 },
      { x: 200, y: 200 },
    ],
    [
      { x: 200, y: 460 },
      { x: 200, y: 660 },
    ],
  );

  await expect
    .poll(() =>
      app.runInPage(({ runtime }, id) => runtime.hostRepository.findById(id)?.fontSize, STUDIO.id),
    )
    .toBe(32);
});
