import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { FadeInView } from "@/components/atoms/fade-in-view";
import { ResultList } from "@/components/organisms/result-list";
import { opacities, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useHighlightColour } from "@/hooks/use-highlight-colour";
import { useLauncher } from "@/hooks/use-launcher";
import { useSearchActions } from "@/hooks/use-search-actions";
import { useSearchFilters } from "@/hooks/use-search-filters";
import { formatResultCount } from "@/lib/format/counts";
import { getSearchKey } from "@/lib/search/filters";
import type { AppId, ResultGroup, SearchItem } from "@/lib/types";
import { LaunchFallbackSheet } from "@/screens/shared/launch-fallback-sheet";

type SearchResultsProps = {
  /** The query that the items matched. */
  query: string;
  /** Whether `query` is the server's correction of a query that matched nothing. */
  isCorrected: boolean;
  groups: ResultGroup[];
  /** True while `groups` belongs to the previous search. */
  isUpdating: boolean;
  onShowMore: (appId: AppId) => void;
};

export function SearchResults({
  query,
  isCorrected,
  groups,
  isUpdating,
  onShowMore,
}: SearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const highlightColour = useHighlightColour();
  const { filters } = useSearchFilters();
  const { recordSearch } = useSearchActions();
  const launcher = useLauncher();
  const { openItem } = launcher;
  const matchCount = groups.reduce((total, group) => total + group.matchCount, 0);
  useAnnouncement(isUpdating ? null : `${formatResultCount(matchCount)} for ${query}`);

  function handleOpenItem(item: SearchItem): void {
    Keyboard.dismiss();
    recordSearch();
    if (item.previewable)
      navigation.navigate("Preview", { itemId: item.id, itemType: item.type, query });
    else openItem(item);
  }

  return (
    <FadeInView
      aria-busy={isUpdating}
      opacity={isUpdating ? opacities.pressed : 1}
      style={styles.results}
    >
      {isCorrected && (
        <AppText color="textSecondary" style={styles.correction}>
          Showing results for <AppText variant="emphasis">{query}</AppText>
        </AppText>
      )}
      <ResultList
        groups={groups}
        searchKey={getSearchKey({ query, filters })}
        highlightColour={highlightColour}
        onOpenItem={handleOpenItem}
        onShowMore={onShowMore}
      />
      <LaunchFallbackSheet launcher={launcher} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  correction: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
