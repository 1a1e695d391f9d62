import { spawn } from 'node:child_process';
import { attempt } from 'es-toolkit';
import type { IPty } from 'node-pty';
import { spawn as spawnPty } from 'node-pty';
import type { PseudoTtyInfo, ServerChannel, Session } from 'ssh2';
import { SIGNAL_EXIT_STATUS_BASE } from '../../../src/protocols/exitStatus';
import type { DemoEnvironment } from '../createDemoHome';
import type { ProcessGroups } from './processGroups';
import { serveSftp } from './serveSftp';

function runWithPty(
  channel: ServerChannel,
  shellArgs: string[],
  env: DemoEnvironment,
  { term: name, cols, rows }: PseudoTtyInfo,
): IPty {
  const pty = spawnPty(env.SHELL, shellArgs, { name, cols, rows, cwd: env.HOME, env });
  const sendSighup = () => pty.kill('SIGHUP');
  const writeInput = (bytes: Buffer) => pty.write(bytes);
  pty.onData((text) => {
    if (channel.writable && !channel.write(text)) {
      pty.pause();
    }
  });
  pty.onExit(({ exitCode, signal }) => {
    channel.off('close', sendSighup).off('data', writeInput);
    channel.exit(signal ? SIGNAL_EXIT_STATUS_BASE + signal : exitCode);
    channel.end();
  });
  channel.on('drain', () => pty.resume());
  channel.on('data', writeInput);
  channel.on('close', sendSighup);
  return pty;
}

function runWithPipes(channel: ServerChannel, shellArgs: string[], env: DemoEnvironment) {
  const child = spawn(env.SHELL, shellArgs, { cwd: env.HOME, env, detached: true });
  // A command may exit without reading its input, and ssh2 closes only a drained channel.
  const discardInput = () => channel.unpipe().resume();
  channel.pipe(child.stdin).on('error', discardInput).on('close', discardInput);
  child.stdout.pipe(channel, { end: false });
  child.stderr.pipe(channel.stderr, { end: false });
  child.on('error', (error) => channel.stderr.write(error.message));
  child.on('close', (exitCode, signal) => {
    if (signal) {
      channel.exit(signal);
    } else {
      channel.exit(exitCode ?? 0);
    }
    channel.stderr.end(() => channel.end());
  });

  // As under sshd, the command gets no signal: its next write fails.
  const closeOutput = () => [child.stdout, child.stderr].forEach((output) => output.destroy());
  channel.on('close', closeOutput).on('error', closeOutput);
  channel.stderr.on('error', closeOutput);
  return child;
}

/** Serves a shell, a command or SFTP on one session channel. */
export function serveSession(
  session: Session,
  environment: DemoEnvironment,
  processGroups: ProcessGroups,
): void {
  let ptyRequest: PseudoTtyInfo | undefined;

  function runShell(channel: ServerChannel, shellArgs: string[]): void {
    if (!ptyRequest) {
      processGroups.addGroup(runWithPipes(channel, shellArgs, environment));
      return;
    }
    const pty = runWithPty(channel, shellArgs, environment, ptyRequest);
    processGroups.addGroup(pty);
    // node-pty throws if the terminal closed before the request arrived.
    session.on('window-change', (_accept, _reject, { cols, rows }) => {
      attempt(() => pty.resize(cols, rows));
    });
  }

  // ssh2 passes no `accept` if the client asked for no reply.
  session.on('pty', (accept: (() => void) | undefined, _reject, request) => {
    ptyRequest = request;
    accept?.();
  });
  session.on('shell', (accept) => runShell(accept(), ['-l']));
  session.on('exec', (accept, _reject, { command }) => runShell(accept(), ['-c', command]));
  session.on('sftp', (accept) => serveSftp(accept(), environment.HOME));
}
