import type { AgentEvent, Answer, EventContent, Pane } from '../../src/protocols/envelope/payloads';

export interface RequestSource {
  agent: AgentEvent['agent'];
  directory: string;
  transcriptPath?: string;
}

/** The channel back to the agent that is waiting for an answer. */
interface Responder {
  /** Resolves with false if the agent no longer waits for it. */
  applyAnswer(answer: Answer): Promise<boolean>;
  /** Called once the request has ended, with or without an answer. */
  close?(): void;
}

export interface AgentRequest {
  source: RequestSource;
  content: EventContent;
  /** A path such as [agent, session, tool call]. Withdrawing any prefix of it ends the request. */
  key: string[];
  pane: Promise<Pane | undefined>;
  /** Absent for an item that only notifies. */
  responder?: Responder;
  /** Withdraws the request when it aborts. */
  signal?: AbortSignal;
  lifetimeMs?: number;
}
