import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { Badge } from "@/components/atoms/badge";
import { DisclosureIndicator } from "@/components/atoms/disclosure-indicator";
import { ListRow, type ListRowProps } from "@/components/molecules/list-row";
import { appIconSizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatNewMatchCount } from "@/lib/format/counts";
import { formatFilterSummary } from "@/lib/format/filters";
import { ALL_APPS_LABEL } from "@/lib/format/labels";
import { joinDetails, joinLabels } from "@/lib/format/lists";
import type { SavedSearch, SuiteApp } from "@/lib/types";

export type SavedSearchRowProps = Pick<
  ListRowProps,
  "accessibilityActions" | "onAccessibilityAction" | "onLongPress"
> & {
  savedSearch: SavedSearch;
  /** Supplies the app names in the summary. */
  apps: SuiteApp[];
  newMatchCount: number | undefined;
  onPress: () => void;
};

export function SavedSearchRow({
  savedSearch,
  apps,
  newMatchCount,
  ...rowProps
}: SavedSearchRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 4 : 2;
  const summary = joinDetails(
    `“${savedSearch.query}”`,
    formatFilterSummary(savedSearch, apps) || ALL_APPS_LABEL,
  );
  const newMatchLabel = formatNewMatchCount(newMatchCount);

  return (
    <ListRow
      testID="saved-search"
      aria-label={joinLabels(savedSearch.name, summary, newMatchLabel)}
      leading={<AppIcon appId={savedSearch.filters.appIds[0] ?? "all"} size={appIconSizes.row} />}
      trailing={
        newMatchLabel && !isLargeText ? <Badge label={newMatchLabel} /> : <DisclosureIndicator />
      }
      style={styles.row}
      {...rowProps}
    >
      <AppText variant="rowTitle" numberOfLines={lineCount} style={styles.text}>
        {savedSearch.name}
      </AppText>
      <AppText color="textSecondary" numberOfLines={lineCount} style={styles.text}>
        {summary}
      </AppText>
      {newMatchLabel !== undefined && isLargeText && (
        <View style={styles.stackedBadge}>
          <Badge label={newMatchLabel} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Keeps right-to-left text beside the icon.
  text: { textAlign: "left" },
  stackedBadge: { alignSelf: "flex-start", paddingTop: spacing.xs },
  row: { paddingVertical: spacing.md },
});
