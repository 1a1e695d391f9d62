import { AppError } from '../../utils/appError';

export function createProtocolError(message: string): AppError {
  return new AppError('sshProtocolError', message);
}

export function createUnexpectedMessageError(messageType: number, state: string): AppError {
  return createProtocolError(`messageType ${messageType} is invalid in state ${state}`);
}
