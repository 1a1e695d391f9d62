import { createTerminalRuntime } from '../../src/runtime/createTerminalRuntime';
import type { AppMessage, AppMessageOf } from '../../src/services/terminal/pageMessages';
import { decodeBase64, decodeUtf8, encodeUtf8 } from '../../src/utils/encoding';
import { splitBytes } from '../../src/utils/splitBytes';
import { startFakeSessionRuntime } from './sessions/startFakeSessionRuntime';

const PACKET_BYTES = 32_768;

export const FAKE_SNAPSHOT = { data: 'snapshot', size: { columns: 40, rows: 20 } };

/** The terminal runtime with one live session on a scripted connection. Requires fake timers. */
export async function startFakeTerminal() {
  const app = await startFakeSessionRuntime();
  const runtime = createTerminalRuntime(app, app.sessionService);
  const sessionId = await app.openTmuxSession();

  function connectPage() {
    const messages: AppMessage[] = [];
    const connection = runtime.terminalService.connectPage((message) => messages.push(message), {
      isVisible: true,
    });
    const getMessages = <Type>(type: Type) =>
      messages.filter((message) => message.type === type) as AppMessageOf<Type>[];
    let acknowledgedCount = 0;
    connection.receiveMessage({ type: 'ready' });

    return {
      ...connection,
      getMessages,
      getBatches: () =>
        getMessages('output' as const).map(({ base64 }) => decodeUtf8(decodeBase64(base64))),
      /** Acknowledges batches until the service sends no more. */
      parseBatches() {
        while (acknowledgedCount < getMessages('output').length) {
          const batch = getMessages('output' as const)[acknowledgedCount++]!;
          const snapshot = batch.isSnapshotDue ? FAKE_SNAPSHOT : undefined;
          connection.receiveMessage({ type: 'outputParsed', sessionId: batch.sessionId, snapshot });
        }
      },
    };
  }

  return {
    ...app,
    ...runtime,
    sessionId,
    connectPage,
    getInput: () => app.getTerminal().getInput(),
    printOutput(text: string, packetBytes = PACKET_BYTES) {
      for (const packet of splitBytes(encodeUtf8(text), packetBytes)) {
        app.getTerminal().handlers.onOutput(packet);
      }
    },
  };
}
