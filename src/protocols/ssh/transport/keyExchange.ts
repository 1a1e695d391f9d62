import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { partition } from 'es-toolkit';
import { AppError } from '../../../utils/appError';
import type { SignatureAlgorithm } from '../keys/signatures';
import { SIGNATURE_ALGORITHMS, verifySignature } from '../keys/signatures';
import { MessageType } from '../messageType';
import type { SshConnectOptions, SshPublicKey } from '../ssh.types';
import { createProtocolError, createUnexpectedMessageError } from '../sshErrors';
import type { SshMessage, WireReader } from '../wire';
import { encodeFields, encodeMessage } from '../wire';
import type { KexMethod, KeyShare } from './kexMethods';
import { KEX_METHODS } from './kexMethods';
import type { ServerProposal } from './negotiation';
import { encodeClientKexInit, parseServerKexInit, selectAlgorithm } from './negotiation';
import type { PacketCipher } from './packetCiphers';
import type { ReceivedPacket } from './packetCodec';
import type { PacketStream } from './packetStream';
import { createSessionCipher } from './sessionKeys';
import { CLIENT_VERSION } from './versionExchange';

/** What the first key exchange fixes for the life of the connection. */
export interface TransportSession {
  sessionId: Uint8Array;
  hostKey: SshPublicKey;
  serverVersion: Uint8Array;
  /** The most preferred method that the server offers, even if `knownKeyExchange` was another. */
  keyExchangeName: string;
}

export type KeyExchangeOptions = Pick<
  SshConnectOptions,
  'crypto' | 'verifyHostKey' | 'knownHostKeyType' | 'knownKeyExchange'
>;

interface Negotiation {
  clientKexInit: Uint8Array;
  proposal: ServerProposal;
  hostKeyAlgorithm: SignatureAlgorithm;
  keyShare: KeyShare;
}

type KexState =
  | { name: 'idle' }
  | { name: 'awaitingKexInit'; clientKexInit: Uint8Array; keyShare?: KeyShare }
  | { name: 'awaitingReply'; negotiation: Negotiation }
  | { name: 'awaitingNewKeys'; receiveCipher: PacketCipher };

/** Parses the server's reply and computes the exchange hash (RFC 5656, section 4). */
function parseReply(reader: WireReader, negotiation: Negotiation, serverVersion: Uint8Array) {
  const { clientKexInit, proposal, hostKeyAlgorithm, keyShare } = negotiation;
  const hostKey = { keyType: hostKeyAlgorithm.keyType, blob: Uint8Array.from(reader.readBytes()) };
  const serverPublicKey = reader.readBytes();
  const sharedSecret = keyShare.computeSharedSecret(serverPublicKey);
  const transcript = encodeFields(
    CLIENT_VERSION,
    serverVersion,
    clientKexInit,
    proposal.payload,
    hostKey.blob,
    keyShare.publicKey,
    serverPublicKey,
    sharedSecret,
  );
  return { hostKey, sharedSecret, exchangeHash: sha256(transcript), signature: reader.readBytes() };
}

