import type { AppError } from '../../../utils/appError';
import { MessageType } from '../messageType';
import type { SshChannel } from '../ssh.types';
import { createProtocolError, createUnexpectedMessageError } from '../sshErrors';
import type { SendMessage, SshMessage, WireField } from '../wire';
import type { Channel, ChannelOptions } from './channel';
import { createChannel } from './channel';
import { MAX_CHANNEL_PACKET_BYTES } from './sendWindow';

export const OPEN_ADMINISTRATIVELY_PROHIBITED = 1;

export type OpenChannel = (
  options: ChannelOptions & { channelType: string; openFields?: WireField[] },
) => Promise<SshChannel>;

/** Routes messages to the channels of one connection. The server may not open any. */
export function createChannelTable(
  sendMessage: SendMessage,
  onCountChange?: (channelCount: number) => void,
) {
  const channelsById = new Map<number, Channel>();
  let nextChannelId = 0;
  let closeError: AppError | undefined;

  const openChannel: OpenChannel = (options) =>
    new Promise((onReady, onOpenFailure) => {
      if (closeError) {
        throw closeError;
      }
      const { channelType, openFields = [] } = options;
      const windowBytes = options.isWindowDeferred ? 0 : options.windowBytes;
      const channelId = nextChannelId++;
      const onRelease = () => {
        channelsById.delete(channelId);
        onCountChange?.(channelsById.size);
      };
      const channel = createChannel(options, { sendMessage, onReady, onOpenFailure, onRelease });
      channelsById.set(channelId, channel);
      onCountChange?.(channelsById.size);
      const commonFields = [channelType, channelId, windowBytes, MAX_CHANNEL_PACKET_BYTES];
      sendMessage(MessageType.channelOpen, ...commonFields, ...openFields);
    });

  function handleMessage(message: SshMessage): void {
    const { type, reader } = message;
    if (type < MessageType.channelOpen) {
      throw createUnexpectedMessageError(type, 'authenticated');
    }
    if (type === MessageType.channelOpen) {
      const description = `${reader.readText()} channels are not accepted`;
      const fields = [reader.readUint32(), OPEN_ADMINISTRATIVELY_PROHIBITED, description, ''];
      sendMessage(MessageType.channelOpenFailure, ...fields);
      return;
    }
    const channelId = reader.readUint32();
    const channel = channelsById.get(channelId);
    if (!channel) {
      throw createProtocolError(`messageType ${type} names unknown channelId ${channelId}`);
    }
    channel.handleMessage(message);
  }

  function disposeChannels(error: AppError): void {
    closeError = error;
    channelsById.forEach((channel) => channel.endChannel(error));
    channelsById.clear();
  }

  return { openChannel, handleMessage, dispose: disposeChannels };
}
