import { existsSync } from 'node:fs';
import path from 'node:path';
import type { MultiplexerHost } from '../../../test/support/sessions/createMultiplexerHost';
import { createMultiplexerHost } from '../../../test/support/sessions/createMultiplexerHost';
import { waitUntil } from '../../../test/support/waitUntil';
import { listMultiplexers } from './listMultiplexers';
import { createMultiplexerSession, endMultiplexerSession } from './multiplexerCommands';

let host: MultiplexerHost;

beforeEach(() => {
  host = createMultiplexerHost(['tmux']);
});
afterEach(() => host.dispose());

const createSession = (name: string) =>
  createMultiplexerSession(host.runCommand, { kind: 'tmux', name });
const endSession = (name: string) => endMultiplexerSession(host.runCommand, { kind: 'tmux', name });
const listSessions = async () => (await listMultiplexers(host.runCommand)).sessions;
const listNames = async () => (await listSessions()).map(({ name }) => name);

it('detects tmux while no server is running', async () => {
  const { multiplexers, sessions } = await listMultiplexers(host.runCommand);

  expect(multiplexers[0]).toEqual({ kind: 'tmux', version: expect.stringMatching(/^\d+\.\d+/) });
  expect(sessions).toEqual([]);
});

it('lists the titles of every window, and the directory and command of the active pane', async () => {
  await host.runCommand({
    script: `mkdir -p ~/code/api
tmux new-session -d -s api -n editor \\; select-pane -T 'a|b: c' \\; split-window \\; \\
  new-window -n server -c ~/code/api 'exec sleep 600'`,
  });

  const session = await waitUntil(async () =>
    (await listSessions()).find(({ currentCommand }) => currentCommand === 'sleep'),
  );

  expect(session).toMatchObject({
    name: 'api',
    titles: ['editor', 'a|b: c', 'server'],
    windowCount: 2,
    directory: '~/code/api',
  });
});

it('lists the configured prefix key', async () => {
  await host.runCommand({ script: 'tmux new-session -d \\; set -g prefix C-a' });

  expect(await listSessions()).toMatchObject([{ prefixSequence: '\x01' }]);
});

it.each(['my work', `it's "new"`, '$1', '-d', '=x', '日本語', 'issue #12', '#{pid}', '__proto__'])(
  'creates and lists a session named %s',
  async (name) => {
    expect(await createSession(name)).toBe(name);
    expect(await listNames()).toEqual([name]);
  },
);

it.each(['$(touch ran)', '`touch ran`', "'; touch ran; '"])(
  'runs nothing for the name %s',
  async (name) => {
    await endSession(await createSession(name));

    expect(existsSync(path.join(host.homeDirectory, 'ran'))).toBe(false);
  },
);

it('trims a pasted name', async () => {
  expect(await createSession('\ufeff work\r\n')).toBe('work');
});

it.each([
  ['  ', 'sessionNameEmpty'],
  ['v1.2', 'sessionNameInvalid'],
  ['a:b', 'sessionNameInvalid'],
  ['done;', 'sessionNameInvalid'],
  ['語'.repeat(67), 'sessionNameTooLong'],
])('refuses the name "%s" with %s', async (name, code) => {
  await expect(createSession(name)).rejects.toMatchObject({ code });
});

it.each(['work', 'a$b'])('refuses a second session named %s', async (name) => {
  await createSession(name);

  await expect(createSession(name)).rejects.toMatchObject({ code: 'sessionNameTaken' });
});

it('ends only the session with exactly the name, however often it is asked', async () => {
  await createSession('work');
  await createSession('work-old');

  await endSession('work');
  await endSession('work');

  expect(await listNames()).toEqual(['work-old']);
});
