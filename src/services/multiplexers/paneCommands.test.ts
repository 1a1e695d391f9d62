import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createLocalRunCommand } from '../../../test/support/createLocalRunCommand';
import { waitUntil } from '../../../test/support/waitUntil';
import { capturePanes, listPanes, readActivePaneLocation } from './paneCommands';
import { submitPaneText } from './paneInput';

/** Neither program is packaged in these versions. Both scripts follow their documentation. */
const STAND_IN_SCRIPTS = {
  zellij: `case $* in
  --version) echo zellij 0.44.0 ;;
  'ls -n') echo 'work [Created 9s ago] ' ;;
  *list-panes*) echo '[{"id": 7, "is_plugin": true},
    {"id": 7, "is_plugin": false, "is_focused": true, "pane_command": "codex", "pane_cwd": "/srv"}]' ;;
  *'dump-screen --pane-id 7') echo composer ;;
  *) echo "$*" >> input.txt ;;
esac`,
  herdr: `case $* in
  'session list --json') echo '{"sessions":[{"name":"work","running":true}]}' ;;
  *'pane list') echo '{"result":{"panes":[{"pane_id":"7","focused":true,"cwd":"/srv","agent":"codex"}]}}' ;;
  *'pane get 7') echo '{"result":{"pane":{"agent":"codex","agent_status":"idle"}}}' ;;
  *'pane read 7 --source visible') echo composer ;;
  *) echo "$*" >> input.txt ;;
esac`,
};

let shell;

beforeEach(() => {
  shell = createLocalRunCommand();
});
afterEach(async () => {
  await shell.runCommand({ script: 'tmux kill-server' });
  shell.dispose();
});

describe('tmux', () => {
  const target = { hostId: 'host', multiplexerKind: 'tmux', multiplexerName: 'work' } as const;
  const closedPane = { ...target, paneId: '%9' };
  const openPane = { ...target, paneId: '%0' };

  beforeEach(async () => {
    await shell.runCommand({
      script: `mkdir 'my $& api'; tmux new -d -s work -c ~/'my $& api' 'echo ready; exec cat'`,
    });
    await waitUntil(async () =>
      (await capturePanes(shell.runCommand, [openPane]))[0].includes('ready'),
    );
  });

  it('lists a pane with its directory', async () => {
    expect(await listPanes(shell.runCommand)).toMatchObject([
      {
        multiplexerName: 'work',
        paneId: '%0',
        isActive: true,
        directory: `${shell.homeDirectory}/my $& api`,
      },
    ]);
  });

  it('captures no text for a pane that has closed', async () => {
    expect(await capturePanes(shell.runCommand, [closedPane, openPane])).toEqual([
      '',
      expect.stringContaining('ready'),
    ]);
  });

  it('resolves the absolute directory of the active pane', async () => {
    const { directory } = await readActivePaneLocation(shell.runCommand, target);

    expect(directory).toBe(`${shell.homeDirectory}/my $& api`);
  });

  it('resolves the home directory for a plain shell', async () => {
    const plainShell = { hostId: 'host', multiplexerName: '' };

    const { directory } = await readActivePaneLocation(shell.runCommand, plainShell);

    expect(directory).toBe(shell.homeDirectory);
  });
});

describe.each([
  [
    'zellij',
    [
      '--session=work action paste --pane-id 7 -- Hello',
      '--session=work action send-keys --pane-id 7 Enter',
    ],
  ],
  [
    'herdr',
    [
      '--session work pane send-text 7 \x1b[200~Hello\x1b[201~',
      '--session work pane send-keys 7 enter',
    ],
  ],
])('a stand-in for %s', (kind, expectedCommands) => {
  beforeEach(() => {
    const binDirectory = `${shell.homeDirectory}/bin`;
    mkdirSync(binDirectory);
    writeFileSync(`${binDirectory}/${kind}`, `#!/bin/sh\n${STAND_IN_SCRIPTS[kind]}`, {
      mode: 0o755,
    });
    shell.environment.PATH = `${binDirectory}:${shell.environment.PATH}`;
  });

  it('lists a pane with its command and directory', async () => {
    expect(await listPanes(shell.runCommand)).toMatchObject([
      {
        multiplexerKind: kind,
        paneId: '7',
        commandLines: ['codex'],
        directory: '/srv',
        isAddressable: true,
      },
    ]);
  });

  it('addresses the paste and the Enter to the pane', async () => {
    const [pane] = await listPanes(shell.runCommand);

    await submitPaneText(shell.runCommand, pane, 'Hello', {
      commandPattern: '^codex$',
      composerPattern: 'composer\n$',
      dialogPattern: 'dialog',
    });

    expect(readFileSync(`${shell.homeDirectory}/input.txt`, 'utf8').trim().split('\n')).toEqual(
      expectedCommands,
    );
  });
});
