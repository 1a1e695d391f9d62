import type { HostIndex, SearchEntry } from './searchIndex';

const RANKS = { wholeName: 0, namePrefix: 1, insideName: 2, elsewhere: 3 };

/** Follows one term's occurrences through a table. */
interface TermCursor {
  term: string;
  isInHostName: boolean;
  /** -1 after the last occurrence. */
  matchOffset: number;
}

function rankMatch(text: string, startOffset: number, { term, matchOffset }: TermCursor): number {
  const nameEndOffset = text.indexOf('\n', startOffset);
  if (matchOffset > startOffset) {
    return matchOffset < nameEndOffset ? RANKS.insideName : RANKS.elsewhere;
  }
  return matchOffset + term.length === nameEndOffset ? RANKS.wholeName : RANKS.namePrefix;
}

/** Advances `cursors` to the entry at the offsets. Returns undefined if that entry lacks a term. */
function rankEntry(text: string, startOffset: number, endOffset: number, cursors: TermCursor[]) {
  let rank = RANKS.elsewhere;
  for (const cursor of cursors) {
    if (cursor.matchOffset >= 0 && cursor.matchOffset < startOffset) {
      cursor.matchOffset = text.indexOf(cursor.term, startOffset);
    }
    if (cursor.matchOffset >= 0 && cursor.matchOffset < endOffset) {
      rank = Math.min(rank, rankMatch(text, startOffset, cursor));
    } else if (!cursor.isInHostName) {
      return undefined;
    }
  }
  return rank;
}

/** Returns the host's matches as lists indexed by rank. A rank without a match has no list. */
function matchHost({ foldedName, hostTable, sessionTables }: HostIndex, terms: readonly string[]) {
  const canListHost =
    terms.length > 0 || sessionTables.every(({ entries }) => entries.length === 0);
  const tables = canListHost ? [...sessionTables, hostTable] : sessionTables;
  const matchesByRank: SearchEntry[][] = [];

  for (const { entries, foldedText, endOffsets } of tables) {
    const cursors = terms.map((term) => ({
      term,
      isInHostName: foldedName.includes(term),
      matchOffset: foldedText.indexOf(term),
    }));
    let startOffset = 0;
    entries.forEach((entry, index) => {
      const endOffset = endOffsets[index] ?? foldedText.length;
      const rank = rankEntry(foldedText, startOffset, endOffset, cursors);
      if (rank !== undefined) {
        (matchesByRank[rank] ??= []).push(entry);
      }
      startOffset = endOffset;
    });
  }
  return matchesByRank;
}

/**
 * Returns the entries that have each of the folded `terms` in their own text or their host's name.
 * A host's entries are adjacent. Hosts, and the entries of a host, are ordered by their best match.
 */
export function findMatches(index: readonly HostIndex[], terms: readonly string[]): SearchEntry[] {
  const listsByBestRank = Object.values(RANKS).map((): SearchEntry[][] => []);
  for (const hostIndex of index) {
    const matchesByRank = matchHost(hostIndex, terms);
    const bestRank = matchesByRank.findIndex(Boolean);
    matchesByRank.forEach((matches) => listsByBestRank[bestRank]?.push(matches));
  }
  // `concat` is much faster than `flat(2)`, which copies element by element.
  return new Array<SearchEntry>().concat(...listsByBestRank.flat());
}
