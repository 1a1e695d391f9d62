import { BitString, Integer, Null, ObjectIdentifier, OctetString, Sequence } from 'asn1js';
import type { RsaPrivateKey, RsaPublicKey } from './key.types';

export const RSA_OID = '1.2.840.113549.1.1.1';
const FORMAT_VERSION = 0n;

function encodeIntegers(values: bigint[]): ArrayBuffer {
  return new Sequence({ value: values.map((value) => Integer.fromBigInt(value)) }).toBER();
}

function createAlgorithmIdentifier(): Sequence {
  return new Sequence({ value: [new ObjectIdentifier({ value: RSA_OID }), new Null()] });
}

/** RFC 5280, section 4.1. */
export function encodeRsaSpki({ modulus, publicExponent }: RsaPublicKey): Uint8Array {
  const publicKey = new BitString({ valueHex: encodeIntegers([modulus, publicExponent]) });
  return new Uint8Array(new Sequence({ value: [createAlgorithmIdentifier(), publicKey] }).toBER());
}

/** RFC 5208, section 5, around RFC 8017, appendix A.1.2. */
export function encodeRsaPkcs8(key: RsaPrivateKey): Uint8Array {
  const valueHex = encodeIntegers([
    FORMAT_VERSION,
    key.modulus,
    key.publicExponent,
    key.privateExponent,
    key.prime1,
    key.prime2,
    key.privateExponent % (key.prime1 - 1n),
    key.privateExponent % (key.prime2 - 1n),
    key.coefficient,
  ]);
  const value = [
    Integer.fromBigInt(FORMAT_VERSION),
    createAlgorithmIdentifier(),
    new OctetString({ valueHex }),
  ];
  return new Uint8Array(new Sequence({ value }).toBER());
}
