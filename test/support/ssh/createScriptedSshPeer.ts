import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { MessageType } from '../../../src/protocols/ssh/messageType';
import { parseServerKexInit } from '../../../src/protocols/ssh/transport/negotiation';
import { PLAINTEXT_CIPHER } from '../../../src/protocols/ssh/transport/packetCiphers';
import { PacketDecoder, PacketEncoder } from '../../../src/protocols/ssh/transport/packetCodec';
import { createSessionCipher } from '../../../src/protocols/ssh/transport/sessionKeys';
import { CLIENT_VERSION } from '../../../src/protocols/ssh/transport/versionExchange';
import type { WireField } from '../../../src/protocols/ssh/wire';
import { encodeFields, encodeMessage, WireReader } from '../../../src/protocols/ssh/wire';
import { encodeUtf8 } from '../../../src/utils/encoding';
import { nodeCryptoProvider } from '../nodeCryptoProvider';
import type { MemoryLink } from './createMemoryLink';
import { createMemoryLink } from './createMemoryLink';

const DEFAULT_KEX_NAMES = ['curve25519-sha256', 'kex-strict-s-v00@openssh.com'];
export const HOST_SECRET_KEY = new Uint8Array(32).fill(1);
export const OTHER_SECRET_KEY = new Uint8Array(32).fill(2);

type MessageHandler = (peer: ScriptedSshPeer, reader: WireReader) => void;

/** Read at each use, so a test can change it while a connection is open. */
export interface SshScript {
  serverVersion?: string;
  roundTripMs?: number;
  kexNames?: string[];
  hostSecretKey?: Uint8Array;
  /** Signs the exchange hash in place of `hostSecretKey`. */
  signingSecretKey?: Uint8Array;
  maxChannelCount?: number;
  channelWindowBytes?: number;
  /** Runs before the peer sends a message of the given type. */
  beforeSend?: Record<number, (peer: ScriptedSshPeer) => void>;
  /** Replaces the peer's response to a message of the given type. */
  handlers?: Record<number, MessageHandler>;
}

export interface ScriptedSshPeer extends MemoryLink {
  sendMessage: (messageType: number, ...fields: WireField[]) => void;
  startRekey: () => void;
  /** Returns a new reader for each received message of `messageType`. */
  listMessages: (messageType: number) => WireReader[];
}

export function getHostKeyBlob(secretKey: Uint8Array): Uint8Array {
  return encodeFields('ssh-ed25519', ed25519.getPublicKey(secretKey));
}

function encodeServerKexInit(kexNames: string[]): Uint8Array {
  const directionalLists = ['aes128-gcm@openssh.com', '', 'none', ''].flatMap((names) => [
    names,
    names,
  ]);
  const fields = encodeFields(kexNames.join(), 'ssh-ed25519', ...directionalLists, false, 0);
  return concatBytes(Uint8Array.of(MessageType.kexInit), new Uint8Array(16), fields);
}

/** Accepts any login, channel and request, and gives each channel the client's own id. */
function createDefaultHandlers(script: SshScript): Record<number, MessageHandler> {
  const openChannelIds = new Set<number>();
  return {
    [MessageType.serviceRequest]: (peer) =>
      peer.sendMessage(MessageType.serviceAccept, 'ssh-userauth'),
    [MessageType.userAuthRequest]: (peer) => peer.sendMessage(MessageType.userAuthSuccess),
    [MessageType.globalRequest]: (peer) => peer.sendMessage(MessageType.requestFailure),
    [MessageType.channelOpen](peer, reader) {
      const { maxChannelCount = Infinity, channelWindowBytes = 2 ** 20 } = script;
      reader.readText();
      const id = reader.readUint32();
      if (openChannelIds.size < maxChannelCount) {
        openChannelIds.add(id);
        peer.sendMessage(MessageType.channelOpenConfirmation, id, id, channelWindowBytes, 2 ** 15);
      } else {
        peer.sendMessage(MessageType.channelOpenFailure, id, 2, 'open failed', '');
      }
    },
    [MessageType.channelRequest](peer, reader) {
      const id = reader.readUint32();
      reader.readText();
      if (reader.readBoolean()) {
        peer.sendMessage(MessageType.channelSuccess, id);
      }
    },
    [MessageType.channelClose](peer, reader) {
      const id = reader.readUint32();
      openChannelIds.delete(id);
      peer.sendMessage(MessageType.channelClose, id);
    },
  };
}

