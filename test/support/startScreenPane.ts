import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Agent } from '../../src/protocols/envelope/payloads';
import { listChatPanes } from '../../src/services/chat/listChatPanes';
import { requireSuccess } from '../../src/services/remoteCommand/requireSuccess';
import type { LocalRunCommand } from './createLocalRunCommand';
import { waitUntil } from './waitUntil';

const END_MARKER = '<end>';

/** Draws the first screen, draws the last one after any input, and records that input. */
const PROGRAM_SOURCE = `
const { appendFileSync } = require('node:fs');
const screens = require('./screens.json');
const drawScreen = (screen) => process.stdout.write('\\x1b[?2004h\\x1b[2J\\x1b[H' + screen);
process.stdin.setRawMode(true).on('data', (bytes) => {
  drawScreen(screens.at(-1));
  appendFileSync('input.txt', bytes);
});
drawScreen(screens[0]);
appendFileSync('input.txt', '');
`;

/** Runs a program named `programName` in tmux that shows `screens` and records what it receives. */
export async function startScreenPane(
  shell: LocalRunCommand,
  programName: Agent | 'editor',
  ...screens: string[]
) {
  const resolvePath = (fileName: string) => path.join(shell.homeDirectory, fileName);
  const runTmux = async (...args: string[]) =>
    requireSuccess(await shell.runCommand({ script: 'tmux -u "$@"', args }));
  const readInputFile = () => readFileSync(resolvePath('input.txt'), 'utf8');

  writeFileSync(resolvePath(`${programName}.js`), PROGRAM_SOURCE);
  writeFileSync(resolvePath('screens.json'), JSON.stringify(screens));
  await runTmux(
    'new-session',
    '-d',
    '-s',
    'my work',
    '-x',
    '100',
    '-y',
    '80',
    process.execPath,
    `${programName}.js`,
  );
  await waitUntil(
    async () =>
      existsSync(resolvePath('input.txt')) && (await runTmux('capture-pane', '-p')).trim(),
  );
  const [pane] = await listChatPanes(shell.runCommand, 'host');

  return {
    pane,
    runTmux,
    /** Types a marker first, so that the result includes any input that was still in transit. */
    async readInput() {
      await runTmux('send-keys', '-l', END_MARKER);
      await waitUntil(() => readInputFile().endsWith(END_MARKER));
      return readInputFile().slice(0, -END_MARKER.length);
    },
  };
}
