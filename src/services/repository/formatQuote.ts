import type { CodeLine, DiffFile, DiffHunk } from '../diff/diff.types';

/** About 200 lines. More cannot be edited in a phone's composer, and an agent can read the file. */
export const MAX_QUOTE_LENGTH = 8_000;

const LINE_PREFIXES: Record<CodeLine['kind'], string> = {
  added: '+',
  removed: '-',
  context: ' ',
  note: '\\ ',
};

type QuotedFile = Pick<DiffFile, 'path' | 'hunks'>;

function formatHunk({ header, lines }: DiffHunk): string {
  return [header, ...lines.map(({ kind, text }) => LINE_PREFIXES[kind] + text)].join('\n');
}

function formatFencedDiff({ path, hunks }: QuotedFile): string {
  const diffText = hunks.map(formatHunk).join('\n');
  const backtickRuns: string[] = diffText.match(/`{3,}/g) ?? [];
  const fence = backtickRuns.reduce(
    (longestFence, backtickRun) =>
      backtickRun.length < longestFence.length ? longestFence : `${backtickRun}\``,
    '```',
  );
  return `${path}\n${fence}diff\n${diffText}\n${fence}\n`;
}

function formatLocation({ path, hunks }: QuotedFile): string {
  const [hunk] = hunks;
  return hunk && hunks.length === 1 ? `${path} ${hunk.header}\n` : `${path}\n`;
}

/** Returns `files` as Markdown, or only their locations if that exceeds MAX_QUOTE_LENGTH. */
export function formatQuote(files: readonly QuotedFile[]): string {
  const quote = files.map(formatFencedDiff).join('');
  return quote.length <= MAX_QUOTE_LENGTH ? quote : files.map(formatLocation).join('');
}
