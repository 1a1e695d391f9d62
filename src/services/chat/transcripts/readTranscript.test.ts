import { randomUUID } from 'node:crypto';
import { appendFileSync, writeFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createLocalRunCommand } from '../../../../test/support/createLocalRunCommand';
import { parseClaudeRecord } from './claudeRecords';
import { parseCodexRecord } from './codexRecords';
import { MAX_ENTRY_COUNT, MAX_READ_BYTES, readTranscript } from './readTranscript';

let shell;
let path;

beforeEach(() => {
  shell = createLocalRunCommand();
  path = `${shell.homeDirectory}/it's a $(session).jsonl`;
});
afterEach(() => shell.dispose());

const formatRecord = (type, content, fields = {}) =>
  `${JSON.stringify({ type, uuid: randomUUID(), message: { content }, ...fields })}\n`;
const formatToolUse = (name, input) =>
  formatRecord('assistant', [{ type: 'tool_use', id: 'call', name, input }]);
const formatToolResult = (fields) =>
  formatRecord('user', [{ type: 'tool_result', tool_use_id: 'call', ...fields }]);
const readNewEntries = (previous?, runCommand = shell.runCommand) =>
  readTranscript(runCommand, { path, parseRecord: parseClaudeRecord, previous });
const listTexts = (transcript) => transcript.entries.map(({ text }) => text);

function loadRecords(...records) {
  writeFileSync(path, records.join(''));
  return readNewEntries();
}

it('transfers only what was appended', async () => {
  const previous = await loadRecords(formatRecord('user', 'x'.repeat(10_000)));
  appendFileSync(path, formatRecord('assistant', 'Done'));
  const runCommand = jest.fn(shell.runCommand);

  const transcript = await readNewEntries(previous, runCommand);

  expect(transcript.entries).toMatchObject([{ type: 'user' }, { type: 'assistant', text: 'Done' }]);
  expect((await runCommand.mock.results[0].value).stdout.length).toBeLessThan(200);
});

it('waits for the rest of a record that is cut at any byte', async () => {
  const bytes = Buffer.from(formatRecord('user', 'Grüße 日本語'));

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: bytes.length - 16, max: bytes.length }),
      async (splitIndex) => {
        writeFileSync(path, bytes.subarray(0, splitIndex));
        const previous = await readNewEntries();
        appendFileSync(path, bytes.subarray(splitIndex));
        expect(listTexts(await readNewEntries(previous))).toEqual(['Grüße 日本語']);
      },
    ),
    { numRuns: 8 },
  );
});

it('keeps only the newest entries of a large file', async () => {
  const transcript = await loadRecords(
    range(20_000)
      .map((index) => formatRecord('user', `Message ${index}`))
      .join(''),
  );

  expect(transcript.entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(transcript.entries.at(-1).text).toBe('Message 19999');
  expect(transcript.hasEarlierEntries).toBe(true);
});

it('continues after a record that is longer than one read', async () => {
  const previous = await loadRecords(formatRecord('user', 'Before'));
  appendFileSync(
    path,
    formatRecord('user', 'x'.repeat(MAX_READ_BYTES)) + formatRecord('user', 'After'),
  );

  expect(listTexts(await readNewEntries(await readNewEntries(previous)))).toEqual([
    'Before',
    'After',
  ]);
});

it('starts again when the file has shrunk', async () => {
  const previous = await loadRecords(formatRecord('user', 'The old conversation'));
  writeFileSync(path, formatRecord('user', 'New'));

  expect(listTexts(await readNewEntries(previous))).toEqual(['New']);
});

it('resolves with undefined for a missing file', async () => {
  expect(await readNewEntries()).toBeUndefined();
});

it.each([
  ['malformed JSON', '{"type":\n'],
  ['a subagent', formatRecord('user', 'Hidden', { isSidechain: true })],
  ['metadata', formatRecord('user', 'Hidden', { isMeta: true })],
  ['injected text', formatRecord('user', '<system-reminder>Hidden</system-reminder>')],
  ['thinking', formatRecord('assistant', [{ type: 'thinking', thinking: 'Hidden' }])],
])('skips %s', async (_name, record) => {
  expect(listTexts(await loadRecords(record, formatRecord('user', 'Shown')))).toEqual(['Shown']);
});

it.each([
  [
    'Read',
    { file_path: '/srv/login.ts' },
    { content: [{ type: 'text', text: 'a\nb\n' }] },
    { title: 'Read login.ts', lineCount: 2 },
  ],
  [
    'Edit',
    { file_path: '/srv/a.ts', old_string: 'a\nb', new_string: 'a\nc\nd' },
    { content: 'Updated' },
    { lineChanges: { addedCount: 2, removedCount: 1 } },
  ],
  [
    'Bash',
    { command: 'npm test' },
    { content: 'Suites: 2 passed\nTests: 14 passed' },
    { title: 'npm test', testResult: '14 passed' },
  ],
  [
    'Bash',
    { command: 'npm test' },
    { content: '1 failed, 13 passed', is_error: true },
    { status: 'failed', testResult: '1 failed' },
  ],
])(
  'summarizes a call of %s with its result from a later read',
  async (name, input, result, expectedEntry) => {
    const previous = await loadRecords(formatToolUse(name, input));
    appendFileSync(path, formatToolResult(result));

    expect((await readNewEntries(previous)).entries).toMatchObject([expectedEntry]);
  },
);

it.each([parseClaudeRecord, parseCodexRecord])('%p ignores arbitrary JSON', (parseRecord) => {
  fc.assert(fc.property(fc.jsonValue(), (value) => void expect(parseRecord(value)).toEqual([])));
});
