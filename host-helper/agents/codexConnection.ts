import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { connect } from 'node:net';
import WebSocket from 'ws';
import * as z from 'zod';
import { parseJson } from '../../src/protocols/envelope/parseJson';
import { logError } from '../errors';

const CALL_TIMEOUT_MS = 10_000;

export const requestIdSchema = z.union([z.number(), z.string()]);

const messageSchema = z.object({
  id: requestIdSchema.optional(),
  method: z.string().optional(),
  params: z.record(z.string(), z.unknown()).catch({}),
  result: z.unknown().optional(),
  error: z.object({ code: z.number() }).optional(),
});

export type CodexMessage = z.infer<typeof messageSchema>;
export type CodexConnection = ReturnType<typeof connectToCodex>;

/** JSON-RPC over a WebSocket on the Unix socket of Codex's daemon. */
export function connectToCodex(
  socketPath: string,
  handlers: { onMessage: (message: CodexMessage) => void; onClose: () => void },
) {
  const responses = new EventEmitter();
  const socket = new WebSocket('ws://localhost/', {
    createConnection: () => connect(socketPath),
    handshakeTimeout: CALL_TIMEOUT_MS,
    perMessageDeflate: false,
  });
  socket.on('error', logError).on('close', handlers.onClose);
  socket.on('message', (data: Buffer) => {
    try {
      const message = parseJson(data.toString(), messageSchema);
      if (message.method === undefined) {
        responses.emit(String(message.id), message);
      } else {
        handlers.onMessage(message);
      }
    } catch (error) {
      logError(error);
    }
  });

  function sendMessage(message: object): void {
    socket.send(JSON.stringify(message));
  }

  async function callMethod(method: string, params: object): Promise<unknown> {
    const id = randomUUID();
    sendMessage({ id, method, params });
    const eventArguments: unknown[] = await once(responses, id, {
      signal: AbortSignal.timeout(CALL_TIMEOUT_MS),
    });
    const { result, error } = messageSchema.parse(eventArguments[0]);
    if (error) {
      throw new Error(`Codex method ${method} failed with code ${error.code}`);
    }
    return result;
  }

  return {
    sendMessage,
    callMethod,
    async performHandshake(): Promise<void> {
      await once(socket, 'open');
      await callMethod('initialize', { clientInfo: { name: 'holdfast', version: HELPER_VERSION } });
      sendMessage({ method: 'initialized' });
    },
    close: () => socket.terminate(),
  };
}
