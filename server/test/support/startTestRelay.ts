import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'es-toolkit';
import { expect, onTestFinished, vi } from 'vitest';
import { parseConfig } from '../../src/config';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';

/** Starts a relay that validates its responses and stops when the current test ends. */
export async function startTestRelay(environment = {}) {
  const logLines = [];
  const server = await startServer({
    config: parseConfig({ PORT: '0', DATABASE_PATH: ':memory:', ...environment }),
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    validateResponses: true,
  });
  const stop = once(server.stop);
  onTestFinished(() => stop());

  return {
    ...server,
    stop,
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    getLogs: () => logLines.join(''),
  };
}

/** Sends `request` and returns once the relay holds it as a long poll. */
export async function startPoll(relay, request) {
  const response = Promise.resolve(request.query({ timeoutSeconds: 55 }));
  await expect.poll(relay.services.longPolls.countPolls).toBe(1);
  return { response };
}

export function createDatabasePath() {
  const directory = mkdtempSync(path.join(tmpdir(), 'holdfast-relay-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return path.join(directory, 'relay.sqlite');
}

/** Returns the bytes of the database and its write-ahead log as Latin-1 text. */
export function readDatabaseFiles(databasePath) {
  const directory = path.dirname(databasePath);
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'))
    .join('');
}

/** Adds `durationMs` to `Date` for the rest of the current test. Timers stay real. */
export function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => vi.useRealTimers());
}
