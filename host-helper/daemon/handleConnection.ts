import type { Socket } from 'node:net';
import * as z from 'zod';
import { parseJson } from '../../src/protocols/envelope/parseJson';
import type { AgentEvent, Answer } from '../../src/protocols/envelope/payloads';
import { eventSchema } from '../../src/protocols/envelope/payloads';
import { parseClaudeHook } from '../agents/claude';
import { parseCodexHook } from '../agents/codex';
import type { CodexWatcher } from '../agents/codexThread';
import { parseGeminiHook } from '../agents/gemini';
import type { HookAction } from '../agents/hookAction';
import { parseOpenCodeEvent } from '../agents/opencode';
import { parseScriptRequest } from '../agents/script';
import { logError } from '../errors';
import { locatePane } from '../panes/locatePane';
import { recordTranscript } from '../panes/transcripts';
import type { AgentRequest } from '../requests/request.types';
import type { RequestBroker } from '../requests/requestBroker';
import type { DaemonCall } from './daemonProtocol';
import { ACCEPTED_LINE, createLineReader } from './daemonProtocol';

const HOOK_PARSERS: Record<AgentEvent['agent'], (input: string) => HookAction> = {
  claude: parseClaudeHook,
  codex: parseCodexHook,
  gemini: parseGeminiHook,
  opencode: parseOpenCodeEvent,
  script: parseScriptRequest,
};

const callSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('hook'),
    agent: eventSchema.shape.agent,
    input: z.string(),
    environment: z.record(z.string(), z.string()),
  }),
  z.object({ type: z.literal('stop') }),
]) satisfies z.ZodType<DaemonCall>;

interface DaemonServices {
  broker: RequestBroker;
  codexWatcher: CodexWatcher;
  exitDaemon: () => void;
}

/** Binds a request to the waiting hook process: its exit withdraws the request. */
function bindToClient(
  socket: Socket,
  readLine: () => Promise<string | undefined>,
  formatAnswer: (answer: Answer) => object,
): Pick<AgentRequest, 'responder' | 'signal'> {
  const controller = new AbortController();
  const acknowledgement = readLine().finally(() => controller.abort());
  return {
    signal: controller.signal,
    responder: {
      async applyAnswer(answer) {
        socket.write(`${JSON.stringify(formatAnswer(answer))}\n`);
        return (await acknowledgement) === ACCEPTED_LINE;
      },
      close: () => socket.end(),
    },
  };
}

export async function handleConnection(socket: Socket, services: DaemonServices): Promise<void> {
  const { broker, codexWatcher, exitDaemon } = services;
  const readLine = createLineReader(socket);
  const callText = await readLine();
  if (callText === undefined) {
    return;
  }
  const call = parseJson(callText, callSchema);
  if (call.type === 'stop') {
    exitDaemon();
    return;
  }

  const { agent, input, environment } = call;
  const { source, withdrawnKey, request, codexThreadId: threadId } = HOOK_PARSERS[agent](input);
  const binding = request?.formatAnswer && bindToClient(socket, readLine, request.formatAnswer);
  if (!binding) {
    socket.end();
  }
  if (withdrawnKey) {
    broker.withdrawRequests(withdrawnKey);
  }
  const pane = locatePane(source, environment);
  pane.then((foundPane) => recordTranscript(source, foundPane)).catch(logError);

  const isWatched =
    threadId && (await codexWatcher.watchThread({ threadId, source, pane, environment }));
  if (request && !isWatched) {
    await broker.sendRequest({ ...request, ...binding, source, pane });
  }
}
