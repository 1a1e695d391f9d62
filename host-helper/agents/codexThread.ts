import { randomUUID } from 'node:crypto';
import path from 'node:path';
import * as z from 'zod';
import type { Answer, EventContent } from '../../src/protocols/envelope/payloads';
import { logError } from '../errors';
import { getAgentDirectory } from '../install/agentHooks';
import type { AgentRequest } from '../requests/request.types';
import type { RequestBroker } from '../requests/requestBroker';
import type { CodexConnection, CodexMessage } from './codexConnection';
import { connectToCodex, requestIdSchema } from './codexConnection';
import { buildFileChangeContent, fileChangeListSchema, parseCodexRequest } from './codexRequests';
import { getReplyText } from './content';

const SOCKET_RELATIVE_PATH = 'app-server-control/app-server-control.sock';

const loadedThreadsSchema = z.object({ data: z.array(z.string()) });
const fileChangeItemSchema = z.object({
  type: z.literal('fileChange'),
  id: z.string(),
  changes: fileChangeListSchema,
});

interface CodexThread extends Pick<AgentRequest, 'source' | 'pane'> {
  threadId: string;
  environment: NodeJS.ProcessEnv;
}

/** Subscribes to the thread, which replays its pending requests. */
async function subscribeToThread(connection: CodexConnection, threadId: string): Promise<void> {
  await connection.performHandshake();
  const loadedThreads = loadedThreadsSchema.parse(
    await connection.callMethod('thread/loaded/list', {}),
  );
  // Resuming a thread that runs outside the daemon would load a second copy of it.
  if (!loadedThreads.data.includes(threadId)) {
    throw new Error(`Codex daemon does not serve threadId ${threadId}`);
  }
  await connection.callMethod('thread/resume', { threadId, excludeTurns: true });
}

/** Forwards the thread's requests to `broker` until its turn completes. */
function forwardThreadRequests(
  thread: CodexThread,
  broker: RequestBroker,
  onClose: () => void,
): CodexConnection {
  const { threadId, source, pane, environment } = thread;
  // Request ids are small counters, which mean nothing on another connection.
  const connectionId = randomUUID();
  const pendingIds = new Set<string>();
  const editContents = new Map<unknown, EventContent>();
  const socketPath = path.join(getAgentDirectory('codex', environment), SOCKET_RELATIVE_PATH);
  const connection = connectToCodex(socketPath, { onMessage: handleMessage, onClose: handleClose });

  async function sendResult({ id, method, params }: CodexMessage, answer: Answer, result: object) {
    const text = getReplyText(answer);
    // A decline has no message field, so the text is added to the turn first.
    if (text && method !== 'item/tool/requestUserInput') {
      const input = [{ type: 'text', text }];
      await connection
        .callMethod('turn/steer', { threadId, expectedTurnId: params.turnId, input })
        .catch(logError);
    }
    const isPending = pendingIds.delete(String(id));
    if (isPending) {
      connection.sendMessage({ id, result });
    }
    return isPending;
  }

  function handleRequest(message: CodexMessage): void {
    const { cwd, itemId } = message.params;
    const request = parseCodexRequest(message, editContents.get(itemId));
    const requestId = String(message.id);
    if (!request || pendingIds.has(requestId)) {
      return;
    }
    pendingIds.add(requestId);
    const { content, formatResult } = request;
    const responder = formatResult && {
      applyAnswer: (answer: Answer) => sendResult(message, answer, formatResult(answer)),
    };
    const directory = typeof cwd === 'string' ? cwd : source.directory;
    const key = [connectionId, requestId];
    broker
      .sendRequest({ source: { ...source, directory }, pane, key, content, responder })
      .catch(logError);
  }

  function handleMessage(message: CodexMessage): void {
    // Subagent threads report on this connection too; each has its own subscription.
    if (message.params.threadId !== threadId) {
      return;
    }
    if (message.id !== undefined) {
      handleRequest(message);
    } else if (message.method === 'item/started') {
      const { data: item } = fileChangeItemSchema.safeParse(message.params.item);
      if (item) {
        editContents.set(item.id, buildFileChangeContent(item.changes, source.directory));
      }
    } else if (message.method === 'serverRequest/resolved') {
      const requestId = String(requestIdSchema.parse(message.params.requestId));
      pendingIds.delete(requestId);
      broker.withdrawRequests([connectionId, requestId]);
    } else if (message.method === 'turn/completed') {
      connection.close();
    }
  }

  function handleClose(): void {
    pendingIds.clear();
    broker.withdrawRequests([connectionId]);
    onClose();
  }

  return connection;
}

export type CodexWatcher = ReturnType<typeof createCodexWatcher>;

/** Joins Codex threads as a second client, while their dialogs stay open in the terminal. */
export function createCodexWatcher(broker: RequestBroker) {
  const subscriptions = new Map<string, Promise<boolean>>();

  async function startSubscription(thread: CodexThread): Promise<boolean> {
    const connection = forwardThreadRequests(thread, broker, () =>
      subscriptions.delete(thread.threadId),
    );
    try {
      await subscribeToThread(connection, thread.threadId);
      return true;
    } catch (error) {
      logError(error);
      connection.close();
      return false;
    }
  }

  return {
    /** Resolves with false if no Codex daemon serves the thread. */
    watchThread(thread: CodexThread): Promise<boolean> {
      const subscription = subscriptions.get(thread.threadId) ?? startSubscription(thread);
      subscriptions.set(thread.threadId, subscription);
      return subscription;
    },

    isWatching: () => subscriptions.size > 0,
  };
}
