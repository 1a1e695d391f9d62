import { attempt } from 'es-toolkit';
import type { PaneTranscript } from '../../src/protocols/envelope/helperApi';
import { paneTranscriptListSchema } from '../../src/protocols/envelope/helperApi';
import type { Pane } from '../../src/protocols/envelope/payloads';
import { readJsonFile, writePrivateJsonFile } from '../files';
import { TRANSCRIPTS_PATH } from '../paths';
import type { RequestSource } from '../requests/request.types';

const MAX_TRANSCRIPT_COUNT = 200;

function isSamePane(first: Pane, second: Pane): boolean {
  return (
    first.multiplexerKind === second.multiplexerKind &&
    first.multiplexerName === second.multiplexerName &&
    first.paneId === second.paneId
  );
}

/** Newest first. The file is a cache, so one that does not parse counts as empty. */
export function listTranscripts(): PaneTranscript[] {
  const [, transcripts] = attempt(() => readJsonFile(TRANSCRIPTS_PATH, paneTranscriptListSchema));
  return transcripts ?? [];
}

export function recordTranscript(
  { agent, transcriptPath }: RequestSource,
  pane: Pane | undefined,
): void {
  if (agent === 'script' || !transcriptPath || !pane?.paneId) {
    return;
  }
  const reportedAt = new Date().toISOString();
  const transcripts: PaneTranscript[] = [
    { ...pane, paneId: pane.paneId, agent, transcriptPath, reportedAt },
    ...listTranscripts().filter((transcript) => !isSamePane(transcript, pane)),
  ];
  writePrivateJsonFile(TRANSCRIPTS_PATH, transcripts.slice(0, MAX_TRANSCRIPT_COUNT), {
    fsync: false,
  });
}
