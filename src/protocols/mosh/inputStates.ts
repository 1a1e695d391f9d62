import { sumBy } from 'es-toolkit';
import { splitBytes } from '../../utils/splitBytes';
import type { TerminalSize } from '../terminalTransport.types';
import type { InputEvent, StateUpdate } from './messages';
import { encodeInputEvents, SHUTDOWN_STATE_NUMBER } from './messages';

/** One lost fragment loses its whole instruction, so a paste advances in windows of this size. */
export const MAX_IN_FLIGHT_BYTES = 8 * 1024;
const MAX_EVENT_BYTES = 1024;
const MAX_DUPLICATED_DIFF_BYTES = 256;

/**
 * A relaunched client has to extend the server's latest input state, but does not know its number,
 * and an idle server reports it only every 3 s. So while no input is in flight, the client keeps a
 * copy of the latest state on the server under this fixed number.
 *
 * Extending a stale copy would end mosh-server. The copy is therefore made from a state below the
 * acknowledged one, and new input discards every state below the acknowledged one: the instruction
 * that makes the copy stale also deletes it, and the source that a delayed datagram would need.
 */
const RESUME_STATE_NUMBER = 1;

interface InputState {
  number: number;
  /** The number of events since this client started. */
  eventCount: number;
}

function createCopyUpdate(oldNumber: number, newNumber: number): StateUpdate {
  return { oldNumber, newNumber, throwawayNumber: oldNumber, diff: new Uint8Array() };
}

function getEventByteCount(event: InputEvent): number {
  return event.kind === 'keystroke' ? event.bytes.length : 0;
}

/**
 * The client's half of state synchronization: numbers the input events and tracks what the server
 * holds. `initialNumber` is 0 for a new server, and otherwise exceeds every number used before.
 */
export function createInputStates(initialNumber: number) {
  const queuedEvents: InputEvent[] = [];
  const inFlightEvents: InputEvent[] = [];
  let acknowledgedState: InputState = { number: initialNumber, eventCount: 0 };
  let sentStates: InputState[] = [];
  let nextNumber = Math.max(initialNumber, RESUME_STATE_NUMBER) + 1;
  /** The previous client's last state, until the server has copied it to `initialNumber`. */
  let inheritedNumber = initialNumber === 0 ? undefined : RESUME_STATE_NUMBER;
  /** The state sent just before `acknowledgedState`. */
  let precedingState: InputState | undefined;

  function hasSendableEvents(): boolean {
    return (
      queuedEvents.length > 0 && sumBy(inFlightEvents, getEventByteCount) < MAX_IN_FLIGHT_BYTES
    );
  }

  function getSentEventCount(): number {
    return acknowledgedState.eventCount + inFlightEvents.length;
  }

  function createResumeStateUpdate(): StateUpdate | undefined {
    return precedingState?.eventCount === getSentEventCount()
      ? createCopyUpdate(precedingState.number, RESUME_STATE_NUMBER)
      : undefined;
  }

  function createNextState(): StateUpdate {
    while (hasSendableEvents()) {
      inFlightEvents.push(...queuedEvents.splice(0, 1));
    }
    const stateNumber = nextNumber++;
    sentStates.push({ number: stateNumber, eventCount: getSentEventCount() });
    const diff = encodeInputEvents(inFlightEvents);
    return { ...createCopyUpdate(acknowledgedState.number, stateNumber), diff };
  }

  /** Returns the updates of one transmission: new input, a retransmission or a heartbeat. */
  function createStateUpdates(): StateUpdate[] {
    const hasNewEvents = hasSendableEvents();
    const update = createNextState();
    const resumeStateUpdate = createResumeStateUpdate();
    if (resumeStateUpdate) {
      return [{ ...update, throwawayNumber: resumeStateUpdate.oldNumber }, resumeStateUpdate];
    }
    const updates = [update];
    if (inheritedNumber !== undefined) {
      updates.unshift(createCopyUpdate(inheritedNumber, initialNumber));
    }
    // A second, equal state provides the resume state's source, and masks one lost datagram.
    if (hasNewEvents && update.diff.length <= MAX_DUPLICATED_DIFF_BYTES) {
      updates.push(createNextState());
    }
    return updates;
  }

  /** Returns an update that adds no state after the latest, to carry an acknowledgement. */
  function createAcknowledgementUpdate(): StateUpdate {
    return createResumeStateUpdate() ?? createCopyUpdate(0, 0);
  }

  /** Returns whether `stateNumber` was new information. */
  function acknowledgeState(stateNumber: number): boolean {
    if (inheritedNumber === RESUME_STATE_NUMBER && stateNumber < initialNumber) {
      inheritedNumber = stateNumber;
      return true;
    }
    const index = sentStates.findIndex((state) => state.number === stateNumber);
    const state = sentStates[index];
    if (!state) {
      return false;
    }
    inFlightEvents.splice(0, state.eventCount - acknowledgedState.eventCount);
    precedingState = sentStates[index - 1] ?? acknowledgedState;
    acknowledgedState = state;
    sentStates = sentStates.slice(index + 1);
    inheritedNumber = undefined;
    return true;
  }

  function queueKeystrokes(bytes: Uint8Array): void {
    // Copied, because a retransmission with different content ends mosh-server.
    for (const chunk of splitBytes(new Uint8Array(bytes), MAX_EVENT_BYTES)) {
      queuedEvents.push({ kind: 'keystroke', bytes: chunk });
    }
  }

  function queueResize(size: TerminalSize): void {
    queuedEvents.push({ kind: 'resize', size });
  }

  return {
    queueKeystrokes,
    queueResize,
    hasSendableEvents,
    hasInFlightEvents: () => inFlightEvents.length > 0,
    getNextNumber: () => nextNumber,
    createStateUpdates,
    createAcknowledgementUpdate,
    createShutdownUpdate: () => ({ ...createNextState(), newNumber: SHUTDOWN_STATE_NUMBER }),
    acknowledgeState,
  };
}

export type InputStates = ReturnType<typeof createInputStates>;
