import type { InputStates } from './inputStates';
import type { StateUpdate } from './messages';

/** Input is sent at once; only a burst is batched. */
const MIN_SEND_INTERVAL_MS = 10;
const HEARTBEAT_INTERVAL_MS = 3_000;
const SERVER_ACKNOWLEDGEMENT_DELAY_MS = 100;
const SHUTDOWN_INTERVAL_MS = 200;

interface InputSenderOptions {
  inputStates: InputStates;
  sendUpdate: (update: StateUpdate) => void;
  getRetransmissionTimeoutMs: () => number;
  getProbeIntervalMs: () => number | undefined;
}

/** Decides when to transmit new input, a retransmission, a probe, a heartbeat or the shutdown. */
export function createInputSender(options: InputSenderOptions) {
  const { inputStates, sendUpdate, getRetransmissionTimeoutMs, getProbeIntervalMs } = options;
  let lastSentAtMs = -Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function getSendIntervalMs(): number {
    if (inputStates.hasSendableEvents()) {
      return MIN_SEND_INTERVAL_MS;
    }
    const retransmissionIntervalMs = inputStates.hasInFlightEvents()
      ? getRetransmissionTimeoutMs() + SERVER_ACKNOWLEDGEMENT_DELAY_MS
      : Infinity;
    return Math.min(getProbeIntervalMs() ?? retransmissionIntervalMs, HEARTBEAT_INTERVAL_MS);
  }

  function sendState(): void {
    if (isStopped) {
      return;
    }
    const updates = inputStates.createStateUpdates();
    lastSentAtMs = performance.now();
    clearTimeout(timer);
    timer = setTimeout(sendState, getSendIntervalMs());
    updates.forEach(sendUpdate);
  }

  /** Call after anything that can change the time of the next transmission. */
  function scheduleState(): void {
    const delayMs = lastSentAtMs + getSendIntervalMs() - performance.now();
    if (delayMs <= 0) {
      sendState();
    } else if (!isStopped) {
      clearTimeout(timer);
      timer = setTimeout(sendState, delayMs);
    }
  }

  function disposeSender(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  /** Replaces every other transmission with the shutdown request, until `dispose`. */
  function sendShutdown(): void {
    disposeSender();
    timer = setTimeout(sendShutdown, SHUTDOWN_INTERVAL_MS);
    sendUpdate(inputStates.createShutdownUpdate());
  }

  return { sendState, scheduleState, sendShutdown, dispose: disposeSender };
}