/** An in-memory SSH server end for behaviour that no real server can be made to show. */
export function createScriptedSshPeer(script: SshScript = {}): ScriptedSshPeer {
  const { serverVersion = 'SSH-2.0-Scripted' } = script;
  const link = createMemoryLink(handleBytes, script.roundTripMs);
  const encoder = new PacketEncoder();
  const decoder = new PacketDecoder();
  const receivedPayloads: Uint8Array[] = [];
  let serverKexInit: Uint8Array | undefined;
  let sessionId: Uint8Array | undefined;
  let receiveCipher = PLAINTEXT_CIPHER;

  const listPayloads = (type: number) => receivedPayloads.filter((payload) => payload[0] === type);
  const peer: ScriptedSshPeer = {
    ...link,
    sendMessage: (...message) => sendPayload(encodeMessage(...message)),
    startRekey: sendKexInit,
    listMessages: (type) =>
      listPayloads(type).map((payload) => new WireReader(payload.subarray(1))),
  };
  const handlers = {
    ...createDefaultHandlers(script),
    [MessageType.kexInit]: sendKexInit,
    [MessageType.kexEcdhInit]: sendKexReply,
    [MessageType.newKeys]: () => decoder.setCipher(receiveCipher, isStrictKex()),
  };

  function isStrictKex(): boolean {
    return (script.kexNames ?? DEFAULT_KEX_NAMES).some((name) => name.startsWith('kex-strict'));
  }

  function sendPayload(payload: Uint8Array): void {
    script.beforeSend?.[payload[0]!]?.(peer);
    link.sendBytes(concatBytes(...encoder.encodePacket(payload)));
  }

  function sendKexInit(): void {
    if (!serverKexInit) {
      serverKexInit = encodeServerKexInit(script.kexNames ?? DEFAULT_KEX_NAMES);
      sendPayload(serverKexInit);
    }
  }

  function sendKexReply(_peer: ScriptedSshPeer, reader: WireReader): void {
    const { hostSecretKey = HOST_SECRET_KEY, signingSecretKey = hostSecretKey } = script;
    const proposal = parseServerKexInit(serverKexInit!);
    const hostKeyBlob = getHostKeyBlob(hostSecretKey);
    const clientPoint = reader.readBytes();
    const { secretKey, publicKey } = x25519.keygen();
    const sharedSecret = bytesToNumberBE(x25519.getSharedSecret(secretKey, clientPoint));
    const kexInits = [listPayloads(MessageType.kexInit).at(-1)!, proposal.payload];
    const keys = [hostKeyBlob, clientPoint, publicKey, sharedSecret];
    const exchangeHash = sha256(encodeFields(CLIENT_VERSION, serverVersion, ...kexInits, ...keys));
    const signature = encodeFields('ssh-ed25519', ed25519.sign(exchangeHash, signingSecretKey));
    sessionId ??= exchangeHash;
    serverKexInit = undefined;

    peer.sendMessage(MessageType.kexEcdhReply, hostKeyBlob, publicKey, signature);
    peer.sendMessage(MessageType.newKeys);
    const material = { sharedSecret, exchangeHash, sessionId };
    const sendCipher = createSessionCipher(
      nodeCryptoProvider,
      proposal,
      material,
      'serverToClient',
    );
    receiveCipher = createSessionCipher(nodeCryptoProvider, proposal, material, 'clientToServer');
    encoder.setCipher(sendCipher, isStrictKex());
  }

  function handleBytes(bytes: Uint8Array): void {
    const versionLength = receivedPayloads.length === 0 ? `${CLIENT_VERSION}\r\n`.length : 0;
    decoder.appendBytes(bytes.subarray(versionLength));
    for (let packet = decoder.decodePacket(); packet; packet = decoder.decodePacket()) {
      const reader = new WireReader(packet.payload);
      const type = reader.readByte();
      receivedPayloads.push(packet.payload);
      (script.handlers?.[type] ?? handlers[type])?.(peer, reader);
    }
  }

  link.sendBytes(encodeUtf8(`${serverVersion}\r\n`));
  sendKexInit();
  return peer;
}
