import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, realpath, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ZodType } from 'zod';
import type { HelperRequest, HelperStatus } from '../../src/protocols/envelope/helperApi';
import {
  getHelperInstallScript,
  HELPER_API_SCRIPT,
  helperStatusSchema,
  parseHelperResponse,
} from '../../src/protocols/envelope/helperApi';

const BUILT_BUNDLE_PATH = path.resolve(__dirname, '../../host-helper/dist/helper.mjs');

interface ProcessOptions {
  /** Written to stdin, which is then closed. Without it, stdin stays open. */
  stdin?: string | Buffer;
  environment?: Record<string, string>;
}

export type HostHelper = Awaited<ReturnType<typeof createHostHelper>>;

/** Installs the bundle from `npm run build:assets` in a temporary home directory. */
export async function createHostHelper() {
  const homeDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'helper-')));
  const resolvePath = (relativePath: string) => path.join(homeDirectory, relativePath);
  const environment = { HOME: homeDirectory, PATH: process.env.PATH ?? '', LANG: 'C.UTF-8' };
  const children = new Set<ChildProcess>();

  function startProcess(program: string, args: string[], options: ProcessOptions = {}) {
    const env = { ...environment, ...options.environment } as unknown as NodeJS.ProcessEnv;
    const child = spawn(program, args, { cwd: homeDirectory, env });
    const output = { stdout: '', stderr: '' };
    children.add(child);
    child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
    child.stdin.on('error', () => child.stdin.destroy());
    if (options.stdin !== undefined) {
      child.stdin.end(options.stdin);
    }
    const result = once(child, 'close').then(() => ({ ...output, exitCode: child.exitCode }));
    return { child, output, result };
  }

  function startCommand(args: string[], options?: ProcessOptions) {
    return startProcess(process.execPath, [resolvePath('.holdfast/helper.mjs'), ...args], options);
  }

  /** Equivalent to the `stop` command, without the cost of starting a process. */
  function stopDaemon(): Promise<unknown> {
    return new Promise((resolve) => {
      const socket = connect(resolvePath('.holdfast/daemon.sock'));
      socket.on('error', resolve).on('close', resolve).resume().write('{"type":"stop"}\n');
    });
  }

  const bundle = await readFile(BUILT_BUNDLE_PATH);
  await startProcess('sh', ['-c', getHelperInstallScript(bundle.length)], { stdin: bundle }).result;

  return {
    homeDirectory,
    environment,
    resolvePath,
    startProcess,
    startCommand,

    runCommand: (args: string[], stdin = '') => startCommand(args, { stdin }).result,

    async callApi<Result = HelperStatus>(request: HelperRequest, schema?: ZodType<Result>) {
      const stdin = JSON.stringify(request);
      const { stdout } = await startProcess('sh', ['-c', HELPER_API_SCRIPT], { stdin }).result;
      return parseHelperResponse<unknown>(stdout, schema ?? helperStatusSchema) as Result;
    },

    readFile: (relativePath: string) => readFile(resolvePath(relativePath), 'utf8'),

    async writeFile(relativePath: string, text: string): Promise<void> {
      await mkdir(path.dirname(resolvePath(relativePath)), { recursive: true });
      await writeFile(resolvePath(relativePath), text);
    },

    /** Ends the daemon and every started process, and removes the home directory. */
    async dispose(): Promise<void> {
      children.forEach((child) => child.kill('SIGKILL'));
      await stopDaemon();
      await rm(homeDirectory, { recursive: true, force: true, maxRetries: 10 });
    },
  };
}
