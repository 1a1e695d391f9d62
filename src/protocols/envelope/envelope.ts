import type * as z from 'zod';
import { AppError } from '../../utils/appError';
import { computeSha256Hex } from '../../utils/computeSha256Hex';
import { decodeUtf8, encodeUtf8 } from '../../utils/encoding';
import type { PairingKeys } from './pairingKeys';
import { parseJson } from './parseJson';
import type { AgentEvent, Answer, ItemKind, Outcome } from './payloads';
import { decisionSchema, eventSchema, outcomeSchema } from './payloads';
import { openBytes, sealBytes } from './sealedBox';

/** Identifies the one item of one pairing for which an envelope is valid. */
export interface EnvelopeContext {
  keys: PairingKeys;
  itemId: string;
  kind: ItemKind;
}

type MessageType = 'event' | 'decision' | 'outcome';

function getKey(messageType: MessageType, { keys }: EnvelopeContext): Uint8Array {
  return messageType === 'decision' ? keys.decisionKey : keys.eventKey;
}

function getAssociatedData(messageType: MessageType, context: EnvelopeContext): string {
  return `holdfast/1/${messageType}/${context.keys.pairingId}/${context.itemId}/${context.kind}`;
}

function sealPayload(messageType: MessageType, context: EnvelopeContext, payload: object) {
  const plaintext = encodeUtf8(JSON.stringify(payload));
  const associatedData = getAssociatedData(messageType, context);
  return {
    plaintext,
    envelope: sealBytes(getKey(messageType, context), associatedData, plaintext),
  };
}

function openPayload<Payload>(
  messageType: MessageType,
  context: EnvelopeContext,
  envelope: string,
  schema: z.ZodType<Payload>,
) {
  const associatedData = getAssociatedData(messageType, context);
  const plaintext = openBytes(getKey(messageType, context), associatedData, envelope);
  return { plaintext, payload: parseJson(decodeUtf8(plaintext), schema, 'envelopeUnsupported') };
}

export function sealEvent(
  context: EnvelopeContext,
  event: AgentEvent,
): { envelope: string; requestHash: string } {
  const { envelope, plaintext } = sealPayload('event', context, event);
  return { envelope, requestHash: computeSha256Hex(plaintext) };
}

export function openEvent(
  context: EnvelopeContext,
  envelope: string,
): { event: AgentEvent; requestHash: string } {
  const { payload, plaintext } = openPayload('event', context, envelope, eventSchema);
  return { event: payload, requestHash: computeSha256Hex(plaintext) };
}

export function sealDecision(
  context: EnvelopeContext,
  requestHash: string,
  answer: Answer,
): string {
  const decision = { itemId: context.itemId, requestHash, ...answer };
  return sealPayload('decision', context, decision).envelope;
}

/** Returns the answer only if it was given to exactly the request with `expectedRequestHash`. */
export function openDecision(
  context: EnvelopeContext,
  expectedRequestHash: string,
  envelope: string,
): Answer {
  const { payload } = openPayload('decision', context, envelope, decisionSchema);
  const { itemId, requestHash, ...answer } = payload;
  if (itemId !== context.itemId || requestHash !== expectedRequestHash) {
    const message = `decision does not match the itemId and requestHash of item ${context.itemId}`;
    throw new AppError('envelopeInvalid', message);
  }
  return answer;
}

export function sealOutcome(context: EnvelopeContext, outcome: Outcome): string {
  return sealPayload('outcome', context, outcome).envelope;
}

export function openOutcome(context: EnvelopeContext, envelope: string): Outcome {
  return openPayload('outcome', context, envelope, outcomeSchema).payload;
}
