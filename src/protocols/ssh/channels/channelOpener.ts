import type { ByteStream } from '../../byteStream';
import { createByteStream } from '../../byteStream';
import type { TerminalSize } from '../../terminalTransport.types';
import { TERMINAL_TYPE } from '../../terminalTransport.types';
import type { SshChannelOpener } from '../ssh.types';
import type { ChannelOptions, ChannelRequest } from './channel';
import type { OpenChannel } from './channelTable';
import { OPEN_ADMINISTRATIVELY_PROHIBITED } from './channelTable';

const DEFAULT_WINDOW_BYTES = 2 * 1024 * 1024;
/** Sets IUTF8 (RFC 8160), so that Backspace erases a whole character, and ends the list. */
const TERMINAL_MODES = Uint8Array.of(42, 0, 0, 0, 1, 0);
/** sshd drops the variables that AcceptEnv does not list, and the host's own locale overrides. */
const TERMINAL_ENVIRONMENT = { LANG: 'C.UTF-8', COLORTERM: 'truecolor' };

const getSessionRefusalCode: ChannelOptions['getRefusalCode'] = () => 'channelRefused';

function buildPtyRequests({ columns, rows }: TerminalSize): ChannelRequest[] {
  return [
    { name: 'pty-req', fields: [TERMINAL_TYPE, columns, rows, 0, 0, TERMINAL_MODES] },
    ...Object.entries(TERMINAL_ENVIRONMENT).map((fields) => ({
      name: 'env',
      fields,
      isOptional: true,
    })),
  ];
}

/** Opens the channel types of RFC 4254, sections 6 and 7.2. */
export function createChannelOpener(openChannel: OpenChannel): SshChannelOpener {
  async function openStream(
    options: Omit<Parameters<OpenChannel>[0], 'handlers'>,
  ): Promise<ByteStream> {
    const { stream, emitData, emitClose } = createByteStream({
      write: (bytes) => channel.write(bytes),
      callWhenDrained: (callback) => channel.callWhenDrained(callback),
      pause: () => channel.pause(),
      resume: () => channel.resume(),
      close: () => channel.close(),
    });
    const channel = await openChannel({
      ...options,
      closesOnEof: true,
      handlers: { onData: emitData, onClose: ({ error }) => emitClose(error) },
    });
    return stream;
  }

  return {
    openSession: ({ commandLine, ptySize, windowBytes = DEFAULT_WINDOW_BYTES }, handlers) =>
      openChannel({
        channelType: 'session',
        windowBytes,
        requests: [
          ...(ptySize ? buildPtyRequests(ptySize) : []),
          commandLine === undefined
            ? { name: 'shell', fields: [] }
            : { name: 'exec', fields: [commandLine] },
        ],
        getRefusalCode: getSessionRefusalCode,
        handlers,
      }),
    openSubsystem: (name, { windowBytes = DEFAULT_WINDOW_BYTES } = {}) =>
      openStream({
        channelType: 'session',
        windowBytes,
        requests: [{ name: 'subsystem', fields: [name] }],
        getRefusalCode: getSessionRefusalCode,
      }),
    openForward: ({ host, port }) =>
      openStream({
        channelType: 'direct-tcpip',
        openFields: [host, port, '127.0.0.1', 0],
        windowBytes: DEFAULT_WINDOW_BYTES,
        requests: [],
        getRefusalCode: (reasonCode) =>
          reasonCode === OPEN_ADMINISTRATIVELY_PROHIBITED ? 'forwardProhibited' : 'forwardFailed',
      }),
  };
}
