import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import UdpSockets from 'react-native-udp';
import type { OpenDatagramSocket } from '../../protocols/socket.types';
import { AppError } from '../../utils/appError';

/** Never calls `onError`: react-native-udp only logs a receive failure, which appears as packet loss. */
export const openDatagramSocket: OpenDatagramSocket = async ({ address, port, onMessage }) => {
  const isIpv6 = address.includes(':');
  if (isIpv6 && Platform.OS === 'ios') {
    throw new AppError('addressFamilyUnsupported', `no IPv6 UDP on iOS for address ${address}`);
  }
  const socket = UdpSockets.createSocket({ type: isIpv6 ? 'udp6' : 'udp4' });
  let isOpen = true;

  function closeSocket(): void {
    if (isOpen) {
      isOpen = false;
      socket.close();
    }
  }

  socket.on('message', (message: Uint8Array) => onMessage(new Uint8Array(message)));
  await new Promise<void>((resolve, reject) => {
    socket.once('listening', resolve);
    socket.on('error', ({ message }: { message: string }) => {
      closeSocket();
      reject(new AppError('hostUnreachable', message));
    });
    socket.bind(0, isIpv6 ? '::' : '0.0.0.0');
  });

  return {
    send(datagram) {
      if (isOpen) {
        socket.send(datagram, 0, datagram.length, port, address, noop);
      }
    },
    close: closeSocket,
  };
};
