import { noop } from 'es-toolkit';
import { AppError, hasErrorCode } from '../../utils/appError';
import { waitForConnect } from '../waitForConnect';
import type { MoshConnectOptions, MoshRecord, MoshTransport } from './mosh.types';
import { createMoshClient } from './moshClient';

/** More than a year of datagrams at 100 a second. */
const RESERVED_SEQUENCE_COUNT = 2 ** 32;
/** Leaves time to open a terminal over SSH within 5 s. */
const FIRST_CONNECT_TIMEOUT_MS = 3_000;
/** A server that holds no resume state answers with its next heartbeat, up to 3 s later. */
const RESUME_TIMEOUT_MS = 4_500;

function createTimeoutError({ address, port, sequenceLimit }: MoshRecord, timeoutMs: number) {
  const code = sequenceLimit === 0 ? 'moshUdpBlocked' : 'moshResumeTimeout';
  const message = `no reply from ${address} UDP port ${port} within timeoutMs ${timeoutMs}`;
  return new AppError(code, message, { parameters: { port } });
}

/**
 * Connects to a new mosh-server, or resumes one whose previous client exited, and resolves once
 * its screen has arrived. Each call needs the record that the previous call saved: the same
 * `sequenceLimit` twice would reuse nonces, which breaks the encryption.
 */
export async function connectMosh(options: MoshConnectOptions): Promise<MoshTransport> {
  const { record, saveRecord, signal } = options;
  const firstSequenceNumber = record.sequenceLimit;
  const { timeoutMs = firstSequenceNumber === 0 ? FIRST_CONNECT_TIMEOUT_MS : RESUME_TIMEOUT_MS } =
    options;
  const sequenceRange = {
    start: firstSequenceNumber,
    limit: firstSequenceNumber + RESERVED_SEQUENCE_COUNT,
  };
  await saveRecord({ ...record, sequenceLimit: sequenceRange.limit });
  // The attempt that replaces a cancelled one may have read `record` before that save completed.
  if (signal?.aborted) {
    throw new AppError('cancelled', 'signal aborted before the first datagram');
  }

  let onConnect: () => void = noop;
  const firstScreenPromise = new Promise<void>((resolve) => {
    onConnect = resolve;
  });
  const { transport, openSocket } = createMoshClient({ ...options, sequenceRange, onConnect });
  try {
    const connectPromise = openSocket().then(() => firstScreenPromise);
    await waitForConnect(connectPromise, { timeoutMs, signal }, transport.dispose);
  } catch (error) {
    throw hasErrorCode(error, 'connectTimeout') ? createTimeoutError(record, timeoutMs) : error;
  }
  return transport;
}
