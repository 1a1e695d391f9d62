import { buildFileChangeContent, parseCodexRequest } from './codexRequests';

const EDIT_CONTENT = { type: 'edit', text: '', filePaths: ['a.txt'] };

function parseCommand(params) {
  return parseCodexRequest({ method: 'item/commandExecution/requestApproval', params }, undefined)
    .content;
}

it.each([
  ["/bin/bash -lc 'make && make test'", 'make && make test'],
  [`/bin/zsh -c "echo 'a'"`, "echo 'a'"],
  ["/tmp/bash -lc 'make'", "/tmp/bash -lc 'make'"],
  ["/bin/bash -lc 'make' 'extra'", "/bin/bash -lc 'make' 'extra'"],
])('shows the command %s as %s', (command, expectedText) => {
  expect(parseCommand({ command }).text).toBe(expectedText);
});

it('shows the additional permissions that a command requests', () => {
  const params = { command: 'make', additionalPermissions: { fileSystem: { write: ['/srv'] } } };

  expect(parseCommand(params).text).toContain('/srv');
});

it('shows the host of a request for network access', () => {
  const params = { command: 'make', networkApprovalContext: { host: 'registry.example' } };

  expect(parseCommand(params).text).toContain('registry.example');
});

it.each([
  ['whose changes are unknown', {}, undefined],
  ['that also grants a directory', { grantRoot: '/srv' }, EDIT_CONTENT],
])('only notifies for an edit %s', (_description, params, editContent) => {
  const request = parseCodexRequest(
    { method: 'item/fileChange/requestApproval', params },
    editContent,
  );

  expect(request.formatResult).toBeUndefined();
});

it.each([
  [{ type: 'add' }, 'a\n', '--- a.txt\n+++ a.txt\n@@ -0,0 +1,1 @@\n+a\n'],
  [{ type: 'delete' }, 'a\n', '--- a.txt\n+++ a.txt\n@@ -1,1 +0,0 @@\n-a\n'],
  [
    { type: 'update', move_path: '/srv/b.txt' },
    '@@ -1 +1 @@\n-a\n+b\n\n\nMoved to: /srv/b.txt',
    '--- a.txt\n+++ b.txt\n@@ -1 +1 @@\n-a\n+b\n',
  ],
])('converts the change %j to a unified diff', (kind, diff, expectedText) => {
  expect(buildFileChangeContent([{ path: '/srv/a.txt', kind, diff }], '/srv').text).toBe(
    expectedText,
  );
});
