import { useNavigation } from "@react-navigation/native";

import { useSearchActions } from "@/hooks/use-search-actions";
import type { SavedSearch } from "@/lib/types";

type SearchOpeners = {
  openNewSearch: () => void;
  openSavedSearch: (savedSearch: SavedSearch) => void;
};

/** Sets the search state, then navigates to the Search screen. */
export function useOpenSearch(): SearchOpeners {
  const navigation = useNavigation();
  const { startSearch, runSavedSearch } = useSearchActions();

  function openNewSearch(): void {
    startSearch();
    navigation.navigate("Search", { autoFocus: true });
  }

  function openSavedSearch(savedSearch: SavedSearch): void {
    runSavedSearch(savedSearch);
    navigation.navigate("Search", { autoFocus: false });
  }

  return { openNewSearch, openSavedSearch };
}
