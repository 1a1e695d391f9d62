import type { ChatEntry } from '../../../types/chat.types';

/** The outcome of the tool call whose entry has the same `id`. */
export interface ToolResult {
  type: 'toolResult';
  id: string;
  output: string;
  hasFailed: boolean;
}

export type TranscriptEvent = ChatEntry | ToolResult;

/** Returns no events for a record that is unknown or is not part of the conversation. */
export type RecordParser = (record: unknown) => TranscriptEvent[];

export interface Transcript {
  path: string;
  /** Of the first byte that has not been parsed. */
  offset: number;
  entries: ChatEntry[];
  hasEarlierEntries: boolean;
}
