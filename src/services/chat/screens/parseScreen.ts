import { trimEnd } from 'es-toolkit';
import type { Agent } from '../../../protocols/envelope/payloads';
import type { AgentScreen, ChatEntry, EntryContent, PaneDialog } from '../../../types/chat.types';
import { normalizeScreen } from '../../multiplexers/paneInput';
import { addToolSummary } from '../toolCalls';
import type { AgentProfile } from './agentProfile.types';
import { agentProfiles } from './agentProfiles';
import { parseDialog } from './parseDialog';
import { findLastMatchIndex, removeFrame, trimBlankLines } from './screenText';

/** How many of the last non-blank lines hold the busy indicator or an unknown dialog. */
const BOTTOM_LINE_COUNT = 16;
/** Short enough that an entry keeps its id while its text streams in. */
const ID_TEXT_LENGTH = 20;

function splitBlocks(profile: AgentProfile, lines: string[]): string[][] {
  const startIndexes = lines.flatMap((line, index) =>
    index === 0 || profile.isBlockStart(line, lines[index - 1] ?? '') ? [index] : [],
  );
  return startIndexes.map((startIndex, index) => lines.slice(startIndex, startIndexes[index + 1]));
}

/** A pane has no message ids, so they derive from the text. Entries without text are dropped. */
function assignIds(contents: EntryContent[]): ChatEntry[] {
  const countsByPrefix = new Map<string, number>();
  return contents.flatMap((content) => {
    const text = content.type === 'tool' ? content.title : content.text;
    const prefix = `${content.type}/${text.slice(0, ID_TEXT_LENGTH)}`;
    const count = (countsByPrefix.get(prefix) ?? 0) + 1;
    countsByPrefix.set(prefix, count);
    return text === '' ? [] : [addToolSummary({ ...content, id: `${prefix}/${count}` })];
  });
}

function parseEntries(profile: AgentProfile, text: string, columnCount: number): ChatEntry[] {
  const lines = text.split('\n').filter((line) => !profile.busyPattern.test(line));
  return assignIds(
    splitBlocks(profile, lines).flatMap((block) => profile.parseBlock(block, columnCount) ?? []),
  );
}

function createUnknownDialog(lines: string[]): PaneDialog {
  return {
    type: 'other',
    text: removeFrame(lines).join('\n'),
    screenSuffix: normalizeScreen(lines),
  };
}

/** Returns the lines of a capture, without trailing spaces or surrounding blank lines. */
export function splitCapture(capture: string): string[] {
  return trimBlankLines(capture.split('\n').map((line) => trimEnd(line, ' ')));
}

export function parseScreen(agent: Agent, capture: string): AgentScreen {
  const profile = agentProfiles[agent];
  const lines = splitCapture(capture);
  const columnCount = Math.max(...capture.split('\n').map((line) => line.length));
  const screen = `\n${lines.join('\n')}\n`;
  const normalizedScreen = normalizeScreen(lines);
  const bottomLines = normalizedScreen.split('\n').slice(-BOTTOM_LINE_COUNT);
  const hasDialogFooter = new RegExp(profile.guard.dialogPattern).test(normalizedScreen);
  const state = bottomLines.some((line) => profile.busyPattern.test(line)) ? 'working' : 'idle';

  if (!hasDialogFooter && new RegExp(profile.guard.composerPattern).test(normalizedScreen)) {
    const composerIndex = findLastMatchIndex(screen, profile.composerStartPattern);
    return { state, entries: parseEntries(profile, screen.slice(0, composerIndex), columnCount) };
  }
  const dialogMatch = profile.dialogAreaPattern.exec(screen);
  const entries = parseEntries(profile, screen.slice(0, dialogMatch?.index), columnCount);
  if (dialogMatch) {
    const screenSuffix = normalizeScreen(dialogMatch[0].split('\n'));
    return {
      state: 'waiting',
      entries,
      dialog: { ...parseDialog(profile, dialogMatch[0]), screenSuffix },
    };
  }
  return hasDialogFooter
    ? { state: 'waiting', entries: [], dialog: createUnknownDialog(bottomLines) }
    : { state, entries };
}
