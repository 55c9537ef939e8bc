import { onlineManager } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { useSettings } from "@/hooks/use-settings";
import { markSavedSearchAsRun } from "@/lib/saved-searches";
import type { RecentSearch, SavedSearch } from "@/lib/types";
import { useStoreDispatch } from "@/store/hooks";
import { searchOpened } from "@/store/slices/search-slice";
import { openNewSearch, recordCurrentSearch } from "@/store/thunks/search";

type SearchActions = {
  /** Resets Search to an empty query in the default app. */
  startSearch: () => void;
  runSavedSearch: (savedSearch: SavedSearch) => void;
  runRecentSearch: (recentSearch: RecentSearch) => void;
  /** Adds the current search to the history, if the user keeps one. */
  recordSearch: () => void;
};

export function useSearchActions(): SearchActions {
  const scope = useAccountScope();
  const dispatch = useStoreDispatch();
  const { defaultAppId, keepHistory } = useSettings().settings;

  function recordSearch(): void {
    if (keepHistory) dispatch(recordCurrentSearch());
  }

  return {
    startSearch: () => dispatch(openNewSearch(defaultAppId)),
    runSavedSearch: (savedSearch) => {
      dispatch(searchOpened(savedSearch));
      if (onlineManager.isOnline()) void markSavedSearchAsRun(scope, savedSearch);
    },
    runRecentSearch: (recentSearch) => {
      dispatch(searchOpened(recentSearch));
      recordSearch();
    },
    recordSearch,
  };
}
