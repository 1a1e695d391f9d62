import { clamp } from 'es-toolkit';
import type { Timestamps } from './packetCodec';

const MAX_TIMESTAMP_HOLD_MS = 1_000;
const MAX_SAMPLE_MS = 5_000;
const MIN_RETRANSMISSION_TIMEOUT_MS = 50;
const MAX_RETRANSMISSION_TIMEOUT_MS = 1_000;
const REPORT_INTERVAL_MS = 1_000;

function toTimestamp(timeMs: number): number {
  return Math.round(timeMs) & 0xffff;
}

/** Echoes the server's timestamps, and smooths the echoes of ours as in RFC 6298. */
export function createRoundTripEstimator(onRoundTrip: (roundTripMs: number) => void) {
  let estimate: { smoothedMs: number; variationMs: number } | undefined;
  let pendingEcho: { timestamp: number; receivedAtMs: number } | undefined;
  let lastReportAtMs = -Infinity;

  function addSample(sampleMs: number): void {
    estimate = estimate
      ? {
          smoothedMs: (7 * estimate.smoothedMs + sampleMs) / 8,
          variationMs: (3 * estimate.variationMs + Math.abs(estimate.smoothedMs - sampleMs)) / 4,
        }
      : { smoothedMs: sampleMs, variationMs: sampleMs / 2 };
    if (performance.now() - lastReportAtMs >= REPORT_INTERVAL_MS) {
      lastReportAtMs = performance.now();
      onRoundTrip(Math.round(estimate.smoothedMs));
    }
  }

  /** Returns the timestamps of the next outgoing packet. */
  function createTimestamps(): Timestamps {
    const nowMs = performance.now();
    const timestamps: Timestamps = { timestamp: toTimestamp(nowMs) };
    if (pendingEcho && nowMs - pendingEcho.receivedAtMs < MAX_TIMESTAMP_HOLD_MS) {
      const heldMs = Math.floor(nowMs - pendingEcho.receivedAtMs);
      timestamps.timestampReply = toTimestamp(pendingEcho.timestamp + heldMs);
    }
    pendingEcho = undefined;
    return timestamps;
  }

  function receiveTimestamps({ timestamp, timestampReply }: Timestamps): void {
    const nowMs = performance.now();
    if (timestamp !== undefined) {
      pendingEcho = { timestamp, receivedAtMs: nowMs };
    }
    const sampleMs = timestampReply === undefined ? Infinity : toTimestamp(nowMs - timestampReply);
    if (sampleMs < MAX_SAMPLE_MS) {
      addSample(sampleMs);
    }
  }

  function getRetransmissionTimeoutMs(): number {
    const timeoutMs = estimate ? estimate.smoothedMs + 4 * estimate.variationMs : Infinity;
    return clamp(timeoutMs, MIN_RETRANSMISSION_TIMEOUT_MS, MAX_RETRANSMISSION_TIMEOUT_MS);
  }

  return { createTimestamps, receiveTimestamps, getRetransmissionTimeoutMs };
}
