import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { HighlightedText } from "@/components/atoms/highlighted-text";
import { Skeleton } from "@/components/atoms/skeleton";
import { TableExcerpt } from "@/components/molecules/table-excerpt";
import { Icon, type IconName } from "@/components/ui/icon";
import { iconSizes, motion, radii, shadows, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { splitHighlights } from "@/lib/format/highlights";
import type {
  HighlightColour,
  ItemPreview,
  ItemType,
  SearchItem,
  ThumbnailState,
} from "@/lib/types";

const COVER_ASPECT_RATIO = 1.12;
const A4_ASPECT_RATIO = 1 / Math.SQRT2;

const ICONS_BY_MIME_TYPE: Record<string, IconName> = {
  "application/pdf": "pdf",
  "application/zip": "archive",
};
const ICONS_BY_ITEM_TYPE: Partial<Record<ItemType, IconName>> = {
  image: "image",
  document: "docs",
  spreadsheet: "sheets",
  presentation: "slides",
};

type FileCoverProps = {
  preview: ItemPreview;
  thumbnail: ThumbnailState;
  highlightColour: HighlightColour | null;
};

/** A file's thumbnail; failing that, the start of its text on a page; failing that, its icon. */
export function FileCover(coverProps: FileCoverProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.cover, { backgroundColor: colors.surfaceVariant }]}>
      <FileCoverContent {...coverProps} />
    </View>
  );
}

export function FileCoverSkeleton(): ReactElement {
  const { colors } = useTheme();

  return <View style={[styles.cover, { backgroundColor: colors.skeleton }]} />;
}

function FileCoverContent({
  preview: { item, body, bodyHighlights },
  thumbnail,
  highlightColour,
}: FileCoverProps): ReactElement {
  const { colors } = useTheme();
  const pageStyle = [styles.portraitPage, styles.textPage, { backgroundColor: colors.page }];

  if (thumbnail.status === "ready") return <ThumbnailImage item={item} uri={thumbnail.uri} />;

  if (thumbnail.status === "loading")
    return <Skeleton label="Loading the thumbnail" style={pageStyle} />;

  const segments = splitHighlights(body, bodyHighlights);

  if (item.type === "spreadsheet" && body.includes("\t")) {
    return (
      <View style={[pageStyle, styles.tablePage]}>
        <TableExcerpt segments={segments} highlightColour={highlightColour} />
      </View>
    );
  }

  if (body.trim() !== "") {
    return (
      <View style={pageStyle}>
        <HighlightedText
          variant="footnote"
          color="onPage"
          segments={segments}
          highlightColour={highlightColour}
        />
      </View>
    );
  }

  return (
    <>
      <Icon
        name={ICONS_BY_MIME_TYPE[item.mimeType ?? ""] ?? ICONS_BY_ITEM_TYPE[item.type] ?? "file"}
        size={iconSizes.cover}
        color="textSecondary"
      />
      <AppText color="textSecondary">No preview for this file</AppText>
    </>
  );
}

type ThumbnailImageProps = { item: SearchItem; uri: string };

/** A portrait page runs off the bottom edge. A picture or a landscape page is shown whole. */
function ThumbnailImage({ item, uri }: ThumbnailImageProps): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const isPortraitPage = !item.mimeType?.startsWith("image/") && aspectRatio < 1;
  const wholeStyle = aspectRatio > COVER_ASPECT_RATIO ? styles.wideImage : styles.tallImage;

  return (
    <Image
      testID="thumbnail"
      accessible
      accessibilityLabel={`Thumbnail of ${item.title}`}
      source={{ uri }}
      cachePolicy="none"
      transition={motion.longDurationMs}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[isPortraitPage ? styles.portraitPage : wholeStyle, { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    width: "100%",
    aspectRatio: COVER_ASPECT_RATIO,
    overflow: "hidden",
    borderRadius: radii.card,
  },
  portraitPage: { position: "absolute", top: spacing.xxl, width: "72%", borderRadius: radii.badge },
  textPage: { minHeight: "100%", padding: spacing.xl, boxShadow: shadows.raised },
  tablePage: { width: "90%", padding: 0, paddingTop: spacing.xs },
  wideImage: { width: "90%", borderRadius: radii.badge },
  tallImage: { height: "90%", borderRadius: radii.badge },
});
