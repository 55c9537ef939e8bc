import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { Avatar } from "@/components/atoms/avatar";
import { Card } from "@/components/atoms/card";
import { HighlightedText } from "@/components/atoms/highlighted-text";
import { Skeleton, SkeletonBlock } from "@/components/atoms/skeleton";
import { Hint } from "@/components/molecules/hint";
import { Icon } from "@/components/ui/icon";
import { appIconSizes, avatarSizes, iconSizes, radii, spacing } from "@/constants/theme";
import { formatCommentCount } from "@/lib/format/counts";
import { formatDateTime } from "@/lib/format/dates";
import { splitHighlights, splitParagraphs } from "@/lib/format/highlights";
import { ITEM_TYPE_LABELS } from "@/lib/format/labels";
import type { HighlightColour, ItemPreview } from "@/lib/types";

/** A longer title is set smaller, so that the text starts on the first screen. */
const MAX_LARGE_TITLE_LENGTH = 48;
const SKELETON_LINE_WIDTHS = ["100%", "94%", "98%", "60%", "97%", "92%", "40%"] as const;

export type PreviewProps = {
  preview: ItemPreview;
  appName: string;
  highlightColour: HighlightColour | null;
};

/** A post, or any other item that is read as text. Paragraphs are virtualised. */
export function TextPreview({ preview, appName, highlightColour }: PreviewProps): ReactElement {
  return (
    <FlatList
      data={splitParagraphs(splitHighlights(preview.body, preview.bodyHighlights))}
      renderItem={({ item: segments }) => (
        <HighlightedText
          selectable
          variant="article"
          segments={segments}
          highlightColour={highlightColour}
          style={styles.paragraph}
        />
      )}
      ListHeaderComponent={
        <TextPreviewHeader preview={preview} appName={appName} highlightColour={highlightColour} />
      }
      ListEmptyComponent={<Hint icon="info">This item has no text.</Hint>}
      ListFooterComponent={
        preview.isTruncated ? (
          <Hint icon="info">The preview ends here. Open it in its app to read the rest.</Hint>
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

function TextPreviewHeader({
  preview: { item },
  appName,
  highlightColour,
}: PreviewProps): ReactElement {
  return (
    <View style={styles.stack}>
      <View style={styles.row}>
        <AppIcon appId={item.appId} size={appIconSizes.inline} />
        <AppText variant="overline" color="textSecondary" style={styles.shrinkable}>
          {`${appName} ${ITEM_TYPE_LABELS[item.type].toLowerCase()}`}
        </AppText>
      </View>
      <HighlightedText
        role="heading"
        variant={item.title.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "largeTitle"}
        segments={splitHighlights(item.title, item.titleHighlights)}
        highlightColour={highlightColour}
      />
      <View style={[styles.row, styles.byline]}>
        <View accessible style={[styles.row, styles.author]}>
          <Avatar name={item.ownerName} />
          <View style={styles.shrinkable}>
            <AppText variant="rowTitle" style={styles.authorName}>
              {item.ownerName}
            </AppText>
            <AppText variant="numeric" color="textSecondary">
              {/* Without the prefix, this would read as the time at which an event starts. */}
              {item.type === "event" && "Updated "}
              {formatDateTime(item.modifiedAt)}
            </AppText>
          </View>
        </View>
        {item.commentCount !== null && (
          <Card style={[styles.row, styles.comments]}>
            <Icon name="comment" size={iconSizes.small} />
            <AppText variant="control">{formatCommentCount(item.commentCount)}</AppText>
          </Card>
        )}
      </View>
    </View>
  );
}

export function TextPreviewSkeleton(): ReactElement {
  return (
    <Skeleton label="Loading the preview" style={[styles.content, styles.stack]}>
      <SkeletonBlock width="40%" height={appIconSizes.inline} />
      <SkeletonBlock width="85%" height={34} />
      <View style={[styles.row, styles.author]}>
        <SkeletonBlock width={avatarSizes.medium} height={avatarSizes.medium} radius={radii.full} />
        <SkeletonBlock width="35%" />
      </View>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  stack: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  byline: { flexWrap: "wrap", justifyContent: "space-between" },
  author: { gap: spacing.md, maxWidth: "100%" },
  authorName: { textAlign: "left" },
  comments: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
  },
  shrinkable: { flexShrink: 1 },
  paragraph: { paddingTop: spacing.lg },
});
