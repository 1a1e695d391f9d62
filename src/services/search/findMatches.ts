import type { HostIndex, SearchEntry } from './searchIndex';

const RANKS = { wholeName: 0, namePrefix: 1, insideName: 2, elsewhere: 3 };

/** Returns one empty list for each rank, the best first. */
function createRankBuckets(): SearchEntry[][] {
  return Object.values(RANKS).map(() => []);
}

/** Much faster than `flat`, which copies element by element. */
function concatenateBuckets(buckets: SearchEntry[][]): SearchEntry[] {
  return new Array<SearchEntry>().concat(...buckets);
}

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

function filterEntries(entries: readonly SearchEntry[], terms: readonly string[]) {
  return terms.reduce(
    (matches, term) => matches.filter(({ foldedText }) => foldedText.includes(term)),
    entries,
  );
}

function matchHost({ hostEntry, sessionEntries }: HostIndex, terms: readonly string[]) {
  const sessionTerms = terms.filter((term) => !hostEntry.foldedName.includes(term));
  const matches = filterEntries(sessionEntries, sessionTerms);
  const canListHost = terms.length > 0 || matches.length === 0;
  const buckets = createRankBuckets();
  for (const entry of matches.concat(canListHost ? filterEntries([hostEntry], terms) : [])) {
    buckets[rankEntry(entry, terms)]?.push(entry);
  }
  return concatenateBuckets(buckets);
}

/**
 * Returns the entries that have each of the folded `terms` in their own text or their host's name.
 * A host's entries are adjacent. Hosts, and the entries of a host, are ordered by their best match.
 */
export function findMatches(index: readonly HostIndex[], terms: readonly string[]): SearchEntry[] {
  const buckets = createRankBuckets();
  for (const hostIndex of index) {
    const matches = matchHost(hostIndex, terms);
    if (matches[0]) {
      buckets[rankEntry(matches[0], terms)]?.push(...matches);
    }
  }
  return concatenateBuckets(buckets);
}
