import { useEffect } from "react";

import { useSettings } from "@/hooks/use-settings";
import type { RecentSearch } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { historyCleared, recentSearchRemoved } from "@/store/slices/history-slice";

type RecentSearches = {
  /** Newest first. */
  recentSearches: RecentSearch[];
  remove: (recentSearch: RecentSearch) => void;
  clear: () => void;
};

export function useRecentSearches(): RecentSearches {
  const dispatch = useStoreDispatch();
  const { keepHistory } = useSettings().settings;
  const history = useStoreSelector((state) => state.history);

  // History can also be turned off from the user's other phone.
  useEffect(() => {
    if (!keepHistory) dispatch(historyCleared());
  }, [dispatch, keepHistory]);

  return {
    recentSearches: keepHistory ? history : [],
    remove: (recentSearch) => {
      dispatch(recentSearchRemoved(recentSearch));
    },
    clear: () => {
      dispatch(historyCleared());
    },
  };
}
