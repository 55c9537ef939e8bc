import { useSettings } from "@/hooks/use-settings";
import { countMoreFilters, hasAnyFilter, listItemTypes } from "@/lib/search/filters";
import type { AppId, Contact, SearchFilters, SuiteApp } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectMatchCounts } from "@/store/selectors";
import { filtersChanged, filtersCleared } from "@/store/slices/search-slice";

type AppliedFilters = {
  filters: SearchFilters;
  /** The selected people. */
  contacts: Contact[];
  /** The chips after "All", in the user's order. */
  apps: SuiteApp[];
  /** Null when "All" is selected. */
  selectedAppId: AppId | null;
  matchCounts: Partial<Record<AppId, number>>;
  moreFilterCount: number;
  hasFilters: boolean;
  selectApp: (appId: AppId | null) => void;
  clearFilters: () => void;
};

export function useSearchFilters(): AppliedFilters {
  const dispatch = useStoreDispatch();
  const { orderedApps } = useSettings();
  const filters = useStoreSelector((state) => state.search.criteria.filters);
  const contacts = useStoreSelector((state) => state.search.contacts);
  const matchCounts = useStoreSelector(selectMatchCounts);

  return {
    filters,
    contacts,
    apps: orderedApps,
    selectedAppId: filters.appIds[0] ?? null,
    matchCounts,
    moreFilterCount: countMoreFilters(filters),
    hasFilters: hasAnyFilter(filters),
    selectApp: (appId) => {
      const appIds = appId === null ? [] : [appId];
      const itemType =
        listItemTypes(orderedApps, appIds).find((type) => type === filters.itemType) ?? null;
      dispatch(filtersChanged({ appIds, itemType }));
    },
    clearFilters: () => {
      dispatch(filtersCleared());
    },
  };
}
