import { AppError, toAppError } from '../../utils/appError';
import type { ByteStream } from '../byteStream';
import type { TerminalTransportHandlers, TransportEnd } from '../terminalTransport.types';
import { createDialer, DIAL_INTERVAL_MS } from './dialer';
import type { EtCredentials, EtPacket } from './et.types';
import type { EtConnection } from './etConnection';
import { startEtConnection } from './etConnection';
import { PACKET_TYPE } from './etMessages';
import { startLinkMonitor } from './linkMonitor';
import { createReceiveBuffer } from './receiveBuffer';
import { createSendBuffer } from './sendBuffer';

/** etterminal prints its credentials before etserver has registered them. */
const MAX_FIRST_HANDSHAKE_RETRIES = 8;
/** An answer that has waited behind a longer pause would overstate the round-trip time. */
const MAX_MEASURED_PAUSE_MS = 50;

export interface EtLinkOptions extends Omit<TerminalTransportHandlers, 'onOutput'> {
  firstStream: ByteStream;
  /** Sent together with the first handshake. */
  firstPackets: readonly EtPacket[];
  connect: (signal: AbortSignal) => Promise<ByteStream>;
  credentials: EtCredentials;
  maxCatchUpBytes: number;
  /** A thrown error ends the link. */
  onPacket: (packet: EtPacket) => void;
}

interface EtLink {
  sendPacket: (packet: EtPacket) => void;
  pauseOutput: () => void;
  resumeOutput: () => void;
  probeLink: () => void;
  dispose: () => void;
}

