import type {
  TerminalTransportHandlers,
  TransportEnd,
} from '../../src/protocols/terminalTransport.types';

/** Returns handlers for a TerminalTransport, and the `events` that they record. */
export function recordTransportEvents() {
  const textDecoder = new TextDecoder();
  const events = {
    output: '',
    linkStates: [] as boolean[],
    roundTripsMs: [] as number[],
    ends: [] as TransportEnd[],
  };
  const handlers: TerminalTransportHandlers = {
    onOutput: (bytes) => (events.output += textDecoder.decode(bytes, { stream: true })),
    onLinkChange: ({ isUp }) => events.linkStates.push(isUp),
    onRoundTrip: (roundTripMs) => events.roundTripsMs.push(roundTripMs),
    onEnd: (end) => events.ends.push(end),
  };
  return { events, handlers };
}
