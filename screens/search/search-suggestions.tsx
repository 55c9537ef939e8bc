import type { ReactElement } from "react";
import { Keyboard } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { TextButton } from "@/components/atoms/text-button";
import { Hint } from "@/components/molecules/hint";
import { RecentSearchRow } from "@/components/molecules/recent-search-row";
import { RowGroup } from "@/components/molecules/row-group";
import { SavedSearchRow } from "@/components/molecules/saved-search-row";
import { StatusView } from "@/components/molecules/status-view";
import { ScreenScrollView } from "@/components/organisms/screen-layout";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useRecentSearches } from "@/hooks/use-recent-searches";
import { useSavedSearches } from "@/hooks/use-saved-searches";
import { useSearchActions } from "@/hooks/use-search-actions";
import { formatFilterSummary } from "@/lib/format/filters";
import { getSearchKey } from "@/lib/search/filters";
import type { RecentSearch, SavedSearch } from "@/lib/types";

/** What an empty query shows: recent searches, saved searches and the query syntax. */
export function SearchSuggestions(): ReactElement {
  const hasRecentSearches = useRecentSearches().recentSearches.length > 0;
  const hasSavedSearches = useSavedSearches().savedSearches.length > 0;

  if (!hasRecentSearches && !hasSavedSearches)
    return (
      <StatusView icon="search" title="One search for every app" message={<SyntaxDescription />} />
    );

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {hasRecentSearches && <RecentSearchGroup />}
      {hasSavedSearches && <SavedSearchGroup />}
      <Hint>
        <SyntaxDescription />
      </Hint>
    </ScreenScrollView>
  );
}

export function OfflineSuggestions(): ReactElement {
  const { savedSearches } = useSavedSearches();

  if (savedSearches.length === 0)
    return (
      <StatusView
        icon="star"
        title="No saved searches yet"
        message="Search works again as soon as you reconnect."
      />
    );

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <SavedSearchGroup />
    </ScreenScrollView>
  );
}

function SyntaxDescription(): ReactElement {
  return (
    <>
      Use <AppText variant="code">&quot;quotes&quot;</AppText> for an exact phrase, and{" "}
      <AppText variant="code">-word</AppText> to leave a word out.
    </>
  );
}

function RecentSearchGroup(): ReactElement {
  const { apps } = useCatalogue();
  const { recentSearches, remove, clear } = useRecentSearches();
  const { runRecentSearch } = useSearchActions();

  function handleRun(recentSearch: RecentSearch): void {
    Keyboard.dismiss();
    runRecentSearch(recentSearch);
  }

  return (
    <RowGroup
      title="Recent"
      accessory={
        <TextButton label="Clear" accessibilityLabel="Clear recent searches" onPress={clear} />
      }
    >
      {recentSearches.map((recentSearch) => (
        <RecentSearchRow
          key={getSearchKey(recentSearch)}
          query={recentSearch.query}
          filterSummary={formatFilterSummary(recentSearch, apps)}
          onPress={() => handleRun(recentSearch)}
          onRemove={() => remove(recentSearch)}
        />
      ))}
    </RowGroup>
  );
}

function SavedSearchGroup(): ReactElement {
  const { apps } = useCatalogue();
  const { savedSearches, newMatchCounts } = useSavedSearches();
  const { runSavedSearch } = useSearchActions();

  function handleRun(savedSearch: SavedSearch): void {
    Keyboard.dismiss();
    runSavedSearch(savedSearch);
  }

  return (
    <RowGroup title="Saved searches">
      {savedSearches.map((savedSearch) => (
        <SavedSearchRow
          key={savedSearch.id}
          savedSearch={savedSearch}
          apps={apps}
          newMatchCount={newMatchCounts[savedSearch.id]}
          onPress={() => handleRun(savedSearch)}
        />
      ))}
    </RowGroup>
  );
}
