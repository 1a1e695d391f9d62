import { AppError, toAppError } from '../../utils/appError';
import type { ByteStream } from '../byteStream';
import { createFrameReader } from '../frameReader';
import type { RequestName, SftpField } from './sftpRequests';
import { encodePacket, REQUEST_TYPE } from './sftpRequests';
import type { SftpResponse } from './sftpResponses';
import { decodeResponse, SFTP_FRAME_FORMAT } from './sftpResponses';

const PROTOCOL_VERSION = 3;

interface PendingRequest {
  resolve: (response: SftpResponse) => void;
  reject: (error: AppError) => void;
}

/** Matches responses, which may arrive in any order, to their requests. */
export interface RequestChannel {
  /** The first request must be `init`. */
  sendRequest: (name: RequestName, fields: readonly SftpField[]) => Promise<SftpResponse>;
  closeWithError: (error: unknown) => void;
  close: () => void;
}

export function createRequestChannel(stream: ByteStream): RequestChannel {
  const frameReader = createFrameReader();
  const pendingRequests = new Map<number, PendingRequest>();
  // `init` and its response carry the version in the position of the request id.
  let nextRequestId = PROTOCOL_VERSION;
  let closeError: AppError | undefined;

  function closeWithError(cause: unknown): void {
    const error = toAppError(cause);
    closeError ??= error;
    stream.close();
    pendingRequests.forEach(({ reject }) => reject(error));
    pendingRequests.clear();
  }

  function handlePacket(packet: Uint8Array): void {
    const { requestId, response } = decodeResponse(packet);
    const request = pendingRequests.get(requestId);
    if (!request) {
      throw new AppError('sftpProtocolError', `unexpected ${response.kind} response ${requestId}`);
    }
    pendingRequests.delete(requestId);
    request.resolve(response);
  }

  stream.setHandlers({
    onData(bytes) {
      frameReader.appendBytes(bytes);
      try {
        let packet = frameReader.readFrame(SFTP_FRAME_FORMAT);
        while (packet) {
          handlePacket(packet);
          packet = frameReader.readFrame(SFTP_FRAME_FORMAT);
        }
      } catch (error) {
        closeWithError(error);
      }
    },
    onClose: (error) =>
      closeWithError(error ?? new AppError('connectionLost', 'SFTP stream ended')),
  });

  return {
    closeWithError,
    close: () => closeWithError(new AppError('cancelled', 'SFTP client closed')),
    sendRequest: (name, fields) =>
      new Promise((resolve, reject) => {
        if (closeError) {
          throw closeError;
        }
        const requestId = nextRequestId++;
        const packet = encodePacket(REQUEST_TYPE[name], [requestId, ...fields]);
        pendingRequests.set(requestId, { resolve, reject });
        stream.write(packet);
      }),
  };
}
