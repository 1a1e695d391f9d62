import { delay } from 'es-toolkit';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import type { AgentScreen } from '../../types/chat.types';
import { capturePanes } from '../multiplexers/paneCommands';
import type { ChatPane } from './chatPanes';
import { parseScreen, splitCapture } from './screens/parseScreen';
import { readTranscript, RECORD_PARSERS } from './transcripts/readTranscript';
import type { Transcript } from './transcripts/transcript.types';

const HISTORY_LINE_COUNT = 300;
const DIALOG_REDRAW_DELAY_MS = 400;

export type Conversation =
  (AgentScreen & { type: 'agent'; transcript?: Transcript }) | { type: 'plainText'; text: string };

interface ReadConversationOptions {
  previous?: Conversation;
  signal?: AbortSignal;
}

/** The state and the dialog come from the pane. So do the entries, unless a transcript has some. */
async function readSnapshot(
  runCommand: RunCommand,
  pane: ChatPane,
  { previous, signal }: ReadConversationOptions,
): Promise<Conversation> {
  const { agent, transcriptPath: path } = pane;
  const parseRecord = agent && RECORD_PARSERS[agent];
  const previousTranscript = previous?.type === 'agent' ? previous.transcript : undefined;
  const historyLineCount = previousTranscript?.entries.length ? 0 : HISTORY_LINE_COUNT;
  const [[capture = ''], transcript] = await Promise.all([
    capturePanes(runCommand, [pane], { historyLineCount, signal }),
    path && parseRecord
      ? readTranscript(runCommand, { path, parseRecord, previous: previousTranscript, signal })
      : Promise.resolve(undefined),
  ]);
  if (!agent) {
    return { type: 'plainText', text: splitCapture(capture).join('\n') };
  }
  const screen = parseScreen(agent, capture);
  const entries = transcript?.entries.length ? transcript.entries : screen.entries;
  return { ...screen, type: 'agent', entries, transcript };
}

function getDialogScreen(conversation: Conversation | undefined): string | undefined {
  return conversation?.type === 'agent' ? conversation.dialog?.screenSuffix : undefined;
}

/** Reads a new dialog twice, because an answer to one that was only partly drawn is refused. */
export async function readConversation(
  runCommand: RunCommand,
  pane: ChatPane,
  options: ReadConversationOptions = {},
): Promise<Conversation> {
  const conversation = await readSnapshot(runCommand, pane, options);
  const dialogScreen = getDialogScreen(conversation);
  if (dialogScreen === undefined || dialogScreen === getDialogScreen(options.previous)) {
    return conversation;
  }
  await delay(DIALOG_REDRAW_DELAY_MS);
  return readSnapshot(runCommand, pane, { ...options, previous: conversation });
}