/** Runs the first key exchange and every rekey. `onSendKeys` is called after each own NEWKEYS. */
export function createKeyExchange(
  packets: PacketStream,
  options: KeyExchangeOptions,
  onSendKeys: (session: TransportSession) => void,
) {
  const { crypto } = options;
  const knownMethod = KEX_METHODS.find(({ name }) => name === options.knownKeyExchange);
  let state: KexState = { name: 'idle' };
  let session: TransportSession | undefined;
  let isStrictKex = false;

  const getKexMethods = () => (knownMethod && !session ? [knownMethod] : KEX_METHODS);

  function getHostKeyAlgorithms(): SignatureAlgorithm[] {
    const preferredType = session?.hostKey.keyType ?? options.knownHostKeyType;
    return partition(SIGNATURE_ALGORITHMS, ({ keyType }) => keyType === preferredType).flat();
  }

  function sendKeyShare(method: KexMethod): KeyShare {
    const keyShare = method.generateKeyShare();
    packets.sendPacket(encodeMessage(MessageType.kexEcdhInit, keyShare.publicKey));
    return keyShare;
  }

  /** With only one method on offer, the key share need not wait for the server's KEXINIT. */
  function startExchange() {
    const clientKexInit = encodeClientKexInit(getKexMethods(), getHostKeyAlgorithms());
    packets.sendPacket(clientKexInit);
    const keyShare = knownMethod && !session ? sendKeyShare(knownMethod) : undefined;
    state = { name: 'awaitingKexInit', clientKexInit, keyShare };
    return state;
  }

  function handleKexInit({ payload, sequenceNumber }: ReceivedPacket): void {
    const offer = state.name === 'awaitingKexInit' ? state : startExchange();
    const proposal = parseServerKexInit(payload);
    if (!session && proposal.isStrictKex) {
      isStrictKex = true;
      if (sequenceNumber !== 0) {
        throw createProtocolError(`strict KEXINIT has sequenceNumber ${sequenceNumber}, not 0`);
      }
    }
    const method = selectAlgorithm(getKexMethods(), proposal.kexNames);
    const negotiation = {
      clientKexInit: offer.clientKexInit,
      proposal,
      hostKeyAlgorithm: selectAlgorithm(getHostKeyAlgorithms(), proposal.hostKeyNames),
      keyShare: offer.keyShare ?? sendKeyShare(method),
    };
    state = { name: 'awaitingReply', negotiation };
  }

  async function checkHostKey(hostKey: SshPublicKey): Promise<void> {
    if (!session) {
      await options.verifyHostKey(hostKey);
    } else if (!equalBytes(hostKey.blob, session.hostKey.blob)) {
      throw new AppError('hostKeyChanged', 'the server presented another host key during a rekey');
    }
  }

  async function handleReply(reader: WireReader, negotiation: Negotiation, version: Uint8Array) {
    const { proposal, hostKeyAlgorithm: algorithm } = negotiation;
    const { hostKey, signature, ...secrets } = parseReply(reader, negotiation, version);
    const signedData = { algorithm, publicKeyBlob: hostKey.blob, data: secrets.exchangeHash };
    if (!(await verifySignature(crypto, signedData, signature))) {
      throw new AppError('hostSignatureInvalid', `${algorithm.name} signature does not verify`);
    }
    const material = { ...secrets, sessionId: session?.sessionId ?? secrets.exchangeHash };
    const sendCipher = createSessionCipher(crypto, proposal, material, 'clientToServer');
    const receiveCipher = createSessionCipher(crypto, proposal, material, 'serverToClient');
    await checkHostKey(hostKey);

    // The first NEWKEYS shares a write with the authentication request that follows it.
    const writePacket = session ? packets.sendPacket : packets.queuePacket;
    writePacket(encodeMessage(MessageType.newKeys));
    packets.encoder.setCipher(sendCipher, isStrictKex);
    state = { name: 'awaitingNewKeys', receiveCipher };
    const keyExchangeName = selectAlgorithm(KEX_METHODS, proposal.kexNames).name;
    session ??= { sessionId: material.sessionId, hostKey, serverVersion: version, keyExchangeName };
    onSendKeys(session);
  }

  function handleMessage(message: SshMessage, packet: ReceivedPacket, serverVersion: Uint8Array) {
    if (message.type === MessageType.kexEcdhReply && state.name === 'awaitingReply') {
      return handleReply(message.reader, state.negotiation, serverVersion);
    }
    if (message.type === MessageType.kexInit && !isServerExchanging()) {
      handleKexInit(packet);
    } else if (message.type === MessageType.newKeys && state.name === 'awaitingNewKeys') {
      packets.decoder.setCipher(state.receiveCipher, isStrictKex);
      state = { name: 'idle' };
    } else {
      throw createUnexpectedMessageError(message.type, state.name);
    }
    return undefined;
  }

  /** Between its KEXINIT and its NEWKEYS, a peer may send no higher-layer message. */
  function isServerExchanging(): boolean {
    return state.name === 'awaitingReply' || state.name === 'awaitingNewKeys';
  }

  return {
    startExchange,
    handleMessage,
    isServerExchanging,
    isClientExchanging: () => state.name === 'awaitingKexInit' || state.name === 'awaitingReply',
    isIdle: () => state.name === 'idle',
    isStrictKex: () => isStrictKex,
  };
}
