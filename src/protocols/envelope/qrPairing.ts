import { x25519 } from '@noble/curves/ed25519.js';
import { bytesToHex, concatBytes, createView, randomBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { AppError } from '../../utils/appError';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '../../utils/encoding';
import { deviceNameSchema, serviceUrlSchema } from './helperApi';
import { deriveKey, encodedKeySchema, KEY_BYTES } from './pairingKeys';
import { parseJson } from './parseJson';
import { openBytes, sealBytes } from './sealedBox';

const OFFER_LIFETIME_MS = 10 * 60_000;
const OFFER_PREFIX = 'holdfast-pair-1';
const CLAIM_ASSOCIATED_DATA = 'holdfast/1/claim';
const CONFIRMATION_CODE_DIGITS = 6;

/** The content of the QR code. `hostname` and `username` help the user pick or add the host. */
export interface PairingOffer {
  oneTimeSecret: Uint8Array;
  publicKey: Uint8Array;
  expiresAtMs: number;
  relayUrl: string;
  hostname: string;
  username: string;
}

interface PairingAgreement {
  pairingSecret: string;
  /** Shown on both sides. Equal codes prove that the claim came from the user's phone. */
  confirmationCode: string;
}

const keySchema = encodedKeySchema.transform(decodeBase64);
const claimSchema = z.object({ publicKey: keySchema, deviceName: deviceNameSchema });
const offerFieldsSchema = z.tuple([
  z.literal(OFFER_PREFIX),
  serviceUrlSchema,
  z.string(),
  z.string(),
  z.string().transform(Number).pipe(z.int()),
  keySchema,
  keySchema,
]);

function deriveAgreement(
  offer: PairingOffer,
  phonePublicKey: Uint8Array,
  sharedSecret: Uint8Array,
): PairingAgreement {
  const keyMaterial = concatBytes(sharedSecret, offer.publicKey, phonePublicKey);
  const codeBytes = deriveKey(keyMaterial, 'confirmation-code', offer.oneTimeSecret);
  const codeNumber = createView(codeBytes).getUint32(0) % 10 ** CONFIRMATION_CODE_DIGITS;
  return {
    pairingSecret: encodeBase64(deriveKey(keyMaterial, 'pairing-secret', offer.oneTimeSecret)),
    confirmationCode: String(codeNumber).padStart(CONFIRMATION_CODE_DIGITS, '0'),
  };
}

export function createPairingOffer(
  computer: Pick<PairingOffer, 'relayUrl' | 'hostname' | 'username'>,
): { offer: PairingOffer; secretKey: Uint8Array } {
  const { publicKey, secretKey } = x25519.keygen();
  const oneTimeSecret = randomBytes(KEY_BYTES);
  const expiresAtMs = Date.now() + OFFER_LIFETIME_MS;
  return { offer: { ...computer, oneTimeSecret, publicKey, expiresAtMs }, secretKey };
}

/** The fixed-length keys come last, so that an incompletely copied code does not parse. */
export function formatPairingOffer(offer: PairingOffer): string {
  const keys = [offer.oneTimeSecret, offer.publicKey].map(encodeBase64);
  return [OFFER_PREFIX, offer.relayUrl, offer.hostname, offer.username, offer.expiresAtMs, ...keys]
    .map(encodeURIComponent)
    .join(':');
}

/** Ignores white space, which a terminal inserts when it wraps the code. */
export function parsePairingOffer(text: string): PairingOffer {
  try {
    const fields = text.replace(/\s/g, '').split(':').map(decodeURIComponent);
    const [, relayUrl, hostname, username, expiresAtMs, oneTimeSecret, publicKey] =
      offerFieldsSchema.parse(fields);
    return { relayUrl, hostname, username, expiresAtMs, oneTimeSecret, publicKey };
  } catch (cause) {
    throw new AppError('pairingCodeInvalid', `text is not a ${OFFER_PREFIX} offer`, { cause });
  }
}

export function getClaimId(offer: PairingOffer): string {
  return bytesToHex(deriveKey(offer.oneTimeSecret, 'claim-id'));
}

/** The phone's side. It posts `payload` to the relay under `claimId`. */
export function createPairingClaim(
  offer: PairingOffer,
  deviceName: string,
): PairingAgreement & { claimId: string; payload: string } {
  if (Date.now() >= offer.expiresAtMs) {
    throw new AppError('pairingCodeExpired', `expiresAtMs ${offer.expiresAtMs} has passed`);
  }
  const { publicKey, secretKey } = x25519.keygen();
  const claimKey = deriveKey(offer.oneTimeSecret, 'claim-key');
  const plaintext = encodeUtf8(JSON.stringify({ publicKey: encodeBase64(publicKey), deviceName }));
  return {
    ...deriveAgreement(offer, publicKey, x25519.getSharedSecret(secretKey, offer.publicKey)),
    claimId: getClaimId(offer),
    payload: sealBytes(claimKey, CLAIM_ASSOCIATED_DATA, plaintext),
  };
}

/** The computer's side. */
export function openPairingClaim(
  offer: PairingOffer,
  secretKey: Uint8Array,
  payload: string,
): PairingAgreement & { deviceName: string } {
  const claimKey = deriveKey(offer.oneTimeSecret, 'claim-key');
  const claimText = decodeUtf8(openBytes(claimKey, CLAIM_ASSOCIATED_DATA, payload));
  const { publicKey, deviceName } = parseJson(claimText, claimSchema, 'envelopeUnsupported');
  const sharedSecret = x25519.getSharedSecret(secretKey, publicKey);
  return { ...deriveAgreement(offer, publicKey, sharedSecret), deviceName };
}
