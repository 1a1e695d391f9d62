import type { ConnectTcp, TcpConnectOptions, TcpStream } from '../../protocols/socket.types';
import { createChildController } from '../../utils/createChildController';

/** Not a whole second, so that each socket's SYN retransmissions fall between the others'. */
export const ATTEMPT_INTERVAL_MS = 1_250;

/**
 * One socket's SYN backoff leaves a restored link unused for seconds. Adds a socket every
 * ATTEMPT_INTERVAL_MS, settles as the first of them does, and cancels the others.
 */
export async function connectStaggered(
  connectTcp: ConnectTcp,
  { signal, ...options }: Required<TcpConnectOptions>,
): Promise<TcpStream> {
  const controller = createChildController(signal);
  let timer: ReturnType<typeof setInterval> | undefined;
  let isSettled = false;
  try {
    return await new Promise((resolve, reject) => {
      function handleConnect(stream: TcpStream): void {
        if (isSettled) {
          stream.close();
        } else {
          isSettled = true;
          resolve(stream);
        }
      }

      function startAttempt(): void {
        connectTcp({ ...options, signal: controller.signal }).then(handleConnect, reject);
      }

      timer = setInterval(startAttempt, ATTEMPT_INTERVAL_MS);
      startAttempt();
    });
  } finally {
    isSettled = true;
    clearInterval(timer);
    controller.abort();
  }
}
