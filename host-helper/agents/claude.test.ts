import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildHookInput, DATABASE_QUESTION } from '../../test/builders/buildHookInput';
import { parseClaudeHook } from './claude';

const parseRequest = (overrides = {}) => parseClaudeHook(buildHookInput(overrides)).request;

it.each([
  [{ action: 'approve' }, { behavior: 'allow' }],
  [{ action: 'deny' }, { behavior: 'deny' }],
  [
    { action: 'reply', text: 'yes' },
    { behavior: 'deny', message: 'yes' },
  ],
])('formats %j as the decision %j', (answer, decision) => {
  expect(parseRequest().formatAnswer(answer)).toEqual({
    hookSpecificOutput: { hookEventName: 'PermissionRequest', decision },
  });
});

it.each([
  [{ selections: [['SQLite', 'PostgreSQL']] }, 'SQLite, PostgreSQL'],
  [{ text: 'DuckDB' }, 'DuckDB'],
])('answers a question with %j through updatedInput', (reply, expectedAnswer) => {
  const questions = [{ ...DATABASE_QUESTION, multiSelect: true }];
  const request = parseRequest({ tool_name: 'AskUserQuestion', tool_input: { questions } });

  expect(request.formatAnswer({ action: 'reply', ...reply }).hookSpecificOutput.decision).toEqual({
    behavior: 'allow',
    updatedInput: { questions, answers: { [DATABASE_QUESTION.question]: expectedAnswer } },
  });
});

it.each([
  ['a subagent', { agent_id: 'subagent-1' }],
  ['a plan', { tool_name: 'ExitPlanMode', tool_input: { plan: '1. Migrate' } }],
])('only notifies for %s', (_description, overrides) => {
  expect(parseRequest(overrides).formatAnswer).toBeUndefined();
});

it('shows the whole input of another tool, even one that has a command', () => {
  const toolInput = { command: 'ls', target: 'production' };

  expect(parseRequest({ tool_name: 'mcp__deploy', tool_input: toolInput }).content).toEqual({
    type: 'tool',
    toolName: 'mcp__deploy',
    text: JSON.stringify(toolInput, null, 2),
  });
});

it.each([
  [{ dangerouslyDisableSandbox: true }, 'tool'],
  [{ dangerouslyDisableSandbox: false, timeout: 5_000 }, 'command'],
])('shows a command with %j as content of type %s', (fields, expectedType) => {
  const toolInput = { command: 'make', ...fields };

  expect(parseRequest({ tool_name: 'Bash', tool_input: toolInput }).content.type).toBe(
    expectedType,
  );
});

describe('edits', () => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'edit-'));
  const filePath = path.join(cwd, 'a.txt');
  afterAll(() => rmSync(cwd, { recursive: true }));

  function parseContent(toolName, toolInput) {
    return parseRequest({
      cwd,
      tool_name: toolName,
      tool_input: { file_path: filePath, ...toolInput },
    }).content;
  }

  it.each([
    [
      'context lines',
      'a\nb\n',
      { old_string: 'b', new_string: 'c' },
      '@@ -1,2 +1,2 @@\n a\n-b\n+c\n',
    ],
    ['a literal $&', 'a\n', { old_string: 'a', new_string: '$&' }, '@@ -1,1 +1,1 @@\n-a\n+$&\n'],
    [
      'every replacement',
      'a a\n',
      { old_string: 'a', new_string: 'b', replace_all: true },
      '@@ -1,1 +1,1 @@\n-a a\n+b b\n',
    ],
    [
      'CRLF line endings',
      'a\r\nb\r\n',
      { old_string: 'a\nb', new_string: 'a\nc' },
      '@@ -1,2 +1,2 @@\n a\r\n-b\r\n+c\r\n',
    ],
  ])('shows an edit with %s', (_description, oldText, edit, expectedHunk) => {
    writeFileSync(filePath, oldText);

    expect(parseContent('Edit', edit)).toEqual({
      type: 'edit',
      filePaths: ['a.txt'],
      text: `--- a.txt\n+++ a.txt\n${expectedHunk}`,
    });
  });

  it('shows what a Write overwrites', () => {
    writeFileSync(filePath, 'old\n');

    expect(parseContent('Write', { content: 'new\n' }).text).toContain('-old\n+new\n');
  });

  it('names a new file outside the project by its absolute path', () => {
    const outsidePath = `${cwd}-other/new.txt`;

    expect(parseContent('Write', { file_path: outsidePath, content: '' }).filePaths).toEqual([
      outsidePath,
    ]);
  });

  it('shows the tool input if the edit does not apply to the file', () => {
    writeFileSync(filePath, 'a\n');

    expect(parseContent('Edit', { old_string: 'x', new_string: 'y' }).type).toBe('tool');
  });
});
