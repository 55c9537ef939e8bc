import { type ReactElement, useEffect, useRef } from "react";
import { FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/atoms/app-text";
import { GroupHeading } from "@/components/molecules/group-heading";
import { ResultGroupFooter } from "@/components/molecules/result-group-footer";
import { ResultRow } from "@/components/molecules/result-row";
import { spacing } from "@/constants/theme";
import { formatMatchCount, formatResultCount } from "@/lib/format/counts";
import type { AppId, HighlightColour, ResultGroup, SearchItem } from "@/lib/types";

const INITIAL_ENTRY_COUNT = 12;

type ListEntry =
  | { kind: "heading" | "footer"; key: string; group: ResultGroup }
  | { kind: "item"; key: string; item: SearchItem; isFirst: boolean };

function listGroupEntries(group: ResultGroup): ListEntry[] {
  return [
    { kind: "heading", key: `heading-${group.app.id}`, group },
    ...group.items.map((item, index): ListEntry => ({
      kind: "item",
      key: item.id,
      item,
      isFirst: index === 0,
    })),
    { kind: "footer", key: `footer-${group.app.id}`, group },
  ];
}

type ResultListProps = {
  groups: ResultGroup[];
  /** Identifies the query and its filters. The list returns to the top when it changes. */
  searchKey: string;
  highlightColour: HighlightColour | null;
  onOpenItem: (item: SearchItem) => void;
  onShowMore: (appId: AppId) => void;
};

/** Results as one virtualised list, drawn as one card for each app. */
export function ResultList({
  groups,
  searchKey,
  highlightColour,
  onOpenItem,
  onShowMore,
}: ResultListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<ListEntry>>(null);
  // A new sort order changes the first item and not the key.
  const firstItemId = groups[0]?.items[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey, firstItemId]);

  function renderEntry({ item: entry }: ListRenderItemInfo<ListEntry>): ReactElement {
    switch (entry.kind) {
      case "heading":
        return <ResultGroupHeading group={entry.group} />;
      case "item":
        return (
          <ResultRow
            item={entry.item}
            isFirst={entry.isFirst}
            highlightColour={highlightColour}
            onPress={onOpenItem}
          />
        );
      case "footer":
        return <ResultGroupFooter group={entry.group} onShowMore={onShowMore} />;
    }
  }

  return (
    <FlatList
      ref={listRef}
      testID="result-list"
      data={groups.flatMap(listGroupEntries)}
      renderItem={renderEntry}
      initialNumToRender={INITIAL_ENTRY_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    />
  );
}

function ResultGroupHeading({ group: { app, matchCount } }: { group: ResultGroup }): ReactElement {
  return (
    <GroupHeading
      testID="result-group-heading"
      title={app.name}
      accessory={
        <AppText aria-label={formatResultCount(matchCount)} variant="numeric" color="textSecondary">
          {formatMatchCount(matchCount)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The first heading needs less space above it than the later ones.
  content: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
