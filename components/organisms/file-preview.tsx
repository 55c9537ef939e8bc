import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { HighlightedText } from "@/components/atoms/highlighted-text";
import { Skeleton, SkeletonBlock } from "@/components/atoms/skeleton";
import { DetailList } from "@/components/molecules/detail-list";
import { FileCover, FileCoverSkeleton } from "@/components/molecules/file-cover";
import type { PreviewProps } from "@/components/organisms/text-preview";
import { appIconSizes, radii, spacing } from "@/constants/theme";
import { formatDateTime } from "@/lib/format/dates";
import { formatFileSize, formatFileType } from "@/lib/format/files";
import { splitHighlights } from "@/lib/format/highlights";
import type { ThumbnailState } from "@/lib/types";

type FilePreviewProps = PreviewProps & { thumbnail: ThumbnailState };

export function FilePreview({
  preview,
  appName,
  highlightColour,
  thumbnail,
}: FilePreviewProps): ReactElement {
  const { item } = preview;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <FileCover preview={preview} thumbnail={thumbnail} highlightColour={highlightColour} />
      <View style={styles.titleRow}>
        <AppIcon appId={item.appId} size={appIconSizes.row} />
        <View style={styles.title}>
          <HighlightedText
            selectable
            role="heading"
            variant="heading"
            segments={splitHighlights(item.title, item.titleHighlights)}
            highlightColour={highlightColour}
          />
          <AppText variant="overline" color="textSecondary">
            {appName}
          </AppText>
        </View>
      </View>
      <DetailList
        details={{
          Type: formatFileType(item),
          Size: item.fileSize === null ? null : formatFileSize(item.fileSize),
          Owner: item.ownerName,
          Modified: formatDateTime(item.modifiedAt),
        }}
      />
    </ScrollView>
  );
}

export function FilePreviewSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the preview" style={styles.content}>
      <FileCoverSkeleton />
      <View style={styles.titleRow}>
        <SkeletonBlock width={appIconSizes.row} height={appIconSizes.row} radius={radii.row} />
        <SkeletonBlock width="55%" height={20} />
      </View>
      <SkeletonBlock height={160} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
