import type { ErrorCode } from '../../../types/error.types';
import { AppError } from '../../../utils/appError';
import { getSignalExitStatus } from '../../exitStatus';
import { MessageType } from '../messageType';
import type { SshChannel, SshChannelHandlers } from '../ssh.types';
import { createUnexpectedMessageError } from '../sshErrors';
import type { SendMessage, SshMessage, WireField, WireReader } from '../wire';
import { createReceiveWindow } from './receiveWindow';
import type { SendWindow } from './sendWindow';
import { createSendWindow } from './sendWindow';

/** The server closed the channel without answering its requests. It may still run them. */
export class EarlyCloseError extends AppError {
  constructor() {
    super('channelRequestRefused', 'the server closed the channel with unanswered requests');
  }
}

export interface ChannelRequest {
  name: string;
  fields: WireField[];
  /** The server does not reply to an optional request, and may ignore it. */
  isOptional?: boolean;
}

export interface ChannelOptions {
  windowBytes: number;
  /** Keeps the receive window at 0 until the channel is ready. */
  isWindowDeferred?: boolean;
  /** Sent together once the channel is open. It is ready when the server has accepted them. */
  requests: readonly ChannelRequest[];
  getRefusalCode: (reasonCode: number) => ErrorCode;
  /** For a ByteStream, which has no half-closed state. */
  closesOnEof?: boolean;
  handlers: SshChannelHandlers;
}

interface ChannelOwner {
  sendMessage: SendMessage;
  onReady: (channel: SshChannel) => void;
  /** Called instead of `onReady` and of `handlers.onClose`. */
  onOpenFailure: (error: AppError) => void;
  /** The server will send nothing more for this channel. */
  onRelease: () => void;
}

export type Channel = ReturnType<typeof createChannel>;

/** The state machine of one channel that this client opened (RFC 4254, section 5). */
export function createChannel(options: ChannelOptions, owner: ChannelOwner) {
  const { requests, handlers } = options;
  const unansweredRequests = requests.filter(({ isOptional }) => !isOptional);
  let state: 'opening' | 'starting' | 'ready' | 'closed' = 'opening';
  let peerChannelId = 0;
  let sendWindow: SendWindow | undefined;
  let exitStatus: number | undefined;

  const sendToChannel: SendMessage = (messageType, ...fields) => {
    if (state !== 'closed') {
      owner.sendMessage(messageType, peerChannelId, ...fields);
    }
  };
  const receiveWindow = createReceiveWindow(sendToChannel, options.windowBytes);

  function sendRequest({ name, fields, isOptional }: ChannelRequest): void {
    sendToChannel(MessageType.channelRequest, name, !isOptional, ...fields);
  }

  function closeChannel(): void {
    sendToChannel(MessageType.channelClose);
    state = 'closed';
    sendWindow = undefined;
  }

  /** Closes the channel and tells its user, unless the user closed it first. */
  function endChannel(error?: AppError): void {
    const lastState = state;
    closeChannel();
    if (lastState === 'ready') {
      handlers.onClose({ exitStatus, error });
    } else if (lastState !== 'closed') {
      const message = `the server refused the ${unansweredRequests[0]?.name ?? 'open'} request`;
      owner.onOpenFailure(error ?? new AppError('channelRequestRefused', message));
    }
  }

  function reportIfReady(): void {
    if (unansweredRequests.length > 0) {
      return;
    }
    state = 'ready';
    if (options.isWindowDeferred) {
      sendToChannel(MessageType.channelWindowAdjust, options.windowBytes);
    }
    owner.onReady({
      write: (bytes) => sendWindow?.write(bytes),
      callWhenDrained: (callback) => sendWindow?.callWhenDrained(callback),
      endInput: () => sendWindow?.endInput(),
      pause: receiveWindow.pause,
      resume: receiveWindow.resume,
      resize: ({ columns, rows }) =>
        sendRequest({ name: 'window-change', fields: [columns, rows, 0, 0], isOptional: true }),
      close: closeChannel,
    });
  }

  function handleOpenResult({ type, reader }: SshMessage): void {
    if (type === MessageType.channelOpenConfirmation) {
      state = 'starting';
      peerChannelId = reader.readUint32();
      sendWindow = createSendWindow(sendToChannel, reader.readUint32(), reader.readUint32());
      requests.forEach(sendRequest);
      reportIfReady();
    } else if (type === MessageType.channelOpenFailure) {
      const reasonCode = reader.readUint32();
      const message = `channel open failed with reasonCode ${reasonCode}: ${reader.readText()}`;
      owner.onRelease();
      owner.onOpenFailure(new AppError(options.getRefusalCode(reasonCode), message));
    } else {
      throw createUnexpectedMessageError(type, state);
    }
  }

  function handleRequestResult(type: number): void {
    if (state !== 'starting') {
      throw createUnexpectedMessageError(type, state);
    }
    if (type === MessageType.channelSuccess) {
      unansweredRequests.shift();
      reportIfReady();
    } else {
      endChannel();
    }
  }

  function handleServerRequest(reader: WireReader): void {
    const name = reader.readText();
    const isReplyExpected = reader.readBoolean();
    if (name === 'exit-status') {
      exitStatus = reader.readUint32();
    } else if (name === 'exit-signal') {
      exitStatus = getSignalExitStatus(reader.readText());
    } else if (isReplyExpected) {
      sendToChannel(MessageType.channelFailure);
    }
  }

  function handleTraffic({ type, reader }: SshMessage): void {
    switch (type) {
      case MessageType.channelData:
        receiveWindow.deliverData(reader.readBytes(), handlers.onData);
        break;
      case MessageType.channelExtendedData:
        // The only data type that is defined is stderr.
        reader.readUint32();
        receiveWindow.deliverData(reader.readBytes(), handlers.onStderr);
        break;
      case MessageType.channelWindowAdjust:
        sendWindow?.extendWindow(reader.readUint32());
        break;
      case MessageType.channelEof:
        if (options.closesOnEof && state === 'ready') {
          endChannel();
        }
        break;
      case MessageType.channelRequest:
        handleServerRequest(reader);
        break;
      case MessageType.channelSuccess:
      case MessageType.channelFailure:
        handleRequestResult(type);
        break;
      default:
        throw createUnexpectedMessageError(type, state);
    }
  }

  function handleMessage(message: SshMessage): void {
    if (state === 'opening') {
      handleOpenResult(message);
    } else if (message.type === MessageType.channelClose) {
      owner.onRelease();
      endChannel(state === 'starting' ? new EarlyCloseError() : undefined);
    } else if (state !== 'closed') {
      handleTraffic(message);
    }
  }

  return { handleMessage, endChannel };
}
