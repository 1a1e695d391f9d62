import { STUDIO } from '../dev/demo/demoHostDefinitions';
import { expect, test } from './support/terminalFixtures';

test.beforeEach(({ app }) => app.openDemo());

test('vim saves a file edited with the key bar', async ({ backend, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');
  await terminal.runCommand('vim --clean new.txt');
  await expect(terminal.screen).toContainText('[New');

  await terminal.typeText('ihelo');
  await terminal.pressKey('Left arrow');
  await terminal.typeText('l');
  await terminal.pressKey('Escape');
  await terminal.runCommand(':w');

  await expect(terminal.screen).toContainText('written');
  expect(await backend.hosts.studio.runCommand('cat new.txt')).toBe('hello\n');
});

test('top quits on a q that the keyboard is still composing', async ({ app, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');
  await terminal.runCommand('top -p $$; echo stopped');
  await expect(terminal.screen).toContainText('PID');

  await app.devTools.send('Input.imeSetComposition', {
    text: 'q',
    selectionStart: 1,
    selectionEnd: 1,
  });

  await terminal.waitForLine('stopped');
});

test('Backspace edits the text of an on-screen keyboard', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id);
  await expect(terminal.field).toBeFocused();

  await page.keyboard.insertText('echo hello ');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.insertText('p\n');

  await terminal.waitForLine('hellp');
});

test('Ctrl on the key bar, then C, stops yes', async ({ terminal }) => {
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand('yes');
  await terminal.waitForLine('y');

  await terminal.pressKey('Control');
  await terminal.typeText('c');

  await terminal.waitForLine('~ $');
});

test('a held arrow key repeats', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand('echo ready; cat -v');
  await terminal.waitForLine('ready');

  await page.getByRole('button', { name: 'Left arrow' }).hover();
  await page.mouse.down();

  await expect(terminal.screen).toContainText('^[[D^[[D^[[D');
});

test('a confirmed 200 KB paste arrives complete', async ({ app, backend, page, terminal }) => {
  const text = `${'x'.repeat(99)}\n`.repeat(2_000);
  await terminal.openSession(STUDIO.id);
  await terminal.runCommand('echo ready; head -n 2000 > pasted; clear; echo saved');
  await terminal.waitForLine('ready');
  await app.runInPage(({ adapters }, value) => adapters.clipboard.writeText(value), text);

  await terminal.chooseMenuItem('Paste');
  await page
    .getByRole('dialog', { name: 'Paste 2000 lines?' })
    .getByRole('button', { name: 'Paste' })
    .click();

  await terminal.waitForLine('saved');
  expect(await backend.hosts.studio.runCommand('cat pasted')).toBe(text);
});

test('the composer sends its text and presses Enter', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');

  await terminal.pressKey('Compose');
  await page.getByLabel('Text to send').fill('echo “it’s ok”');
  await page.getByRole('button', { name: 'Send' }).click();

  await terminal.waitForLine("it's ok");
});

test('Cmd-1 selects the first tab, and typing goes there', async ({ page, terminal }) => {
  await terminal.openSession(STUDIO.id, 'work');
  await terminal.openSession(STUDIO.id, 'api');
  await expect(terminal.field).toBeFocused();

  await page.keyboard.press('Meta+1');
  await expect(terminal.screen).toContainText('cat notes.md');
  await terminal.runCommand("tmux display -p '#S'");

  await terminal.waitForLine('work');
});
