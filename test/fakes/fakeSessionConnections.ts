import type { RunCommand } from '../../src/protocols/remoteCommand.types';
import type { SshTerminalOptions } from '../../src/protocols/ssh/ssh.types';
import type { TerminalTransportHandlers } from '../../src/protocols/terminalTransport.types';
import type {
  ConnectionPrompt,
  ConnectionRoute,
  ConnectionService,
  GetConnectionOptions,
} from '../../src/services/connections/connection.types';
import type { ErrorCode } from '../../src/types/error.types';
import { AppError } from '../../src/utils/appError';
import { decodeUtf8 } from '../../src/utils/encoding';

function createFakeTerminal(options: SshTerminalOptions, handlers: TerminalTransportHandlers) {
  const inputChunks: string[] = [];
  return {
    options,
    handlers,
    getInput: () => inputChunks.join(''),
    loseConnection: () =>
      handlers.onEnd({ kind: 'lost', error: new AppError('connectionLost', 'ECONNRESET') }),
    write: (bytes: Uint8Array) => inputChunks.push(decodeUtf8(bytes)),
    resize: jest.fn(),
    pauseOutput: jest.fn(),
    resumeOutput: jest.fn(),
    probeLink: jest.fn(),
    close: jest.fn(() => Promise.resolve()),
    dispose: jest.fn(),
  };
}

/** The part of ConnectionService that sessions use. A test sets `behavior` to script the host. */
export function createFakeSessionConnections() {
  const terminals: ReturnType<typeof createFakeTerminal>[] = [];
  const dialTimesMs: number[] = [];
  const behavior = {
    dialResult: 'connected' as 'connected' | 'pending' | ErrorCode,
    route: 'direct' as ConnectionRoute,
    prompts: [] as Partial<ConnectionPrompt>[],
    runCommand: (() => Promise.reject(new AppError('commandFailed', 'no shell'))) as RunCommand,
    onTerminalOpen: undefined as ((handlers: TerminalTransportHandlers) => void) | undefined,
  };
  const pendingDials: (() => void)[] = [];
  const runCommand: RunCommand = (command, options) => behavior.runCommand(command, options);

  async function openTerminal(options: SshTerminalOptions, handlers: TerminalTransportHandlers) {
    const terminal = createFakeTerminal(options, handlers);
    terminals.push(terminal);
    behavior.onTerminalOpen?.(handlers);
    return terminal;
  }

  async function getConnection(_hostId: string, { signal }: GetConnectionOptions = {}) {
    const { dialResult, route } = behavior;
    dialTimesMs.push(Date.now());
    if (dialResult === 'pending') {
      await new Promise<void>((resolve, reject) => {
        pendingDials.push(resolve);
        signal?.addEventListener('abort', () => reject(new AppError('cancelled', 'aborted')));
      });
    } else if (dialResult !== 'connected') {
      throw new AppError(dialResult, `dialResult is ${dialResult}`);
    }
    const remoteAddress = route === 'direct' ? '127.0.0.1' : undefined;
    return { openTerminal, runCommand, route, remoteAddress };
  }

  const service = {
    getConnection,
    getRemoteHost: () => ({ runCommand }),
    getPrompts: () => behavior.prompts,
  } as unknown as ConnectionService;
  return {
    service,
    behavior,
    terminals,
    dialTimesMs,
    completeDial: () => pendingDials.shift()?.(),
  };
}
