import type { ProbeReason, TerminalTransportHandlers } from '../terminalTransport.types';

/** The server sends a heartbeat every 3 s. */
const INACTIVITY_TIMEOUT_MS = 4_000;
/** Our heartbeat can wait for the server's next one before it is acknowledged. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 7_000;
const PROBE_TIMEOUT_MS = 2_500;
/** The radio is active then, and a network that blocks UDP needs the fallback to SSH within 5 s. */
const NETWORK_CHANGE_PROBE_TIMEOUT_MS = 1_200;
const SOCKET_REPLACEMENT_INTERVAL_MS = 10_000;
/** Most outages are short. A long one falls back to the heartbeat, to save the battery. */
const PROBE_SCHEDULE = [
  { untilMs: 30_000, intervalMs: 200 },
  { untilMs: 120_000, intervalMs: 1_000 },
];

interface LinkMonitorOptions {
  onLinkChange: TerminalTransportHandlers['onLinkChange'];
  /** The server missed a heartbeat. */
  onInactivityTimeout: () => void;
  replaceSocket: () => void;
}

/** Decides when the link is down, and how often to probe it. */
export function createLinkMonitor({
  onLinkChange,
  onInactivityTimeout,
  replaceSocket,
}: LinkMonitorOptions) {
  let isUp = true;
  let isDisposed = false;
  let lastContactAtMs = Date.now();
  let lastAcknowledgementAtMs = performance.now();
  // The first instruction is a probe too.
  let probeStartedAtMs: number | undefined = performance.now();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = isDisposed ? undefined : setTimeout(callback, delayMs);
  }

  function reportLink(newIsUp: boolean): void {
    if (isUp !== newIsUp) {
      isUp = newIsUp;
      onLinkChange({ isUp, lastContactAtMs });
    }
  }

  function handleProbeTimeout(): void {
    restartTimer(handleProbeTimeout, SOCKET_REPLACEMENT_INTERVAL_MS);
    replaceSocket();
    reportLink(false);
  }

  function startProbing(reason?: ProbeReason): void {
    const timeoutMs =
      reason === 'networkChange' ? NETWORK_CHANGE_PROBE_TIMEOUT_MS : PROBE_TIMEOUT_MS;
    probeStartedAtMs = performance.now();
    restartTimer(handleProbeTimeout, timeoutMs);
  }

  /** An instruction counts as contact only while the server is also receiving ours. */
  function recordInstruction({ hasNewAcknowledgement }: { hasNewAcknowledgement: boolean }): void {
    if (hasNewAcknowledgement) {
      lastAcknowledgementAtMs = performance.now();
    }
    if (performance.now() - lastAcknowledgementAtMs < ACKNOWLEDGEMENT_TIMEOUT_MS) {
      lastContactAtMs = Date.now();
      probeStartedAtMs = undefined;
      restartTimer(onInactivityTimeout, INACTIVITY_TIMEOUT_MS);
      reportLink(true);
    }
  }

  /** Returns undefined while the server answers, and Infinity once PROBE_SCHEDULE has ended. */
  function getProbeIntervalMs(): number | undefined {
    if (probeStartedAtMs === undefined) {
      return undefined;
    }
    const elapsedMs = performance.now() - probeStartedAtMs;
    return PROBE_SCHEDULE.find(({ untilMs }) => elapsedMs < untilMs)?.intervalMs ?? Infinity;
  }

  function disposeMonitor(): void {
    isDisposed = true;
    clearTimeout(timer);
  }

  return { startProbing, recordInstruction, getProbeIntervalMs, dispose: disposeMonitor };
}
