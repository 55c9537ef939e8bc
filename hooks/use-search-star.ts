import { useMutation } from "@tanstack/react-query";

import { SAVED_SEARCH_NAME_LENGTH } from "@/constants/limits";
import { useAccountScope } from "@/contexts/account-scope-context";
import { useSavedSearches } from "@/hooks/use-saved-searches";
import { createSavedSearch } from "@/lib/saved-searches";
import { getSearchKey } from "@/lib/search/filters";
import { truncateCodePoints } from "@/lib/text";
import type { SavedSearch, SearchCriteria } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectQueryLengthError } from "@/store/selectors";
import { commitTypedText } from "@/store/thunks/search";

type ToggleResult = { action: "saved" | "removed"; savedSearch: SavedSearch };

/** `toggle` and `restore` reject with an `ApiError`. */
type SearchStar = {
  /** Whether a search with the same query and filters is saved. */
  isSaved: boolean;
  isEnabled: boolean;
  toggle: () => Promise<ToggleResult>;
  restore: (savedSearch: SavedSearch) => Promise<void>;
};

export function useSearchStar(): SearchStar {
  const scope = useAccountScope();
  const dispatch = useStoreDispatch();
  const { savedSearches, canEdit, remove, restore } = useSavedSearches();
  const criteria = useStoreSelector((state) => state.search.criteria);
  const lengthError = useStoreSelector(selectQueryLengthError);

  const { isPending, mutateAsync } = useMutation({
    mutationFn: async (search: SearchCriteria): Promise<ToggleResult> => {
      const equalSearch = findEqualSearch(savedSearches, search);
      if (equalSearch) {
        await remove(equalSearch);
        return { action: "removed", savedSearch: equalSearch };
      }
      const name = truncateCodePoints(search.query, SAVED_SEARCH_NAME_LENGTH.max).trim();
      return { action: "saved", savedSearch: await createSavedSearch(scope, { ...search, name }) };
    },
  });

  return {
    isSaved: findEqualSearch(savedSearches, criteria) !== undefined,
    isEnabled: canEdit && lengthError === null && !isPending,
    toggle: () => mutateAsync(dispatch(commitTypedText())),
    restore,
  };
}

function findEqualSearch(
  savedSearches: SavedSearch[],
  criteria: SearchCriteria,
): SavedSearch | undefined {
  const key = getSearchKey(criteria);
  return savedSearches.find((savedSearch) => getSearchKey(savedSearch) === key);
}
