import type { AppId, ItemType, SearchCriteria, SearchFilters, SuiteApp } from "@/lib/types";

export const EMPTY_FILTERS: SearchFilters = {
  appIds: [],
  contactIds: [],
  dateRange: "any",
  from: null,
  to: null,
  itemType: null,
  ownedByMe: false,
};

/** Gives equal filters one representation: fixed key order, sorted ids, and no unused dates. */
export function normaliseFilters(partialFilters: Partial<SearchFilters>): SearchFilters {
  const filters = { ...EMPTY_FILTERS, ...partialFilters };
  const isCustom = filters.dateRange === "custom";
  const hasDate = filters.from !== null || filters.to !== null;
  return {
    appIds: [...filters.appIds].sort(),
    contactIds: [...filters.contactIds].sort(),
    dateRange: isCustom && !hasDate ? "any" : filters.dateRange,
    from: isCustom ? filters.from : null,
    to: isCustom ? filters.to : null,
    itemType: filters.itemType,
    ownedByMe: filters.ownedByMe,
  };
}

/** Equal for two searches with the same query, ignoring case, and the same filters. */
export function getSearchKey(search: { query: string; filters: Partial<SearchFilters> }): string {
  return JSON.stringify([search.query.toLowerCase(), normaliseFilters(search.filters)]);
}

export function getCriteriaKey(criteria: SearchCriteria): string {
  return `${criteria.sort}:${getSearchKey(criteria)}`;
}

/** Counts the filters that the "More filters" sheet sets. */
export function countMoreFilters({ dateRange, itemType, ownedByMe }: SearchFilters): number {
  return [dateRange !== "any", itemType !== null, ownedByMe].filter(Boolean).length;
}

export function hasAnyFilter(filters: SearchFilters): boolean {
  return filters.appIds.length + filters.contactIds.length + countMoreFilters(filters) > 0;
}

/** Dates are "YYYY-MM-DD", so they compare as strings. */
export function isDateRangeInvalid({
  dateRange,
  from,
  to,
}: Pick<SearchFilters, "dateRange" | "from" | "to">): boolean {
  return dateRange === "custom" && from !== null && to !== null && from > to;
}

/** Returns the types of the apps in `appIds`, or of every app when it is empty. */
export function listItemTypes(apps: SuiteApp[], appIds: AppId[]): ItemType[] {
  const selectedApps = apps.filter((app) => appIds.length === 0 || appIds.includes(app.id));
  return Array.from(new Set(selectedApps.flatMap((app) => app.itemTypes)));
}
