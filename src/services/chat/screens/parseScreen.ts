import { range, trimEnd } from 'es-toolkit';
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

function getText(content: EntryContent): string {
  return content.type === 'tool' ? content.title : content.text;
}

/** After a resize an agent draws its conversation again, below the part that went to the history. */
function dropRedrawnPrefix(contents: EntryContent[]): EntryContent[] {
  const texts = contents.map((content) => `${content.type}/${getText(content)}`);
  const isRepeated = (entryCount: number) =>
    range(entryCount).every((index) => texts[index] === texts[entryCount + index]);
  const prefixLength = range(1, texts.length).find(isRepeated);
  return prefixLength ? dropRedrawnPrefix(contents.slice(prefixLength)) : contents;
}

/** A pane has no message ids, so they derive from the text. */
function assignIds(contents: EntryContent[]): ChatEntry[] {
  const countsByPrefix = new Map<string, number>();
  return contents.map((content) => {
    const prefix = `${content.type}/${getText(content).slice(0, ID_TEXT_LENGTH)}`;
    const entryCount = (countsByPrefix.get(prefix) ?? 0) + 1;
    countsByPrefix.set(prefix, entryCount);
    return addToolSummary({ ...content, id: `${prefix}/${entryCount}` });
  });
}

/** Returns the width of the conversation: that of the pane, less any sidebar. */
function measureColumnCount({ sidebarPattern }: AgentProfile, capture: string): number {
  const lines = capture.split('\n');
  const sidebarColumn = lines.map((line) => sidebarPattern?.exec(line)?.index).find(Boolean);
  return sidebarColumn ?? Math.max(...lines.map((line) => line.length));
}

function parseEntries(profile: AgentProfile, text: string, columnCount: number): ChatEntry[] {
  const lines = text
    .split('\n')
    .map((line) => line.slice(0, columnCount).trimEnd())
    .filter((line) => !profile.busyPattern.test(line));
  const contents = splitBlocks(profile, lines)
    .flatMap((block) => profile.parseBlock(block, columnCount) ?? [])
    .filter((content) => getText(content) !== '');
  return assignIds(dropRedrawnPrefix(contents));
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
  const columnCount = measureColumnCount(profile, capture);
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
