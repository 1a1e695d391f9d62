import { isEqual } from 'es-toolkit';
import type { TerminalSize } from '../../protocols/terminalTransport.types';
import type { SessionTransport } from './backend/sessionBackend.types';

/** Long enough for a remote program to see two resizes instead of none. */
const REDRAW_RESIZE_DELAY_MS = 100;

/** Holds a session's current transport, and the size and pause state that outlive each one. */
export function createTransportSlot(initialSize: TerminalSize) {
  let transport: SessionTransport | undefined;
  let size = initialSize;
  let sentSize = initialSize;
  let isOutputPaused = false;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the size to a caller that sends it to the host. */
  function takeSize(): TerminalSize {
    sentSize = size;
    return size;
  }

  function sendSizeIfChanged(): void {
    if (!isEqual(size, sentSize)) {
      transport?.resize(takeSize());
    }
  }

  return {
    getTransport: () => transport,
    getSize: () => size,
    takeSize,
    setTransport(openedTransport: SessionTransport): void {
      transport = openedTransport;
      sendSizeIfChanged();
      if (isOutputPaused) {
        transport.pauseOutput();
      }
    },
    /** Empties the slot. The caller closes or disposes the result. */
    takeTransport(): SessionTransport | undefined {
      const previousTransport = transport;
      transport = undefined;
      clearTimeout(redrawTimer);
      return previousTransport;
    },
    setSize: (newSize: TerminalSize): void => {
      size = newSize;
      sendSizeIfChanged();
    },
    setOutputPaused: (isPaused: boolean): void => {
      isOutputPaused = isPaused;
      if (isPaused) {
        transport?.pauseOutput();
      } else {
        transport?.resumeOutput();
      }
    },
    forceRedraw: (): void => {
      if (transport?.repaintScreen) {
        transport.repaintScreen();
      } else if (transport) {
        transport.resize({ ...size, columns: size.columns - 1 });
        clearTimeout(redrawTimer);
        redrawTimer = setTimeout(() => transport?.resize(size), REDRAW_RESIZE_DELAY_MS);
      }
    },
  };
}

export type TransportSlot = ReturnType<typeof createTransportSlot>;
