import type { Agent } from '../../../protocols/envelope/payloads';
import type { RunCommand } from '../../../protocols/remoteCommand.types';
import type { ChatEntry } from '../../../types/chat.types';
import { decodeUtf8, LINE_FEED } from '../../../utils/encoding';
import { jsonTextSchema } from '../../../utils/jsonSchema';
import { addToolSummary } from '../toolCalls';
import { parseClaudeRecord } from './claudeRecords';
import { parseCodexRecord } from './codexRecords';
import type { RecordParser, ToolResult, Transcript, TranscriptEvent } from './transcript.types';

export const MAX_READ_BYTES = 512 * 1024;
export const MAX_ENTRY_COUNT = 500;
/** A reader that is further behind than this starts again near the end of the file. */
const MAX_BACKLOG_BYTES = 8 * MAX_READ_BYTES;
const MAX_MESSAGE_LENGTH = 20_000;
const MAX_TOOL_TEXT_LENGTH = 4_000;

/** Prints the offset at which it starts, then the bytes. `$2` is empty on the first read. */
const READ_SCRIPT = `[ -f "$1" ] && size=$(wc -c <"$1") || exit
start=$2
if [ -z "$start" ] || [ $size -lt $start ] || [ $((size - start)) -gt ${MAX_BACKLOG_BYTES} ]; then
  start=$((size > ${MAX_READ_BYTES} ? size - ${MAX_READ_BYTES} : 0))
fi
echo $start
tail -c +$((start + 1)) <"$1" | head -c ${MAX_READ_BYTES}`;

export const RECORD_PARSERS: Partial<Record<Agent, RecordParser>> = {
  claude: parseClaudeRecord,
  codex: parseCodexRecord,
};

interface ReadTranscriptOptions {
  path: string;
  parseRecord: RecordParser;
  /** The result of the last read. Only what was appended since then is transferred. */
  previous?: Transcript;
  signal?: AbortSignal;
}

function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength)} …` : text.trimEnd();
}

function truncateEntry(entry: ChatEntry): ChatEntry {
  if (entry.type !== 'tool') {
    return { ...entry, text: truncateText(entry.text, MAX_MESSAGE_LENGTH) };
  }
  return {
    ...entry,
    title: truncateText(entry.title, MAX_TOOL_TEXT_LENGTH),
    output: truncateText(entry.output, MAX_TOOL_TEXT_LENGTH),
  };
}

function applyResult(
  entry: ChatEntry | undefined,
  { output, hasFailed }: ToolResult,
): ChatEntry | undefined {
  if (entry?.type !== 'tool') {
    return undefined;
  }
  // The result of a successful edit says less than its diff.
  return hasFailed
    ? { ...entry, status: 'failed', output }
    : { ...entry, status: 'completed', output: entry.output || output };
}

function applyEvents(entries: readonly ChatEntry[], events: TranscriptEvent[]): ChatEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const event of events) {
    const entry =
      event.type === 'toolResult' ? applyResult(entriesById.get(event.id), event) : event;
    if (entry) {
      entriesById.set(entry.id, truncateEntry(addToolSummary(entry)));
    }
  }
  return [...entriesById.values()];
}

/** Resolves with the newest entries of a JSON Lines file, or `undefined` if it is unreadable. */
export async function readTranscript(
  runCommand: RunCommand,
  { path, parseRecord, previous, signal }: ReadTranscriptOptions,
): Promise<Transcript | undefined> {
  const previousOffset = previous?.path === path ? previous.offset : undefined;
  const args = [path, String(previousOffset ?? '')];
  const { stdout, exitStatus } = await runCommand({ script: READ_SCRIPT, args }, { signal });
  if (exitStatus !== 0) {
    return undefined;
  }
  const headerLength = stdout.indexOf(LINE_FEED) + 1;
  const startOffset = Number(decodeUtf8(stdout.subarray(0, headerLength)));
  const bytes = stdout.subarray(headerLength);
  const completeLength = bytes.lastIndexOf(LINE_FEED) + 1;
  // A record that is longer than one read is skipped, since neither of its parts is valid JSON.
  const isInsideLongRecord = completeLength === 0 && bytes.length === MAX_READ_BYTES;
  const events = decodeUtf8(bytes.subarray(0, completeLength))
    .split('\n')
    .flatMap((line) => parseRecord(jsonTextSchema.safeParse(line).data));
  const baseTranscript =
    previous && startOffset === previousOffset
      ? previous
      : { entries: [], hasEarlierEntries: startOffset > 0 };
  const entries = applyEvents(baseTranscript.entries, events);
  return {
    path,
    offset: startOffset + (isInsideLongRecord ? MAX_READ_BYTES : completeLength),
    entries: entries.slice(-MAX_ENTRY_COUNT),
    hasEarlierEntries: baseTranscript.hasEarlierEntries || entries.length > MAX_ENTRY_COUNT,
  };
}
