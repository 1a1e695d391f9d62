import { writeFileSync } from 'node:fs';
import { sumBy } from 'es-toolkit';
import { createLocalRunCommand } from '../../../test/support/createLocalRunCommand';
import { readAgentScreen } from '../../../test/support/readAgentScreen';
import { startScreenPane } from '../../../test/support/startScreenPane';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import { readConversation } from './readConversation';

let shell;
let pane;
let runCommand;

beforeEach(async () => {
  shell = createLocalRunCommand();
  ({ pane } = await startScreenPane(shell, 'claude', readAgentScreen('claude', 'approval-dialog')));
  runCommand = jest.fn(shell.runCommand);
});
afterEach(async () => {
  await shell.runCommand({ script: 'tmux kill-server' });
  shell.dispose();
});

it('returns the complete version of a dialog that was partly drawn', async () => {
  runCommand.mockImplementationOnce(async (command) => {
    const result = await shell.runCommand(command);
    return { ...result, stdout: encodeUtf8(decodeUtf8(result.stdout).replace(/3\. .*/, '')) };
  });

  const { dialog } = await readConversation(runCommand, pane);

  expect(dialog.screenSuffix).toContain('3. No');
});

it('reads an unchanged dialog once', async () => {
  const previous = await readConversation(shell.runCommand, pane);

  await readConversation(runCommand, pane, { previous });

  expect(runCommand).toHaveBeenCalledTimes(1);
});

it('transfers the transcript once for a new dialog', async () => {
  const transcriptPath = `${shell.homeDirectory}/session.jsonl`;
  const content = 'x'.repeat(10_000);
  const record = { type: 'user', uuid: 'first', message: { content } };
  writeFileSync(transcriptPath, `${JSON.stringify(record)}\n`);

  const { entries } = await readConversation(runCommand, { ...pane, transcriptPath });

  const results = await Promise.all(runCommand.mock.results.map(({ value }) => value));
  expect(entries).toMatchObject([{ text: content }]);
  expect(sumBy(results, ({ stdout }) => stdout.length)).toBeLessThan(2 * content.length);
});
