import type { HostIndex, SearchEntry } from './searchIndex';

const RANKS = { wholeName: 0, namePrefix: 1, insideName: 2, elsewhere: 3 };

function rankEntry({ foldedName }: SearchEntry, terms: readonly string[]): number {
  let rank = RANKS.elsewhere;
  for (const term of terms) {
    if (foldedName === term) {
      return RANKS.wholeName;
    }
    const index = foldedName.indexOf(term);
    if (index >= 0) {
      rank = Math.min(rank, index === 0 ? RANKS.namePrefix : RANKS.insideName);
    }
  }
  return rank;
}

function hasEveryTerm({ foldedText }: SearchEntry, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

/** Returns the host's matches as lists indexed by rank. A rank without a match has no list. */
function matchHost({ hostEntry, sessionEntries }: HostIndex, terms: readonly string[]) {
  const sessionTerms = terms.filter((term) => !hostEntry.foldedName.includes(term));
  const matchesByRank: SearchEntry[][] = [];
  const addMatch = (entry: SearchEntry) =>
    (matchesByRank[rankEntry(entry, terms)] ??= []).push(entry);

  for (const entry of sessionEntries) {
    if (hasEveryTerm(entry, sessionTerms)) {
      addMatch(entry);
    }
  }
  const canListHost = terms.length > 0 || sessionEntries.length === 0;
  if (canListHost && hasEveryTerm(hostEntry, terms)) {
    addMatch(hostEntry);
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
