import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { mapValues } from 'es-toolkit';
import { AppError } from '../../../utils/appError';
import { MessageType } from '../messageType';
import { encodeFields, WireReader } from '../wire';
import type { CipherSuite } from './cipherAlgorithms';
import { CIPHER_ALGORITHMS, MAC_ALGORITHMS } from './cipherAlgorithms';

const COOKIE_BYTES = 16;
const STRICT_KEX_CLIENT = 'kex-strict-c-v00@openssh.com';
const STRICT_KEX_SERVER = 'kex-strict-s-v00@openssh.com';
const COMPRESSION_ALGORITHMS = [{ name: 'none' }];

interface Algorithm {
  name: string;
}

export type Direction = 'clientToServer' | 'serverToClient';
export type ServerProposal = ReturnType<typeof parseServerKexInit>;

function joinNames(algorithms: readonly Algorithm[]): string {
  return algorithms.map(({ name }) => name).join(',');
}

/** Returns the first of `clientAlgorithms` that the server offers (RFC 4253, section 7.1). */
export function selectAlgorithm<Selected extends Algorithm>(
  clientAlgorithms: readonly Selected[],
  serverNames: readonly string[],
): Selected {
  const selectedAlgorithm = clientAlgorithms.find(({ name }) => serverNames.includes(name));
  if (!selectedAlgorithm) {
    throw new AppError(
      'noCommonAlgorithm',
      `client offers ${joinNames(clientAlgorithms)}; server offers ${serverNames.join(',')}`,
    );
  }
  return selectedAlgorithm;
}

export function selectCipherSuite(cipherNames: string[], macNames: string[]): CipherSuite {
  const cipher = selectAlgorithm(CIPHER_ALGORITHMS, cipherNames);
  return cipher.mode === 'ctr'
    ? { ...cipher, mac: selectAlgorithm(MAC_ALGORITHMS, macNames) }
    : cipher;
}

export function encodeClientKexInit(
  kexMethods: readonly Algorithm[],
  hostKeyAlgorithms: readonly Algorithm[],
): Uint8Array {
  const languages: Algorithm[] = [];
  const directionalLists = [CIPHER_ALGORITHMS, MAC_ALGORITHMS, COMPRESSION_ALGORITHMS, languages];
  const nameLists = [
    joinNames([...kexMethods, { name: STRICT_KEX_CLIENT }]),
    joinNames(hostKeyAlgorithms),
    ...directionalLists.map(joinNames).flatMap((names) => [names, names]),
  ];
  const isGuessFollowing = false;
  const reservedValue = 0;
  return concatBytes(
    Uint8Array.of(MessageType.kexInit),
    randomBytes(COOKIE_BYTES),
    encodeFields(...nameLists, isGuessFollowing, reservedValue),
  );
}

export function parseServerKexInit(payload: Uint8Array) {
  const reader = new WireReader(payload.subarray(1 + COOKIE_BYTES));
  const readDirectionalLists = (): Record<Direction, string[]> => ({
    clientToServer: reader.readNameList(),
    serverToClient: reader.readNameList(),
  });

  const kexNames = reader.readNameList();
  const hostKeyNames = reader.readNameList();
  const cipherNames = readDirectionalLists();
  const macNames = readDirectionalLists();
  for (const compressionNames of Object.values(readDirectionalLists())) {
    selectAlgorithm(COMPRESSION_ALGORITHMS, compressionNames);
  }
  const suites = mapValues(cipherNames, (names, direction) =>
    selectCipherSuite(names, macNames[direction]),
  );
  const isStrictKex = kexNames.includes(STRICT_KEX_SERVER);
  return { payload, kexNames, hostKeyNames, suites, isStrictKex };
}
