import { EMPTY_FILTERS } from "@/lib/search/filters";
import { addToCache, findInCache, pruneCache } from "@/lib/search/result-cache";

const DAY_MS = 24 * 60 * 60 * 1_000;

function createResults(query: string, title = "") {
  return {
    criteria: { query, filters: EMPTY_FILTERS, sort: "relevance" },
    response: { groups: [{ appId: "mail", items: [{ id: "item", title }] }] },
  };
}

function buildCache(resultsList, now = 0) {
  return resultsList.reduce((cache, results) => addToCache(cache, results, now), []);
}

function listQueries(cache) {
  return cache.map((entry) => entry.results.criteria.query);
}

it("keeps the newest 30 searches", () => {
  const cache = buildCache(
    Array.from({ length: 31 }, (_, index) => createResults(`query ${index}`)),
  );

  expect(cache).toHaveLength(30);
  expect(listQueries(cache)).not.toContain("query 0");
});

it("keeps at most 1 MB, counted in UTF-8 bytes", () => {
  const title = "预".repeat(130_000);

  const cache = buildCache(
    ["first", "second", "third"].map((query) => createResults(query, title)),
  );

  expect(listQueries(cache)).toEqual(["third", "second"]);
});

it("keeps its other entries when one response exceeds 1 MB", () => {
  const cache = buildCache([createResults("small"), createResults("large", "a".repeat(1_000_000))]);

  expect(listQueries(cache)).toEqual(["small"]);
});

it("replaces the entry of a repeated search", () => {
  const latestResults = createResults("budget", "Latest");

  const cache = buildCache([createResults("budget", "Earlier"), latestResults]);

  expect(cache.map((entry) => entry.results)).toEqual([latestResults]);
});

it("drops an entry that was written while the clock was far ahead", () => {
  expect(pruneCache(buildCache([createResults("budget")], 365 * DAY_MS), 0)).toEqual([]);
});

it("finds no entry for the same query with other filters", () => {
  const results = createResults("budget");
  const criteria = { ...results.criteria, filters: { ...EMPTY_FILTERS, ownedByMe: true } };

  expect(findInCache(buildCache([results]), criteria)).toBeNull();
});
