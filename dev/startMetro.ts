import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { waitUntil } from '../test/support/waitUntil';

const START_TIMEOUT_MS = 180_000;

interface MetroOptions {
  /** Prefixes each line of output. */
  label: string;
  projectDirectory: string;
  port: number;
  expoArgs: string[];
  /** Defaults, which this process's own environment overrides. */
  environment: Record<string, string>;
  onExit: (error?: Error) => void;
}

/** Runs `expo start` without a terminal interface, an Expo account or internet access. */
export function startMetro(options: MetroOptions) {
  const { label, port } = options;
  const args = [require.resolve('expo/bin/cli'), 'start', `--port=${port}`, ...options.expoArgs];
  const child = spawn(process.execPath, args, {
    cwd: options.projectDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.environment, ...process.env },
  });
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => {
    options.onExit(exitCode ? new Error(`${label} Metro exited with code ${exitCode}`) : undefined);
  });
  for (const output of [child.stdout, child.stderr]) {
    createInterface(output).on('line', (line) => {
      if (line.trim()) {
        console.log(`[${label}] ${line}`);
      }
    });
  }

  const isListening = () =>
    fetch(`http://localhost:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );

  return {
    waitUntilListening: () => waitUntil(isListening, START_TIMEOUT_MS),
    stop: async () => {
      if (child.kill()) {
        await once(child, 'exit');
      }
    },
  };
}
