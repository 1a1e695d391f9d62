import type { PaneTranscript } from '../../protocols/envelope/helperApi';
import { paneTranscriptListSchema } from '../../protocols/envelope/helperApi';
import type { RunCommand } from '../../protocols/remoteCommand.types';
import { hasErrorCode } from '../../utils/appError';
import { capturePanes, listPanes } from '../multiplexers/paneCommands';
import { callHelper } from '../pairing/helperClient';
import type { ChatPane } from './chatPanes';
import { getPaneKey } from './chatPanes';
import { detectAgent } from './screens/agentProfiles';
import { parseScreen } from './screens/parseScreen';
import { RECORD_PARSERS } from './transcripts/readTranscript';

/** A host without a working host helper has reported none. */
async function listTranscripts(runCommand: RunCommand): Promise<PaneTranscript[]> {
  try {
    return await callHelper(runCommand, { method: 'listTranscripts' }, paneTranscriptListSchema);
  } catch (error) {
    if (hasErrorCode(error, 'commandFailed', 'helperFailed', 'helperOutdated')) {
      return [];
    }
    throw error;
  }
}

/** Lists every pane of the host, and for each agent its state and its transcript file. */
export async function listChatPanes(
  runCommand: RunCommand,
  hostId: string,
  signal?: AbortSignal,
): Promise<ChatPane[]> {
  const panes = (await listPanes(runCommand, { signal })).map((pane) => ({
    ...pane,
    hostId,
    key: getPaneKey(pane),
    agent: detectAgent(pane.commandLines),
  }));
  const agentPanes = panes.filter(({ agent }) => agent);
  const mayHaveTranscripts = panes.some(({ agent }) => agent && RECORD_PARSERS[agent]);
  const [captures, transcripts] = await Promise.all([
    capturePanes(runCommand, agentPanes, { signal }),
    mayHaveTranscripts ? listTranscripts(runCommand) : Promise.resolve([]),
  ]);
  return panes.map((pane) => ({
    ...pane,
    state: pane.agent && parseScreen(pane.agent, captures[agentPanes.indexOf(pane)] ?? '').state,
    transcriptPath: transcripts.find(
      (transcript) => transcript.agent === pane.agent && getPaneKey(transcript) === pane.key,
    )?.transcriptPath,
  }));
}
