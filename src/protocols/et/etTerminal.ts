import { AppError } from '../../utils/appError';
import { splitBytes } from '../../utils/splitBytes';
import type { TerminalTransport } from '../terminalTransport.types';
import type { EtPacket, EtTransportOptions } from './et.types';
import type { EtLinkOptions } from './etLink';
import { startEtLink } from './etLink';
import {
  decodeExitStatus,
  decodeInitialResponse,
  decodeTerminalBuffer,
  encodeInitialPayload,
  encodeKillRequest,
  encodeTerminalBuffer,
  encodeTerminalInfo,
  PACKET_TYPE,
} from './etMessages';

/** 6.x writes each packet to the PTY in one blocking call, and deadlocks if its echo cannot fit. */
const MAX_INPUT_PACKET_BYTES = 1024;

export interface EtTerminalOptions
  extends
    Pick<EtTransportOptions, 'size' | 'handlers'>,
    Pick<EtLinkOptions, 'firstStream' | 'connect' | 'credentials' | 'maxCatchUpBytes'> {
  /** The server has accepted the session. Called before any output. */
  onOpen: () => void;
  /** Ends etterminal from outside the session. Must not reject. */
  stopTerminal: () => Promise<void>;
}

/** Translates between a terminal's operations and the packets of one ET session. */
export function createEtTerminal(options: EtTerminalOptions): TerminalTransport {
  const { size, handlers, onOpen, stopTerminal, ...linkOptions } = options;
  const { onOutput, ...linkHandlers } = handlers;
  let currentSize = size;
  const link = startEtLink({
    ...linkOptions,
    ...linkHandlers,
    onPacket: handlePacket,
    firstPackets: [
      { type: PACKET_TYPE.initialPayload, payload: encodeInitialPayload() },
      { type: PACKET_TYPE.terminalInfo, payload: encodeTerminalInfo(size) },
    ],
  });
  const { sendPacket, ...linkControls } = link;

  function handlePacket({ type, payload }: EtPacket): void {
    if (type === PACKET_TYPE.terminalBuffer) {
      onOutput(decodeTerminalBuffer(payload));
    } else if (type === PACKET_TYPE.initialResponse) {
      const { errorText } = decodeInitialResponse(payload);
      if (errorText) {
        throw new AppError('etStartFailed', errorText);
      }
      onOpen();
    } else if (type === PACKET_TYPE.exitStatus) {
      const exitStatus = decodeExitStatus(payload);
      link.dispose();
      handlers.onEnd({ kind: 'exited', exitStatus });
    }
  }

  return {
    ...linkControls,
    write(bytes) {
      for (const chunk of splitBytes(bytes, MAX_INPUT_PACKET_BYTES)) {
        sendPacket({ type: PACKET_TYPE.terminalBuffer, payload: encodeTerminalBuffer(chunk) });
      }
    },
    resize(newSize) {
      currentSize = newSize;
      sendPacket({ type: PACKET_TYPE.terminalInfo, payload: encodeTerminalInfo(newSize) });
    },
    async close() {
      sendPacket({ type: PACKET_TYPE.terminalInfo, payload: encodeKillRequest(currentSize) });
      link.dispose();
      await stopTerminal();
    },
  };
}
