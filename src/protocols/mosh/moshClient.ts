import { noop } from 'es-toolkit';
import { toAppError } from '../../utils/appError';
import type { ProbeReason, TerminalSize, TransportEnd } from '../terminalTransport.types';
import { createDisplay } from './display';
import { createInputSender } from './inputSender';
import { createInputStates } from './inputStates';
import type { SequenceRange } from './instructionChannel';
import { createInstructionChannel } from './instructionChannel';
import { createLinkMonitor } from './linkMonitor';
import type { Instruction, StateUpdate } from './messages';
import { clampSize, SHUTDOWN_STATE_NUMBER } from './messages';
import type { MoshConnectOptions, MoshTransport } from './mosh.types';
import { createRoamingSocket } from './roamingSocket';
import { createScreenStates } from './screenStates';

const SHUTDOWN_TIMEOUT_MS = 2_000;
/** Sockets send asynchronously, so closing one at once would drop the last acknowledgement. */
const EXIT_LINGER_MS = 100;

type Phase = 'connecting' | 'open' | 'serverExiting' | 'closing' | 'closed';

interface MoshClientOptions extends MoshConnectOptions {
  sequenceRange: SequenceRange;
  /** The first screen has arrived, or the transport has ended without one. */
  onConnect: () => void;
}

/** Joins the protocol's layers into a transport. Nothing is sent until `openSocket` is called. */
export function createMoshClient(options: MoshClientOptions) {
  const { record, sequenceRange, handlers, openDatagramSocket, onConnect } = options;
  const isResuming = sequenceRange.start > 0;
  const inputStates = createInputStates(sequenceRange.start);
  const screenStates = createScreenStates({ isResuming });
  const display = createDisplay(clampSize(options.size), handlers.onOutput);
  const channel = createInstructionChannel({
    key: record.key,
    sequenceRange,
    onRoundTrip(roundTripMs) {
      display.setRoundTrip(roundTripMs);
      handlers.onRoundTrip(roundTripMs);
    },
  });
  const socket = createRoamingSocket({
    openDatagramSocket,
    address: record.address,
    port: record.port,
    onMessage: handleDatagram,
    onOpen: () => sender.sendState(),
  });
  const linkMonitor = createLinkMonitor({
    onInactivityTimeout: sendProbe,
    replaceSocket: socket.replaceSocket,
    onLinkChange(link) {
      display.setLinkUp(link.isUp);
      handlers.onLinkChange(link);
    },
  });
  const sender = createInputSender({
    inputStates,
    sendUpdate,
    getRetransmissionTimeoutMs: channel.getRetransmissionTimeoutMs,
    getProbeIntervalMs: linkMonitor.getProbeIntervalMs,
  });
  let phase: Phase = 'connecting';
  let screenRequestCount = 0;
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveClosed: () => void = noop;
  const closePromise = new Promise<void>((resolve) => {
    resolveClosed = resolve;
  });

  function disposeClient(): void {
    phase = 'closed';
    clearTimeout(closeTimer);
    sender.dispose();
    linkMonitor.dispose();
    socket.close();
    resolveClosed();
  }

  function endTransport(end: TransportEnd): void {
    const isEndExpected = phase === 'closing' || phase === 'closed';
    disposeClient();
    onConnect();
    if (!isEndExpected) {
      display.setPaused(false);
      handlers.onEnd(end);
    }
  }

  function sendUpdate(update: StateUpdate): void {
    try {
      const acknowledgedNumber = screenStates.getLatestNumber();
      channel.createDatagrams({ ...update, acknowledgedNumber }).forEach(socket.send);
    } catch (error) {
      endTransport({ kind: 'lost', error: toAppError(error) });
    }
  }

  /** The server answers any input promptly, and a resize to the current size has no effect. */
  function sendProbe(reason?: ProbeReason): void {
    linkMonitor.startProbing(reason);
    if (!inputStates.hasInFlightEvents()) {
      inputStates.queueResize(display.getSize());
    }
    sender.sendState();
  }

  /** Only a change of size makes the server send a whole screen, and its size is unknown. */
  function requestWholeScreen(): void {
    const { columns, rows } = display.getSize();
    screenRequestCount += 1;
    inputStates.queueResize({ columns: columns + screenRequestCount, rows });
  }

  function handleFirstScreen(): void {
    phase = 'open';
    if (isResuming) {
      inputStates.queueResize(display.getSize());
    }
    onConnect();
  }

  function handleServerExit(): void {
    phase = 'serverExiting';
    sender.dispose();
    linkMonitor.dispose();
    closeTimer = setTimeout(() => endTransport({ kind: 'exited' }), EXIT_LINGER_MS);
  }

  function handleInstruction(instruction: Instruction): void {
    const hadInFlightEvents = inputStates.hasInFlightEvents();
    const hasNewAcknowledgement = inputStates.acknowledgeState(instruction.acknowledgedNumber);
    screenStates.applyUpdate(instruction);
    const screen = screenStates.getLatestScreen();
    const serverStateNumber = screen ? screenStates.getLatestNumber() : instruction.newNumber;

    if (serverStateNumber === SHUTDOWN_STATE_NUMBER) {
      handleServerExit();
    } else if (screen && phase === 'connecting') {
      handleFirstScreen();
    } else if (!screen && !inputStates.hasInFlightEvents()) {
      requestWholeScreen();
    }
    const isHeartbeat = instruction.diff.length === 0 && !hadInFlightEvents && phase === 'open';
    if (!isHeartbeat) {
      sendUpdate(inputStates.createAcknowledgementUpdate());
    }
    sender.scheduleState();
    linkMonitor.recordInstruction({ hasNewAcknowledgement });
    if (screen) {
      display.showScreen(screen);
    }
  }

  function handleDatagram(datagram: Uint8Array): void {
    try {
      const instruction = phase === 'closed' ? undefined : channel.receiveDatagram(datagram);
      if (instruction?.acknowledgedNumber === SHUTDOWN_STATE_NUMBER) {
        endTransport({ kind: 'exited' });
      } else if (instruction && (phase === 'connecting' || phase === 'open')) {
        handleInstruction(instruction);
      }
    } catch (error) {
      endTransport({ kind: 'lost', error: toAppError(error) });
    }
  }

  function writeInput(bytes: Uint8Array): void {
    if (phase === 'open') {
      const stateNumber = inputStates.getNextNumber();
      inputStates.queueKeystrokes(bytes);
      sender.scheduleState();
      display.predictInput(bytes, stateNumber);
    }
  }

  function resizeTerminal(size: TerminalSize): void {
    if (phase === 'open') {
      display.setSize(clampSize(size));
      inputStates.queueResize(display.getSize());
      sender.scheduleState();
    }
  }

  function probeLink(reason: ProbeReason): void {
    if (phase === 'open') {
      sendProbe(reason);
      socket.replaceSocket();
    }
  }

  function closeSession(): Promise<void> {
    if (phase === 'open') {
      phase = 'closing';
      closeTimer = setTimeout(disposeClient, SHUTDOWN_TIMEOUT_MS);
      linkMonitor.dispose();
      sender.sendShutdown();
    } else if (phase !== 'closing') {
      disposeClient();
    }
    return closePromise;
  }

  if (isResuming) {
    requestWholeScreen();
  } else {
    inputStates.queueResize(display.getSize());
  }

  const transport: MoshTransport = {
    write: writeInput,
    resize: resizeTerminal,
    probeLink,
    close: closeSession,
    dispose: disposeClient,
    pauseOutput: () => display.setPaused(true),
    resumeOutput: () => display.setPaused(false),
    repaintScreen: display.repaintScreen,
  };
  return { transport, openSocket: socket.openSocket };
}
