import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ScreenBanner } from "@/components/molecules/banner";
import { Hint } from "@/components/molecules/hint";
import { LoadFailureView } from "@/components/molecules/load-failure-view";
import { PullToRefresh } from "@/components/molecules/pull-to-refresh";
import { RowListSkeleton } from "@/components/molecules/row-skeleton";
import { StatusView } from "@/components/molecules/status-view";
import { TabTitle } from "@/components/molecules/tab-title";
import { EditableSavedSearchRow } from "@/components/organisms/editable-saved-search-row";
import { RenameDialog } from "@/components/organisms/rename-dialog";
import { ScreenLayout } from "@/components/organisms/screen-layout";
import { showConfirmationToast, showErrorToast } from "@/components/organisms/toast-host";
import { playLightHaptic } from "@/components/ui/haptics";
import { MAX_SAVED_SEARCH_COUNT } from "@/constants/limits";
import { spacing } from "@/constants/theme";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useOpenSearch } from "@/hooks/use-open-search";
import { useSavedSearches } from "@/hooks/use-saved-searches";
import { formatCounter } from "@/lib/format/counts";
import { formatError } from "@/lib/format/errors";
import type { SavedSearch } from "@/lib/types";
import { showDeletionToast } from "@/screens/shared/show-deletion-toast";

export function SavedSearchesScreen(): ReactElement {
  const { status, savedSearches, refresh } = useSavedSearches();
  const hasSavedSearches = savedSearches.length > 0;

  return (
    <ScreenLayout>
      <TabTitle
        title="Saved searches"
        counter={
          hasSavedSearches ? formatCounter(savedSearches.length, MAX_SAVED_SEARCH_COUNT) : undefined
        }
      />
      {status === "loading" && (
        <View style={styles.content}>
          <RowListSkeleton label="Loading your saved searches" />
        </View>
      )}
      {(status === "offline" || status === "failed") && (
        <LoadFailureView status={status} subject="your saved searches" onRetry={refresh} />
      )}
      {status === "ready" && (hasSavedSearches ? <SavedSearchList /> : <NoSavedSearches />)}
    </ScreenLayout>
  );
}

function NoSavedSearches(): ReactElement {
  const { openNewSearch } = useOpenSearch();

  return (
    <StatusView
      icon="star"
      title="No saved searches yet"
      message="Tap the star beside any search to keep it here, filters included."
      action={{ label: "Start a search", onPress: openNewSearch }}
    />
  );
}

function SavedSearchList(): ReactElement {
  const { apps } = useCatalogue();
  const { savedSearches, newMatchCounts, canEdit, refresh, rename, remove, restore } =
    useSavedSearches();
  const { openSavedSearch } = useOpenSearch();
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [renameTarget, setRenameTarget] = useState<SavedSearch | null>(null);

  async function handleRename(savedSearch: SavedSearch, name: string): Promise<void> {
    const renamedSearch = await rename(savedSearch, name);
    setRenameTarget(null);
    showConfirmationToast(`Renamed to “${renamedSearch.name}”`);
  }

  async function handleDelete(savedSearch: SavedSearch): Promise<void> {
    playLightHaptic();
    try {
      await remove(savedSearch);
      showDeletionToast(savedSearch, restore);
    } catch (error) {
      showErrorToast(formatError(error));
    }
  }

  return (
    <>
      {!canEdit && (
        <ScreenBanner icon="offline" message="You're offline. Reconnect to edit these." />
      )}
      <FlatList
        testID="saved-search-list"
        data={savedSearches}
        renderItem={({ item }) => (
          <EditableSavedSearchRow
            savedSearch={item}
            apps={apps}
            newMatchCount={newMatchCounts[item.id]}
            canEdit={canEdit}
            isOpen={item.id === openRowId}
            onOpen={() => setOpenRowId(item.id)}
            onClose={() => setOpenRowId((rowId) => (rowId === item.id ? null : rowId))}
            onPress={() => openSavedSearch(item)}
            onRename={() => setRenameTarget(item)}
            onDelete={() => handleDelete(item)}
          />
        )}
        ListFooterComponent={
          canEdit ? <Hint>Swipe a search left to rename or delete it.</Hint> : null
        }
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        contentContainerStyle={styles.content}
      />
      {renameTarget && (
        <RenameDialog
          initialName={renameTarget.name}
          onSave={(name) => handleRename(renameTarget, name)}
          onCancel={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
