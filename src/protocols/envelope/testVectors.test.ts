import { createDecipheriv } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { bytesToHex } from '@noble/hashes/utils.js';
import { openDecision, openEvent, openOutcome } from './envelope';
import { derivePairingKeys } from './pairingKeys';

const documentText = readFileSync(path.join(__dirname, '../../../docs/envelope.md'), 'utf8');
const vectors = JSON.parse(/## Test vectors[^]*?```json([^]*?)```/.exec(documentText)[1]);
const keys = derivePairingKeys(vectors.pairingSecret);
const context = { keys, itemId: vectors.itemId, kind: vectors.kind };

it('derives the documented keys', () => {
  expect(vectors).toMatchObject({
    ...keys,
    eventKey: bytesToHex(keys.eventKey),
    decisionKey: bytesToHex(keys.decisionKey),
  });
});

it('opens the documented event', () => {
  expect(openEvent(context, vectors.event.envelope)).toEqual({
    event: JSON.parse(vectors.event.plaintext),
    requestHash: vectors.requestHash,
  });
});

it('opens the documented decision', () => {
  expect(openDecision(context, vectors.requestHash, vectors.decision.envelope)).toEqual({
    action: 'deny',
  });
});

it('opens the documented outcome', () => {
  expect(openOutcome(context, vectors.outcome.envelope)).toEqual(
    JSON.parse(vectors.outcome.plaintext),
  );
});

it.each([
  ['event', 'eventKey'],
  ['decision', 'decisionKey'],
  ['outcome', 'eventKey'],
])(
  'documents the associated data and plaintext that OpenSSL finds in the %s',
  (messageType, keyName) => {
    const { envelope, associatedData, plaintext } = vectors[messageType];
    const bytes = Buffer.from(envelope, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(vectors[keyName], 'hex'),
      bytes.subarray(0, 12),
    );
    decipher.setAAD(Buffer.from(associatedData)).setAuthTag(bytes.subarray(-16));

    const decryptedBytes = Buffer.concat([
      decipher.update(bytes.subarray(12, -16)),
      decipher.final(),
    ]);

    expect(decryptedBytes.toString()).toBe(plaintext);
  },
);
