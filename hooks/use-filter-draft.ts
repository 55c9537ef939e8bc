import { useState } from "react";

import { useCatalogue } from "@/hooks/use-catalogue";
import { EMPTY_FILTERS, isDateRangeInvalid, listItemTypes } from "@/lib/search/filters";
import type { ItemType, SearchFilters, SortOrder } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { DEFAULT_SORT, filtersChanged, sortChanged } from "@/store/slices/search-slice";

type FilterDraft = Omit<SearchFilters, "appIds" | "contactIds"> & { sort: SortOrder };

type FilterForm = {
  draft: FilterDraft;
  update: (changes: Partial<FilterDraft>) => void;
  /** The types that the selected app has. */
  itemTypes: ItemType[];
  isRangeInvalid: boolean;
  reset: () => void;
  /** Returns false, and applies nothing, while the date range is invalid. */
  apply: () => boolean;
};

/** Edits a copy of the filters that were applied when the calling component mounted. */
export function useFilterDraft(): FilterForm {
  const dispatch = useStoreDispatch();
  const { apps } = useCatalogue();
  const criteria = useStoreSelector((state) => state.search.criteria);
  const [draft, setDraft] = useState(createDraft(criteria.filters, criteria.sort));
  const isRangeInvalid = isDateRangeInvalid(draft);

  return {
    draft,
    update: (changes) => setDraft((current) => ({ ...current, ...changes })),
    itemTypes: listItemTypes(apps, criteria.filters.appIds),
    isRangeInvalid,
    reset: () => setDraft(createDraft(EMPTY_FILTERS, DEFAULT_SORT)),
    apply: () => {
      if (isRangeInvalid) return false;
      const { sort, ...filters } = draft;
      dispatch(filtersChanged(filters));
      dispatch(sortChanged(sort));
      return true;
    },
  };
}

function createDraft(
  { dateRange, from, to, itemType, ownedByMe }: SearchFilters,
  sort: SortOrder,
): FilterDraft {
  return { dateRange, from, to, itemType, ownedByMe, sort };
}
