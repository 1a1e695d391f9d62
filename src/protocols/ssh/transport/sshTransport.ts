import { AppError } from '../../../utils/appError';
import { MessageType } from '../messageType';
import type { SshConnectOptions } from '../ssh.types';
import type { SendMessage, SshMessage } from '../wire';
import { encodeMessage, WireReader } from '../wire';
import type { KeyExchangeOptions, TransportSession } from './keyExchange';
import { createKeyExchange } from './keyExchange';
import type { ReceivedPacket } from './packetCodec';
import { createPacketStream } from './packetStream';

/** RFC 4253, section 9. It also keeps sequence numbers from wrapping under one key. */
const DEFAULT_REKEY_LIMIT_BYTES = 2 ** 30;
const DISCONNECT_BY_APPLICATION = 11;
const DISCONNECT_NO_MORE_AUTH_METHODS = 14;
const KNOWN_TYPES = new Set(Object.values(MessageType));
const KEX_TYPES = new Set([MessageType.kexInit, MessageType.kexEcdhReply, MessageType.newKeys]);
const IGNORED_TYPES = new Set([MessageType.ignore, MessageType.debug, MessageType.unimplemented]);

interface TransportHandlers {
  /** Called once, when the host is verified and messages can be sent. */
  onSession: (session: TransportSession) => void;
  /** Receives each message of the higher layers. An exception fails the transport. */
  onMessage: (message: SshMessage) => void;
  onActivity: () => void;
  onError: (error: unknown) => void;
}

type TransportOptions = KeyExchangeOptions & Pick<SshConnectOptions, 'stream' | 'rekeyLimitBytes'>;

function parseDisconnect(reader: WireReader): AppError {
  const reasonCode = reader.readUint32();
  const description = reader.readText();
  // sshd reports MaxAuthTries with the reason code of a protocol error.
  const isRefusal =
    reasonCode === DISCONNECT_NO_MORE_AUTH_METHODS || /authentication failures/i.test(description);
  const code = isRefusal ? 'authenticationFailed' : 'serverDisconnected';
  return new AppError(code, `disconnect reasonCode ${reasonCode}: ${description}`);
}

/** The transport layer of RFC 4253. */
export function createSshTransport(options: TransportOptions, handlers: TransportHandlers) {
  const { stream, rekeyLimitBytes = DEFAULT_REKEY_LIMIT_BYTES } = options;
  const packets = createPacketStream(stream, { ...handlers, onPacket: handlePacket });
  const keyExchange = createKeyExchange(packets, options, handleSendKeys);
  const deferredPayloads: Uint8Array[] = [];
  let hasSendKeys = false;
  let hasReceiveKeys = false;

  function handleSendKeys(session: TransportSession): void {
    deferredPayloads.splice(0).forEach(packets.sendPacket);
    if (!hasSendKeys) {
      hasSendKeys = true;
      handlers.onSession(session);
    }
  }

  function rekeyIfDue(): void {
    const byteCount = packets.encoder.byteCountSinceRekey + packets.decoder.byteCountSinceRekey;
    if (byteCount >= rekeyLimitBytes && keyExchange.isIdle()) {
      keyExchange.startExchange();
    }
  }

  const sendMessage: SendMessage = (messageType, ...fields) => {
    const payload = encodeMessage(messageType, ...fields);
    if (keyExchange.isClientExchanging()) {
      deferredPayloads.push(payload);
    } else {
      packets.sendPacket(payload);
      rekeyIfDue();
    }
  };

  function handlePacket(
    packet: ReceivedPacket,
    serverVersion: Uint8Array,
  ): Promise<void> | undefined {
    const reader = new WireReader(packet.payload);
    const message = { type: reader.readByte(), reader };
    if (message.type === MessageType.disconnect) {
      throw parseDisconnect(reader);
    }
    if (IGNORED_TYPES.has(message.type) && (hasReceiveKeys || !keyExchange.isStrictKex())) {
      return undefined;
    }
    if (KEX_TYPES.has(message.type) || !hasReceiveKeys || keyExchange.isServerExchanging()) {
      const completion = keyExchange.handleMessage(message, packet, serverVersion);
      hasReceiveKeys ||= message.type === MessageType.newKeys;
      return completion;
    }
    if (KNOWN_TYPES.has(message.type)) {
      handlers.onMessage(message);
    } else {
      sendMessage(MessageType.unimplemented, packet.sequenceNumber);
    }
    rekeyIfDue();
    return undefined;
  }

  return {
    sendMessage,
    startHandshake: () => {
      keyExchange.startExchange();
      packets.startReading();
    },
    close: () => {
      sendMessage(MessageType.disconnect, DISCONNECT_BY_APPLICATION, 'closed by the client', '');
      packets.close();
    },
  };
}
