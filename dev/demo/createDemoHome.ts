import { execFile } from 'node:child_process';
import { cp, mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { compact, uniq } from 'es-toolkit';
import { findProgram } from '../../test/support/findProgram';
import type { DemoHostDefinition, DemoSession } from './demo.types';

const DEMO_USERNAME = 'dev';

const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');
const SYSTEM_DIRECTORIES = ['/usr/bin', '/bin', '/usr/sbin', '/sbin'];

export type DemoHome = Awaited<ReturnType<typeof createDemoHome>>;
export type DemoEnvironment = ReturnType<typeof createEnvironment>;

/** Inherits nothing, so that no program finds the developer's own settings or sockets. */
function createEnvironment(rootDirectory: string, hostName: string) {
  const programPaths = [process.execPath, ...['tmux', 'mosh-server', 'git'].map(findProgram)];
  const directories = compact(programPaths).map((programPath) => path.dirname(programPath));
  const homeDirectory = path.join(rootDirectory, 'home');
  const searchPath = uniq([
    path.join(homeDirectory, 'bin'),
    ...directories,
    ...SYSTEM_DIRECTORIES,
  ]).join(path.delimiter);
  return {
    HOME: homeDirectory,
    USER: DEMO_USERNAME,
    LOGNAME: DEMO_USERNAME,
    SHELL: findProgram('bash') ?? '/bin/bash',
    PATH: searchPath,
    LANG: process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8',
    NODE_ENV: 'development',
    TMUX_TMPDIR: rootDirectory,
    ZELLIJ_SOCKET_DIR: path.join(rootDirectory, 'zellij'),
    BASH_SILENCE_DEPRECATION_WARNING: '1',
    GIT_CONFIG_NOSYSTEM: '1',
    DEMO_PATH: searchPath,
    DEMO_HOST_NAME: hostName,
  } as const;
}

/** The size is a phone's, so that the first attach does not rewrap the output. */
function getNewSessionArgs({ name, directory, commands }: DemoSession, homeDirectory: string) {
  return [
    ...['new-session', '-d', '-s', name, '-x', '52', '-y', '36'],
    ...['-c', path.join(homeDirectory, directory)],
    ...['env', `DEMO_COMMANDS=${commands.join('\n')}`, 'bash'],
  ];
}

/** Creates a temporary home directory. Its projects and sessions wait for `provisionHome`. */
export async function createDemoHome({ name, setupScripts, sessions }: DemoHostDefinition) {
  const rootDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'demo-')));
  const environment = createEnvironment(rootDirectory, name);
  let provisioning: Promise<void> | undefined;
  await cp(path.join(FIXTURES_DIRECTORY, 'home'), environment.HOME, { recursive: true });

  async function runProgram(program: string, args: string[]): Promise<string> {
    const options = { cwd: environment.HOME, env: environment };
    return (await promisify(execFile)(program, args, options)).stdout;
  }

  async function createContent(): Promise<void> {
    for (const scriptName of setupScripts) {
      await runProgram('sh', ['-e', path.join(FIXTURES_DIRECTORY, scriptName)]);
    }
    for (const session of findProgram('tmux') ? sessions : []) {
      await runProgram('tmux', getNewSessionArgs(session, environment.HOME));
    }
  }

  /** Each command fails if its multiplexer is not installed or not running. */
  async function endMultiplexers(): Promise<void> {
    const tmuxSocketPath = path.join(rootDirectory, `tmux-${userInfo().uid}`, 'default');
    await Promise.allSettled([
      runProgram('tmux', ['-S', tmuxSocketPath, 'kill-server']),
      runProgram(findProgram('zellij') ?? 'zellij', ['kill-all-sessions', '--yes']),
    ]);
  }

  return {
    environment,
    runProgram,
    /** Idempotent. It is lazy, so a host that a test never uses starts no process. */
    provisionHome: () => (provisioning ??= createContent()),
    removeHome: async () => {
      await provisioning?.then(endMultiplexers, endMultiplexers);
      await rm(rootDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