/** Delivers each packet once and in order, in both directions, across any number of connections. */
export function startEtLink(options: EtLinkOptions): EtLink {
  const { credentials, maxCatchUpBytes } = options;
  const sendBuffer = createSendBuffer(credentials.passkey);
  const receiveBuffer = createReceiveBuffer(credentials.passkey);
  const session = { clientId: credentials.clientId, sendBuffer, receiveBuffer, maxCatchUpBytes };
  const monitor = startLinkMonitor({
    onLinkChange: options.onLinkChange,
    onKeepaliveDue: handleKeepaliveDue,
    onTimeout: handleTimeout,
  });
  const dialer = createDialer({
    connect: options.connect,
    onConnect: replaceConnection,
    onAttemptFailure: () => monitor.setLinkUp(false),
  });
  let connection: EtConnection | undefined;
  let connectionState: 'closed' | 'handshake' | 'established' = 'closed';
  let handshake: 'newClient' | 'returningClient' = 'newClient';
  let firstHandshakeRetryCount = 0;
  let wasClosedByServer = false;
  let timedKeepalive: { sequenceNumber: number; sentAtMs: number } | undefined;
  let pausedAtMs = 0;
  let deliveryState: 'flowing' | 'paused' | 'disposed' = 'flowing';
  /** Reported once the packets that arrived before it have been delivered. */
  let pendingEnd: TransportEnd | undefined;

  function closeConnection(): void {
    connection?.close();
    connection = undefined;
    connectionState = 'closed';
    timedKeepalive = undefined;
  }

  function releaseResources(): void {
    closeConnection();
    dialer.stopDialing();
    monitor.dispose();
  }

  function disposeLink(): void {
    deliveryState = 'disposed';
    releaseResources();
  }

  function reportEnd(end: TransportEnd): void {
    disposeLink();
    options.onEnd(end);
  }

  function replaceConnection(stream: ByteStream): void {
    closeConnection();
    if (handshake === 'newClient') {
      sendBuffer.rewindPackets(0);
    }
    monitor.restartTimeout({ isRecovering: true });
    connectionState = 'handshake';
    const handlers = { onReceive: handleReceive, onClose: handleClose, onError: handleError };
    connection = startEtConnection(stream, handshake, session, handlers);
  }

  function sendKeepalive(): void {
    timedKeepalive = { sequenceNumber: sendBuffer.queueKeepalive(), sentAtMs: performance.now() };
    connection?.flushPackets();
  }

  function handleKeepaliveDue(): void {
    if (connectionState === 'established' && !sendBuffer.hasPendingKeepalive()) {
      sendKeepalive();
    }
  }

  function handleKeepaliveAnswer(): void {
    const sequenceNumber = sendBuffer.confirmKeepalive();
    connection?.flushPackets();
    // The answer to an earlier keepalive may have been buffered before the link failed.
    if (sequenceNumber === timedKeepalive?.sequenceNumber) {
      const roundTripMs = performance.now() - timedKeepalive.sentAtMs;
      timedKeepalive = undefined;
      dialer.stopDialing();
      monitor.restartTimeout({ isRecovering: false });
      if (monitor.isLinkUp()) {
        options.onRoundTrip(roundTripMs);
      }
      monitor.setLinkUp(true);
    }
  }

  /** The connection stays open while dialing, because the link may only be slow. */
  function handleTimeout(): void {
    const isSocketPaused = deliveryState === 'paused' && connectionState === 'established';
    if (!isSocketPaused && !dialer.isDialing()) {
      dialer.startDialing(0);
      monitor.setLinkUp(false);
    }
  }

  function deliverPackets(): void {
    try {
      while (deliveryState === 'flowing') {
        const packet = receiveBuffer.takePacket();
        if (!packet) {
          break;
        } else if (packet.type === PACKET_TYPE.keepalive) {
          handleKeepaliveAnswer();
        } else {
          options.onPacket(packet);
        }
      }
    } catch (error) {
      reportEnd({ kind: 'lost', error: toAppError(error) });
    }
    if (deliveryState === 'flowing' && pendingEnd) {
      reportEnd(pendingEnd);
    }
    connection?.setPaused(deliveryState === 'paused');
  }

  function handleReceive(): void {
    monitor.recordContact();
    if (connectionState === 'handshake' && connection?.isEstablished()) {
      connectionState = 'established';
      handshake = 'returningClient';
      wasClosedByServer = false;
      // 6.x does not act on our catch-up until its socket is readable again.
      sendKeepalive();
      monitor.setLinkUp(true);
    }
    deliverPackets();
  }

  function handleClose(): void {
    const wasEstablished = connectionState === 'established';
    closeConnection();
    if (handshake === 'newClient') {
      handleError(new AppError('connectionLost', 'stream closed during the first handshake'));
    } else if (wasEstablished) {
      wasClosedByServer = monitor.hasRecentContact();
      dialer.startDialing(0);
    } else {
      dialer.startDialing(DIAL_INTERVAL_MS);
      monitor.setLinkUp(false);
    }
  }

  function handleError(error: AppError): void {
    closeConnection();
    const canRetry = handshake === 'newClient' && error.code !== 'etProtocolError';
    if (canRetry && firstHandshakeRetryCount < MAX_FIRST_HANDSHAKE_RETRIES) {
      firstHandshakeRetryCount += 1;
      dialer.startDialing(DIAL_INTERVAL_MS);
      return;
    }
    // Before 7.1, an exit is only visible as a closed connection followed by a rejected key.
    const hasExited = error.code === 'etKeyRejected' && wasClosedByServer && monitor.isLinkUp();
    pendingEnd = hasExited ? { kind: 'exited' } : { kind: 'lost', error };
    releaseResources();
    deliverPackets();
  }

  options.firstPackets.forEach(sendBuffer.queuePacket);
  replaceConnection(options.firstStream);

  return {
    dispose: disposeLink,
    sendPacket(packet) {
      sendBuffer.queuePacket(packet);
      connection?.flushPackets();
    },
    pauseOutput() {
      if (deliveryState === 'flowing') {
        deliveryState = 'paused';
        pausedAtMs = Date.now();
      }
    },
    resumeOutput() {
      if (deliveryState === 'paused') {
        deliveryState = 'flowing';
        monitor.restartTimeout({ isRecovering: true });
        if (timedKeepalive && Date.now() - pausedAtMs > MAX_MEASURED_PAUSE_MS) {
          sendKeepalive();
        }
        deliverPackets();
      }
    },
    /** Races a keepalive on the current connection against a new connection. */
    probeLink() {
      if (connectionState === 'established') {
        sendKeepalive();
      }
      if (deliveryState !== 'disposed' && !pendingEnd) {
        dialer.startDialing(0);
      }
    },
  };
}
