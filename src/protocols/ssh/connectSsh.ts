import { once } from 'es-toolkit';
import { AppError, toAppError } from '../../utils/appError';
import { decodeUtf8 } from '../../utils/encoding';
import { authenticateUser } from './auth/authenticateUser';
import { createAuthExchange } from './auth/authExchange';
import { createChannelOpener } from './channels/channelOpener';
import type { OpenChannel } from './channels/channelTable';
import { createChannelTable } from './channels/channelTable';
import { addDropbearWorkaround, DROPBEAR_VERSION_PREFIX } from './channels/dropbearWorkaround';
import { createHandshakeTimer } from './handshakeTimer';
import { createKeepalive } from './keepalive';
import { parseOpenSshKey } from './keys/openSshKeyFormat';
import { MessageType } from './messageType';
import type { SshConnection, SshConnectOptions } from './ssh.types';
import type { TransportSession } from './transport/keyExchange';
import { createSshTransport } from './transport/sshTransport';
import type { SshMessage } from './wire';

/** How long the user has to visit the link in a banner. */
const BANNER_LINK_TIMEOUT_MS = 30 * 60_000;
const BANNER_LINK_PATTERN = /https:\/\/[!#-;=?-~]*[\w/=-]/;

/** Runs the handshake and logs in. Takes ownership of `options.stream`, also when it rejects. */
export function connectSsh(options: SshConnectOptions): Promise<SshConnection> {
  return new Promise((resolve, reject) => {
    const { signal, privateKeyText, getPassword, answerChallenge } = options;
    const timer = createHandshakeTimer(endConnection);
    const transport = createSshTransport(
      { ...options, verifyHostKey: timer.excludeCallback(options.verifyHostKey) },
      {
        onSession(session) {
          logIn(session).catch(endConnection);
        },
        onMessage: handleMessage,
        onActivity: () => keepalive.recordActivity(),
        onError: endConnection,
      },
    );
    const auth = createAuthExchange(transport.sendMessage, handleBanner);
    const channels = createChannelTable(transport.sendMessage, options.onChannelCountChange);
    const keepalive = createKeepalive(transport.sendMessage, endConnection);
    let reportEnd: ((error: AppError) => void) | undefined = reject;
    let isEnded = false;

    function finishHandshake(): void {
      timer.dispose();
      signal?.removeEventListener('abort', handleAbort);
    }

    function endConnection(cause: unknown): void {
      if (isEnded) {
        return;
      }
      isEnded = true;
      const error = toAppError(cause, 'sshProtocolError');
      finishHandshake();
      transport.close();
      keepalive.dispose(error);
      // The owner is notified first, so that a channel's consumer reconnects on a new connection.
      reportEnd?.(error);
      channels.dispose(error);
    }

    function handleAbort(): void {
      endConnection(new AppError('cancelled', 'signal aborted the handshake'));
    }

    function handleBanner(text: string): void {
      const url = BANNER_LINK_PATTERN.exec(text)?.[0];
      if (url) {
        timer.restartTimer(BANNER_LINK_TIMEOUT_MS);
      }
      options.onBanner?.(text, url);
    }

    function handleMessage(message: SshMessage): void {
      const { type, reader } = message;
      if (!auth.isAuthenticated()) {
        auth.handleMessage(message);
      } else if (type === MessageType.requestSuccess || type === MessageType.requestFailure) {
        keepalive.handleReply();
      } else if (type === MessageType.globalRequest) {
        // This client implements no global request, so the name does not matter.
        reader.readBytes();
        if (reader.readBoolean()) {
          transport.sendMessage(MessageType.requestFailure);
        }
      } else {
        channels.handleMessage(message);
      }
    }

    function createConnection({ keyExchangeName, serverVersion }: TransportSession): SshConnection {
      // An earlier keepalive would delay the first channel on a server that uses Nagle's algorithm.
      const measureFirstRoundTrip = once(keepalive.sendKeepalive);
      const openChannel: OpenChannel = (channelOptions) =>
        channels.openChannel(channelOptions).finally(measureFirstRoundTrip);
      const isDropbear = decodeUtf8(serverVersion).startsWith(DROPBEAR_VERSION_PREFIX);
      return {
        ...createChannelOpener(isDropbear ? addDropbearWorkaround(openChannel) : openChannel),
        keyExchangeName,
        probeConnection: keepalive.probeConnection,
        onRoundTrip: keepalive.onRoundTrip,
        close() {
          reportEnd = undefined;
          endConnection(new AppError('connectionLost', 'the client closed the connection'));
        },
      };
    }

    async function logIn(session: TransportSession): Promise<void> {
      await authenticateUser({
        ...options,
        sessionId: session.sessionId,
        privateKey: privateKeyText === undefined ? undefined : parseOpenSshKey(privateKeyText),
        getPassword: getPassword && timer.excludeCallback(getPassword),
        answerChallenge: answerChallenge && timer.excludeCallback(answerChallenge),
        sendRequest: auth.sendRequest,
      });
      finishHandshake();
      keepalive.startInterval();
      reportEnd = options.onClose;
      resolve(createConnection(session));
    }

    signal?.addEventListener('abort', handleAbort);
    timer.restartTimer();
    transport.startHandshake();
    if (signal?.aborted) {
      handleAbort();
    }
  });
}
