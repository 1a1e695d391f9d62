import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { MultiplexerHost } from '../../../test/support/sessions/createMultiplexerHost';
import { createMultiplexerHost } from '../../../test/support/sessions/createMultiplexerHost';
import { requireSuccess } from '../remoteCommand/requireSuccess';
import { herdrAdapter } from './herdrAdapter';
import { listMultiplexers } from './listMultiplexers';
import {
  buildAttachCommand,
  createMultiplexerSession,
  endMultiplexerSession,
} from './multiplexerCommands';

const kind = 'herdr';
let host: MultiplexerHost;

beforeEach(() => {
  host = createMultiplexerHost([kind]);
});
afterEach(() => host.dispose());

const createSession = (name: string) => createMultiplexerSession(host.runCommand, { kind, name });
const attachSession = (name: string) =>
  host.runCommand(buildAttachCommand({ kind, name, clientId: 'phone' }));
const listSessions = async () => (await listMultiplexers(host.runCommand)).sessions;

it('omits the default session while it is stopped', async () => {
  const { multiplexers, sessions } = await listMultiplexers(host.runCommand);

  expect(multiplexers).toContainEqual({ kind, version: '0.9.5' });
  expect(sessions).toEqual([]);
});

it('lists a new session with its workspaces and its focused pane', async () => {
  await createSession('agents');

  expect(await listSessions()).toEqual([
    {
      multiplexerKind: kind,
      name: 'agents',
      titles: ['billing api', 'docs', 'build'],
      windowCount: 2,
      currentCommand: 'codex',
      directory: '~/docs',
    },
  ]);
});

it('lists a session whose details cannot be read', () => {
  expect(herdrAdapter.parseSessions(['agents\t\t{"error":'])).toEqual([
    { name: 'agents', titles: [] },
  ]);
});

it("finds a program that only the login profile's PATH contains", async () => {
  await createSession('agents');
  const { homeDirectory } = host;
  mkdirSync(path.join(homeDirectory, 'tools'));
  renameSync(path.join(host.environment.PATH, kind), path.join(homeDirectory, 'tools', kind));
  writeFileSync(path.join(homeDirectory, '.profile'), 'printf Welcome; export PATH=$PATH:~/tools');

  expect(requireSuccess(await attachSession('agents'))).toBe('attached to agents\n');
});

it('attaches to a running session', async () => {
  await createSession('agents');

  expect(requireSuccess(await attachSession('agents'))).toBe('attached to agents\n');
});

it.each(['agents', 'default'])('does not start the ended session %s by attaching', async (name) => {
  await endMultiplexerSession(host.runCommand, { kind, name: await createSession(name) });

  await attachSession(name);

  expect(await listSessions()).toEqual([]);
});

it.each([
  ['my work', ' '],
  ['日本', '日'],
  ['--help', '-'],
  ['..', '.'],
])('names the unusable character of "%s"', async (name, character) => {
  await expect(createSession(name)).rejects.toMatchObject({
    code: 'sessionNameInvalid',
    parameters: { character },
  });
});
