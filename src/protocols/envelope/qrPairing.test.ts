import fc from 'fast-check';
import {
  createPairingClaim,
  createPairingOffer,
  formatPairingOffer,
  openPairingClaim,
  parsePairingOffer,
} from './qrPairing';

const computer = { relayUrl: 'https://relay.example:8443/a', hostname: 'studio', username: 'dev' };
const { offer, secretKey } = createPairingOffer(computer);
const offerText = formatPairingOffer(offer);
const INVALID = expect.objectContaining({ code: 'pairingCodeInvalid' });

it('derives the same secret and six-digit code on both sides', () => {
  const { pairingSecret, confirmationCode, payload } = createPairingClaim(
    parsePairingOffer(offerText),
    'Phone',
  );

  expect(openPairingClaim(offer, secretKey, payload)).toEqual({
    pairingSecret,
    confirmationCode,
    deviceName: 'Phone',
  });
  expect(confirmationCode).toMatch(/^\d{6}$/);
});

it('derives another secret for a second phone that scans the same code', () => {
  expect(createPairingClaim(offer, 'Phone').pairingSecret).not.toBe(
    createPairingClaim(offer, 'Phone').pairingSecret,
  );
});

it('rejects a claim made without the one-time secret', () => {
  const { payload } = createPairingClaim({ ...offer, oneTimeSecret: new Uint8Array(32) }, 'Phone');

  expect(() => openPairingClaim(offer, secretKey, payload)).toThrow(
    expect.objectContaining({ code: 'envelopeInvalid' }),
  );
});

it('removes control characters from the device name', () => {
  const { payload } = createPairingClaim(offer, 'Zoë’s\u001b\u009b\n 📱');

  expect(openPairingClaim(offer, secretKey, payload).deviceName).toBe('Zoë’s 📱');
});

it('refuses to claim an expired code', () => {
  expect(() => createPairingClaim({ ...offer, expiresAtMs: Date.now() - 1 }, 'Phone')).toThrow(
    expect.objectContaining({ code: 'pairingCodeExpired' }),
  );
});

it('round-trips any hostname and username', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (hostname, username) => {
      const namedOffer = { ...offer, hostname, username };

      expect(parsePairingOffer(formatPairingOffer(namedOffer))).toEqual(namedOffer);
    }),
  );
});

it('parses a code that a terminal wrapped', () => {
  expect(parsePairingOffer(`\uFEFF ${offerText.replace(/.{40}/g, '$&\r\n')}\n`)).toEqual(offer);
});

it('rejects an incomplete code', () => {
  fc.assert(
    fc.property(fc.nat(offerText.length - 1), (length) => {
      expect(() => parsePairingOffer(offerText.slice(0, length))).toThrow(INVALID);
    }),
  );
});

it.each(['http://relay.example', 'http://127.0.0.1.example', 'http://localhost@relay.example'])(
  'rejects the unencrypted relay address %s',
  (relayUrl) => {
    expect(() => parsePairingOffer(formatPairingOffer({ ...offer, relayUrl }))).toThrow(INVALID);
  },
);
