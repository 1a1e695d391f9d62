import type { HostIndex, SearchEntry } from './searchIndex';

const RANKS = { wholeName: 0, namePrefix: 1, insideName: 2, elsewhere: 3 };

interface Match {
  entry: SearchEntry;
  rank: number;
}

function rankTerm(foldedName: string, term: string): number {
  const index = foldedName.indexOf(term);
  if (index === 0) {
    return foldedName === term ? RANKS.wholeName : RANKS.namePrefix;
  }
  return index > 0 ? RANKS.insideName : RANKS.elsewhere;
}

function rankEntry({ foldedName }: SearchEntry, terms: readonly string[]): number {
  return terms.reduce((rank, term) => Math.min(rank, rankTerm(foldedName, term)), RANKS.elsewhere);
}

function containsAll({ foldedText }: SearchEntry, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

function compareRanks(first: Pick<Match, 'rank'>, second: Pick<Match, 'rank'>): number {
  return first.rank - second.rank;
}

function matchHost({ hostEntry, sessionEntries }: HostIndex, terms: readonly string[]): Match[] {
  const sessionTerms = terms.filter((term) => !hostEntry.foldedName.includes(term));
  const entries = sessionEntries.filter((entry) => containsAll(entry, sessionTerms));
  const isHostListed = terms.length > 0 ? containsAll(hostEntry, terms) : entries.length === 0;
  if (isHostListed) {
    entries.push(hostEntry);
  }
  return entries.map((entry) => ({ entry, rank: rankEntry(entry, terms) })).sort(compareRanks);
}

/**
 * Returns the entries that have each of the folded `terms` in their own text or their host's name.
 * A host's entries are adjacent. Hosts, and the entries of a host, are ordered by their best match.
 */
export function findMatches(index: readonly HostIndex[], terms: readonly string[]): SearchEntry[] {
  return index
    .map((hostIndex) => matchHost(hostIndex, terms))
    .map((matches) => ({ matches, rank: matches[0]?.rank ?? RANKS.elsewhere }))
    .sort(compareRanks)
    .flatMap(({ matches }) => matches.map(({ entry }) => entry));
}
