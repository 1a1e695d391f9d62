import fc from 'fast-check';
import { buildAgentEvent } from '../../../test/builders/buildAgentEvent';
import { decodeBase64, encodeBase64 } from '../../utils/encoding';
import {
  openDecision,
  openEvent,
  openOutcome,
  sealDecision,
  sealEvent,
  sealOutcome,
} from './envelope';
import { createPairingSecret, derivePairingKeys } from './pairingKeys';
import { getAllowedActions } from './payloads';

const keys = derivePairingKeys(createPairingSecret());
const otherKeys = derivePairingKeys(createPairingSecret());
const context = { keys, itemId: 'item-1', kind: 'approval' } as const;
const INVALID = expect.objectContaining({ code: 'envelopeInvalid' });

describe('events', () => {
  it('round-trips any command with its request hash', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const event = buildAgentEvent({ content: { type: 'command', text } });
        const { envelope, requestHash } = sealEvent(context, event);

        expect(openEvent(context, envelope)).toEqual({ event, requestHash });
      }),
    );
  });

  it('uses a new nonce for every envelope', () => {
    const event = buildAgentEvent();

    expect(sealEvent(context, event).envelope).not.toBe(sealEvent(context, event).envelope);
  });

  it.each([
    ['item', { itemId: 'item-2' }],
    ['kind', { kind: 'question' }],
    ['pairing', { keys: { ...keys, pairingId: otherKeys.pairingId } }],
    ['key', { keys: { ...keys, eventKey: otherKeys.eventKey } }],
  ])('rejects an envelope of another %s', (_field, overrides) => {
    const { envelope } = sealEvent(context, buildAgentEvent());

    expect(() => openEvent({ ...context, ...overrides }, envelope)).toThrow(INVALID);
  });

  it('rejects a change to any byte', () => {
    const { envelope } = sealEvent(context, buildAgentEvent());
    fc.assert(
      fc.property(fc.nat(), (offset) => {
        const bytes = decodeBase64(envelope);
        bytes[offset % bytes.length] ^= 1;

        expect(() => openEvent(context, encodeBase64(bytes))).toThrow(INVALID);
      }),
    );
  });

  it('throws a typed error for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.base64String()), (text) => {
        expect(() => openEvent(context, text)).toThrow(INVALID);
      }),
    );
  });

  it('reports an authentic event of an unknown type as unsupported', () => {
    const { envelope } = sealEvent(
      context,
      buildAgentEvent({ content: { type: 'future', text: '' } }),
    );

    expect(() => openEvent(context, envelope)).toThrow(
      expect.objectContaining({ code: 'envelopeUnsupported' }),
    );
  });
});

describe('decisions', () => {
  it.each([
    { action: 'approve' },
    { action: 'deny' },
    { action: 'reply', text: 'Use staging' },
    { action: 'reply', selections: [['SQLite', 'Redis'], ['No']] },
  ])('round-trips %j', (answer) => {
    expect(openDecision(context, 'hash', sealDecision(context, 'hash', answer))).toEqual(answer);
  });

  it('rejects a decision for another request hash', () => {
    const envelope = sealDecision(context, 'hash', { action: 'approve' });

    expect(() => openDecision(context, 'other hash', envelope)).toThrow(INVALID);
  });
});

describe('outcomes', () => {
  it('round-trips an outcome', () => {
    const outcome = { status: 'expired', resolvedAt: '2027-01-09T09:41:00.000Z' } as const;

    expect(openOutcome(context, sealOutcome(context, outcome))).toEqual(outcome);
  });

  it('rejects an event presented as an outcome', () => {
    const { envelope } = sealEvent(context, buildAgentEvent());

    expect(() => openOutcome(context, envelope)).toThrow(INVALID);
  });
});

it.each([
  ['a command', {}, ['approve', 'deny', 'reply']],
  ['a truncated command', { isTruncated: true }, ['deny', 'reply']],
  ['a question', { content: { type: 'question', text: '', questions: [] } }, ['reply']],
  ['an item that only notifies', { isAnswerable: false }, []],
])('allows the expected actions on %s', (_description, overrides, expectedActions) => {
  expect(getAllowedActions(buildAgentEvent(overrides))).toEqual(expectedActions);
});
