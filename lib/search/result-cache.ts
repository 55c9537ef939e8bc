import { getCriteriaKey } from "@/lib/search/filters";
import { removeItems } from "@/lib/search/groups";
import type { SearchCriteria, SearchResults } from "@/lib/types";

const MAX_ENTRY_COUNT = 30;
const MAX_BYTE_COUNT = 1_000_000;
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1_000;

type CacheEntry = { results: SearchResults; cachedAt: number; byteCount: number };

/** Newest first. */
export type ResultCache = CacheEntry[];

export function addToCache(cache: ResultCache, results: SearchResults, now: number): ResultCache {
  const key = getCriteriaKey(results.criteria);
  const byteCount = new TextEncoder().encode(JSON.stringify(results)).length;
  const otherEntries = cache.filter((entry) => getCriteriaKey(entry.results.criteria) !== key);
  return pruneCache([{ results, cachedAt: now, byteCount }, ...otherEntries], now);
}

/** Keeps the newest entries that fit the limits on count, size and age. */
export function pruneCache(cache: ResultCache, now: number): ResultCache {
  const retainedEntries: ResultCache = [];
  let totalByteCount = 0;
  for (const entry of cache) {
    // The absolute value also expires entries that were written while the clock was ahead.
    const isExpired = Math.abs(now - entry.cachedAt) > MAX_AGE_MS;
    if (isExpired || totalByteCount + entry.byteCount > MAX_BYTE_COUNT) continue;
    retainedEntries.push(entry);
    totalByteCount += entry.byteCount;
  }
  return retainedEntries.slice(0, MAX_ENTRY_COUNT);
}

export function findInCache(cache: ResultCache, criteria: SearchCriteria): SearchResults | null {
  const key = getCriteriaKey(criteria);
  return cache.find((entry) => getCriteriaKey(entry.results.criteria) === key)?.results ?? null;
}

export function removeItemFromCache(cache: ResultCache, itemId: string): ResultCache {
  return cache.map((entry) => {
    const { criteria, response } = entry.results;
    const groups = response.groups.map((group) => removeItems(group, [itemId]));
    return { ...entry, results: { criteria, response: { ...response, groups } } };
  });
}
