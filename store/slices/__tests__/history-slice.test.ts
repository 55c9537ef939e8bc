import { EMPTY_FILTERS } from "@/lib/search/filters";
import { historySlice, searchRecorded } from "@/store/slices/history-slice";

function recordSearches(searches) {
  return searches
    .map((search) =>
      searchRecorded({
        filters: EMPTY_FILTERS,
        contacts: [],
        runAt: "2027-01-09T09:41:00Z",
        ...search,
      }),
    )
    .reduce(historySlice.reducer, []);
}

it("keeps the last 20 searches", () => {
  const history = recordSearches(
    Array.from({ length: 21 }, (_, index) => ({ query: `query ${index}` })),
  );

  expect(history).toHaveLength(20);
  expect(history.at(-1).query).toBe("query 1");
});

it("moves a repeated search to the top", () => {
  const history = recordSearches([{ query: "budget" }, { query: "roadmap" }, { query: "budget" }]);

  expect(history.map(({ query }) => query)).toEqual(["budget", "roadmap"]);
});

it("keeps one entry for each set of filters of a query", () => {
  const history = recordSearches([
    { query: "budget" },
    { query: "budget", filters: { ...EMPTY_FILTERS, ownedByMe: true } },
  ]);

  expect(history).toHaveLength(2);
});
