import { useState } from "react";

import { useAccountScope } from "@/contexts/account-scope-context";
import { useSettings } from "@/hooks/use-settings";
import {
  buildResultGroups,
  joinPages,
  type GroupExtension,
  type GroupExtensions,
} from "@/lib/search/groups";
import type { AppId, ResultGroup, SearchResults } from "@/lib/types";
import { useStoreSelector } from "@/store/hooks";
import { selectOrganisationId } from "@/store/selectors";

const SHOW_MORE_PAGE_SIZE = 20;

type Paging = {
  /** The first pages that `extensions` continue. */
  results: SearchResults | null;
  extensions: GroupExtensions;
};

/** Orders the groups of `results`, and adds the pages that "Show more" loads. */
export function useResultGroups(results: SearchResults | null): {
  groups: ResultGroup[];
  showMore: (appId: AppId) => void;
} {
  const { api } = useAccountScope();
  const { orderedApps } = useSettings();
  const orgId = useStoreSelector(selectOrganisationId);
  const unavailableItemIds = useStoreSelector((state) => state.search.unavailableItemIds);
  const [paging, setPaging] = useState<Paging>({ results, extensions: {} });
  if (paging.results !== results) setPaging({ results, extensions: {} });
  const { extensions } = paging;

  /** Ignores a page that arrives after other results have replaced `results`. */
  function setExtension(appId: AppId, extension: GroupExtension): void {
    setPaging((current) =>
      current.results === results
        ? { results, extensions: { ...current.extensions, [appId]: extension } }
        : current,
    );
  }

  function showMore(appId: AppId): void {
    const firstPage = results?.response.groups.find((group) => group.appId === appId);
    if (!results || !firstPage || extensions[appId]?.moreStatus === "loading") return;

    const { criteria, response } = results;
    const items = extensions[appId]?.items ?? [];
    setExtension(appId, { items, moreStatus: "loading" });
    api
      .search({
        query: response.correctedQuery ?? criteria.query,
        filters: { ...criteria.filters, appIds: [appId] },
        sort: criteria.sort,
        orgId,
        limit: SHOW_MORE_PAGE_SIZE,
        offset: joinPages(firstPage, extensions, unavailableItemIds).items.length,
      })
      .then(
        ({ groups: [page] }) =>
          setExtension(appId, {
            items: [...items, ...(page?.items ?? [])],
            moreStatus: page?.hasMore ? "available" : "none",
          }),
        () => setExtension(appId, { items, moreStatus: "failed" }),
      );
  }

  return {
    groups: results
      ? buildResultGroups(results.response, extensions, orderedApps, unavailableItemIds)
      : [],
    showMore,
  };
}
