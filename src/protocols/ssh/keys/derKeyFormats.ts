import { bytesToNumberBE } from '@noble/curves/utils.js';
import { BitString, Constructed, fromBER, Integer, ObjectIdentifier, OctetString } from 'asn1js';
import { AppError } from '../../../utils/appError';
import type { EcdsaCurve, PrivateKey } from './key.types';
import type { PemBlock } from './pem';
import { createEcdsaKey, createEd25519Key, createRsaKey } from './privateKey';
import { ECDSA_CURVES } from './publicKey';
import { RSA_OID } from './rsaDer';

const EC_OID = '1.2.840.10045.2.1';
const ED25519_OID = '1.3.101.112';
const EC_PARAMETERS_TAG = 0;
const EC_PUBLIC_KEY_TAG = 1;

function requireNode<Node>(node: unknown, nodeClass: new () => Node): Node {
  if (!(node instanceof nodeClass)) {
    throw new AppError('keyDamaged', `expected an ASN.1 ${nodeClass.name}`);
  }
  return node;
}

function decodeDer(bytes: Uint8Array): unknown {
  const { offset, result } = fromBER(Uint8Array.from(bytes));
  if (offset < 0) {
    throw new AppError('keyDamaged', `invalid DER: ${result.error}`);
  }
  return result;
}

const getChildren = (node: unknown): unknown[] => requireNode(node, Constructed).valueBlock.value;
const getInteger = (node: unknown) => requireNode(node, Integer).toBigInt();
const getOctets = (node: unknown) => requireNode(node, OctetString).valueBlock.valueHexView;
const getOid = (node: unknown) => requireNode(node, ObjectIdentifier).getValue();

/** RFC 8017, appendix A.1.2. */
function parseRsaKey(bytes: Uint8Array): PrivateKey {
  const fields = getChildren(decodeDer(bytes));
  return createRsaKey({
    modulus: getInteger(fields[1]),
    publicExponent: getInteger(fields[2]),
    privateExponent: getInteger(fields[3]),
    prime1: getInteger(fields[4]),
    prime2: getInteger(fields[5]),
    coefficient: getInteger(fields[8]),
  });
}

/** ssh-keygen on macOS spells the curve out (SEC 1, appendix C.2), with its order at index 4. */
function findCurve(parameters: unknown): EcdsaCurve {
  const curve = ECDSA_CURVES.find(({ oid, ecdsa }) =>
    parameters instanceof Constructed
      ? getInteger(getChildren(parameters)[4]) === ecdsa.Point.Fn.ORDER
      : getOid(parameters) === oid,
  );
  if (!curve) {
    throw new AppError('keyTypeUnsupported', 'the curve is not P-256, P-384 or P-521');
  }
  return curve;
}

/** RFC 5915. PKCS #8 names the curve outside the key, in `outerParameters`. */
function parseEcKey(bytes: Uint8Array, outerParameters?: unknown): PrivateKey {
  const [, scalar, ...optionalFields] = getChildren(decodeDer(bytes));
  const fieldsByTag = new Map(
    optionalFields.map((field) => [
      requireNode(field, Constructed).idBlock.tagNumber,
      getChildren(field)[0],
    ]),
  );
  const curve = findCurve(outerParameters ?? fieldsByTag.get(EC_PARAMETERS_TAG));
  const secretScalar = bytesToNumberBE(getOctets(scalar));
  const { Point } = curve.ecdsa;
  const publicKey = fieldsByTag.get(EC_PUBLIC_KEY_TAG);
  const point =
    publicKey instanceof BitString && Point.fromBytes(publicKey.valueBlock.valueHexView);
  if (point && !point.equals(Point.BASE.multiply(secretScalar))) {
    throw new AppError('keyDamaged', 'the EC scalar does not match the public point');
  }
  return createEcdsaKey(curve, secretScalar);
}

/** RFC 5958, and RFC 8410 for Ed25519. */
function parsePkcs8Key(bytes: Uint8Array): PrivateKey {
  const [, algorithm, privateKey] = getChildren(decodeDer(bytes));
  const [algorithmId, parameters] = getChildren(algorithm);
  const oid = getOid(algorithmId);
  const keyBytes = getOctets(privateKey);
  switch (oid) {
    case RSA_OID:
      return parseRsaKey(keyBytes);
    case EC_OID:
      return parseEcKey(keyBytes, parameters);
    case ED25519_OID:
      return createEd25519Key(getOctets(decodeDer(keyBytes)));
    default:
      throw new AppError('keyTypeUnsupported', `key algorithm ${oid} is not supported`);
  }
}

/** Parses an unencrypted PKCS #1, SEC 1 or PKCS #8 block. */
export function parseDerKey({ label, bytes }: PemBlock): PrivateKey {
  switch (label) {
    case 'RSA PRIVATE KEY':
      return parseRsaKey(bytes);
    case 'EC PRIVATE KEY':
      return parseEcKey(bytes);
    case 'PRIVATE KEY':
      return parsePkcs8Key(bytes);
    default:
      throw new AppError('keyTypeUnsupported', `PEM label ${label} is not supported`);
  }
}
