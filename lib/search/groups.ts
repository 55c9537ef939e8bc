import { MAX_EXACT_MATCH_COUNT } from "@/constants/limits";
import type { AppId, ResultGroup, SearchItem, SearchResponse, SuiteApp } from "@/lib/types";

type ResponseGroup = SearchResponse["groups"][number];

/** What "Show more" has loaded for one app. */
export type GroupExtension = Pick<ResultGroup, "items" | "moreStatus">;

export type GroupExtensions = Partial<Record<AppId, GroupExtension>>;

export function removeItems(group: ResponseGroup, itemIds: string[]): ResponseGroup {
  const items = group.items.filter((item) => !itemIds.includes(item.id));
  const removedCount = group.items.length - items.length;
  const isCapped = group.matchCount > MAX_EXACT_MATCH_COUNT;
  return {
    ...group,
    items,
    matchCount: isCapped ? group.matchCount : group.matchCount - removedCount,
  };
}

/**
 * Joins a group's pages. An item repeats when the index changed between two pages, and stays
 * repeated here, so that `items.length` is the offset of the next page.
 */
export function joinPages(
  group: ResponseGroup,
  extensions: GroupExtensions,
  unavailableItemIds: string[],
): ResponseGroup {
  const items = [...group.items, ...(extensions[group.appId]?.items ?? [])];
  return removeItems({ ...group, items }, unavailableItemIds);
}

/** Returns the groups to show, in the order of `apps`. Items keep their object identity. */
export function buildResultGroups(
  response: SearchResponse,
  extensions: GroupExtensions,
  apps: SuiteApp[],
  unavailableItemIds: string[],
): ResultGroup[] {
  return apps.flatMap((app) => {
    const firstPage = response.groups.find((group) => group.appId === app.id);
    if (!firstPage) return [];
    const { items, matchCount, hasMore } = joinPages(firstPage, extensions, unavailableItemIds);
    const moreStatus = extensions[app.id]?.moreStatus ?? (hasMore ? "available" : "none");
    if (items.length === 0 && moreStatus === "none") return [];
    return [{ app, matchCount, items: deduplicateById(items), moreStatus }];
  });
}

function deduplicateById(items: SearchItem[]): SearchItem[] {
  const itemsById = new Map<string, SearchItem>();
  for (const item of items) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return Array.from(itemsById.values());
}
