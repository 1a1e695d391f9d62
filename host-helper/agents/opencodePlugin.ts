// Runs inside OpenCode, which calls every export of a plugin file. Bundled separately by build.ts.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Writable } from 'node:stream';
import { ACCEPTED_LINE } from '../daemon/daemonProtocol';
import { LAUNCHER_PATH } from '../paths';

interface PluginContext {
  directory: string;
  /** The public client has no method for the reply routes, so its HTTP client is used. */
  client: { _client: { post(request: unknown): Promise<{ response: Response }> } };
}

interface OpenCodeEvent {
  type: string;
  properties: {
    id?: string;
    requestID?: string;
    sessionID?: string;
    info?: { id: string; parentID?: string };
    part?: { sessionID: string; type: string; text?: string; time?: { end?: number } };
  };
}

export function createHoldfastPlugin({ client, directory }: PluginContext) {
  /** The stdin of the host helper that waits for each request. Ending it withdraws the request. */
  const helperInputs = new Map<string, Writable>();
  const lastMessages = new Map<string, string | undefined>();
  const subagentSessionIds = new Set<string>();

  function forwardEvent({ type, properties }: OpenCodeEvent, lastMessage?: string): void {
    const requestId = properties.id ?? '';
    const helper = spawn(LAUNCHER_PATH, ['handle-hook', 'opencode'], {
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    const untrackHelper = () => helperInputs.delete(requestId);
    helperInputs.set(requestId, helper.stdin);
    helper.on('error', untrackHelper).on('exit', untrackHelper);
    helper.stdin.on('error', untrackHelper);
    helper.stdin.write(`${JSON.stringify({ ...properties, type, directory, lastMessage })}\n`);

    createInterface(helper.stdout).once('line', (requestText) => {
      // The reply raises a `replied` event too, which must not withdraw the request.
      untrackHelper();
      client._client.post(JSON.parse(requestText)).then(
        ({ response }) => helper.stdin.end(response.ok ? `${ACCEPTED_LINE}\n` : ''),
        () => helper.stdin.end(),
      );
    });
  }

  function handleEvent(event: OpenCodeEvent): void {
    const { requestID = '', sessionID = '', info, part } = event.properties;
    switch (event.type) {
      case 'permission.asked':
      case 'question.asked':
        forwardEvent(event);
        break;
      case 'permission.replied':
      case 'question.replied':
      case 'question.rejected':
        helperInputs.get(requestID)?.end();
        break;
      case 'session.created':
        if (info?.parentID) {
          subagentSessionIds.add(info.id);
        }
        break;
      case 'message.part.updated':
        // Only the assistant's text parts have an end time.
        if (part?.type === 'text' && part.time?.end) {
          lastMessages.set(part.sessionID, part.text);
        }
        break;
      case 'session.idle':
        if (!subagentSessionIds.has(sessionID)) {
          forwardEvent(event, lastMessages.get(sessionID));
        }
        lastMessages.delete(sessionID);
        break;
    }
  }

  return Promise.resolve({
    event({ event }: { event: OpenCodeEvent }): Promise<void> {
      handleEvent(event);
      return Promise.resolve();
    },
  });
}
