import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/atoms/button";
import { FadeInView } from "@/components/atoms/fade-in-view";
import { LoadFailureView } from "@/components/molecules/load-failure-view";
import { StatusView } from "@/components/molecules/status-view";
import { FilePreview, FilePreviewSkeleton } from "@/components/organisms/file-preview";
import { TextPreview, TextPreviewSkeleton } from "@/components/organisms/text-preview";
import { showErrorToast } from "@/components/organisms/toast-host";
import { spacing } from "@/constants/theme";
import { useCatalogue } from "@/hooks/use-catalogue";
import { useHighlightColour } from "@/hooks/use-highlight-colour";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useLauncher } from "@/hooks/use-launcher";
import { usePreview } from "@/hooks/use-preview";
import { useShare } from "@/hooks/use-share";
import { useThumbnail } from "@/hooks/use-thumbnail";
import type { ItemPreview, ItemType, SearchItem } from "@/lib/types";
import { LaunchFallbackSheet } from "@/screens/shared/launch-fallback-sheet";
import { PushedScreen } from "@/screens/shared/pushed-screen";

/** Presented as files. Every other type is presented as text. */
const FILE_ITEM_TYPES: ItemType[] = ["file", "image", "document", "spreadsheet", "presentation"];

export type PreviewParams = {
  itemId: string;
  /** Selects the skeleton's shape before the item has loaded. */
  itemType: ItemType;
  /** The query whose terms are highlighted. */
  query: string;
};

export function PreviewScreen({ route }: StaticScreenProps<PreviewParams>): ReactElement {
  const { itemId, itemType, query } = route.params;
  const navigation = useNavigation();
  const { state, retry } = usePreview(itemId, query);

  return (
    <PushedScreen title="Preview">
      {state.status === "loading" &&
        (FILE_ITEM_TYPES.includes(itemType) ? <FilePreviewSkeleton /> : <TextPreviewSkeleton />)}
      {(state.status === "offline" || state.status === "failed") && (
        <LoadFailureView status={state.status} subject="this preview" onRetry={retry} />
      )}
      {state.status === "unavailable" && (
        <StatusView
          icon="fileMissing"
          title="This item is no longer available."
          message="It was deleted, or it's no longer shared with you."
          action={{ label: "Back to results", onPress: navigation.goBack }}
        />
      )}
      {state.status === "ready" && (
        <FadeInView style={styles.fill}>
          <PreviewBody preview={state.preview} />
          <PreviewActions item={state.preview.item} />
        </FadeInView>
      )}
    </PushedScreen>
  );
}

function PreviewBody({ preview }: { preview: ItemPreview }): ReactElement {
  const { apps } = useCatalogue();
  const highlightColour = useHighlightColour();
  const thumbnail = useThumbnail(preview.item);
  const appName = apps.find((app) => app.id === preview.item.appId)?.name ?? "";
  const previewProps = { preview, appName, highlightColour };

  return FILE_ITEM_TYPES.includes(preview.item.type) ? (
    <FilePreview {...previewProps} thumbnail={thumbnail} />
  ) : (
    <TextPreview {...previewProps} />
  );
}

function PreviewActions({ item }: { item: SearchItem }): ReactElement {
  const insets = useSafeAreaInsets();
  const isSideBySide = !useIsLargeText();
  const launcher = useLauncher();
  const { canShare, share } = useShare(item);

  function handleShare(): void {
    share().catch(() => showErrorToast("Couldn't share the link."));
  }

  return (
    <View
      style={[
        styles.actions,
        isSideBySide && styles.actionRow,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {canShare && (
        <Button
          label="Share link"
          tone="neutral"
          leadingIcon="share"
          onPress={handleShare}
          style={isSideBySide && styles.fill}
        />
      )}
      <Button
        label="Open in app"
        trailingIcon="external"
        onPress={() => launcher.openItem(item)}
        style={isSideBySide && styles.fill}
      />
      <LaunchFallbackSheet launcher={launcher} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  actionRow: { flexDirection: "row" },
});
