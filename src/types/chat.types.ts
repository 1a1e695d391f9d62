import type { Question } from '../protocols/envelope/payloads';

export type AgentState = 'working' | 'waiting' | 'idle';

export interface ChatMessage {
  /** `assistant` is Markdown. `rendered` is a reply as the agent drew it in its pane. */
  type: 'user' | 'assistant' | 'rendered' | 'notice';
  text: string;
}

export interface LineChanges {
  addedCount: number;
  removedCount: number;
}

export interface ToolCall {
  type: 'tool';
  kind: 'read' | 'edit' | 'command' | 'search' | 'question' | 'other';
  title: string;
  status: 'running' | 'completed' | 'failed';
  output: string;
  lineChanges?: LineChanges;
  /** Of a file that was read. */
  lineCount?: number;
  /** A test runner's own words, such as "14 passed". */
  testResult?: string;
}

export type EntryContent = ChatMessage | ToolCall;

/** `id` stays the same from one poll to the next. */
export type ChatEntry = EntryContent & { id: string };

export type DialogContent =
  | { type: 'approval'; text: string; isTruncated: boolean }
  /** The digit that chooses an option is its index plus 1. */
  | { type: 'question'; question: Question }
  | { type: 'other'; text: string };

/** What an agent shows in place of its composer. `screenSuffix` identifies it on the host. */
export type PaneDialog = DialogContent & { screenSuffix: string };

export interface AgentScreen {
  state: AgentState;
  entries: ChatEntry[];
  dialog?: PaneDialog;
}
