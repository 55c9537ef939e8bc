import { getSearchKey } from "@/lib/search/filters";

it.each([
  ["the order of contacts", { contactIds: ["a", "b"] }, { contactIds: ["b", "a"] }],
  ["dates outside a custom range", { dateRange: "d7", from: "2027-01-04" }, { dateRange: "d7" }],
  ["a custom range with no dates", { dateRange: "custom" }, { dateRange: "any" }],
])("ignores %s when it compares searches", (_, filters, equalFilters) => {
  expect(getSearchKey({ query: "budget", filters })).toBe(
    getSearchKey({ query: "budget", filters: equalFilters }),
  );
});
