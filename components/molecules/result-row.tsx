import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { HighlightedText } from "@/components/atoms/highlighted-text";
import { Touchable } from "@/components/atoms/touchable";
import { Icon } from "@/components/ui/icon";
import { appIconSizes, iconSizes, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { formatCommentCount } from "@/lib/format/counts";
import { formatCompactTime } from "@/lib/format/dates";
import { formatFileSize } from "@/lib/format/files";
import { splitHighlights } from "@/lib/format/highlights";
import { joinDetails, joinLabels } from "@/lib/format/lists";
import type { HighlightColour, SearchItem } from "@/lib/types";

type ResultRowProps = {
  item: SearchItem;
  /** The first row draws the top corners of its group's card. */
  isFirst: boolean;
  highlightColour: HighlightColour | null;
  onPress: (item: SearchItem) => void;
};

// React Compiler does not memoise elements that a list's renderItem creates. Without memo,
// "Show more" would render every row again.
export const ResultRow = memo(function ResultRow({
  item,
  isFirst,
  highlightColour,
  onPress,
}: ResultRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const time = formatCompactTime(item.modifiedAt);
  const byline = joinDetails(
    item.ownerName,
    item.fileSize ? formatFileSize(item.fileSize) : null,
    item.commentCount ? formatCommentCount(item.commentCount) : null,
  );

  return (
    <View
      style={[{ backgroundColor: colors.surface }, isFirst ? styles.firstCell : styles.laterCell]}
    >
      <Touchable
        testID={`result-${item.appId}`}
        aria-label={joinLabels(item.title, byline, time, item.snippet)}
        accessibilityHint={item.previewable ? "Shows a preview" : "Opens in its app"}
        onPress={() => onPress(item)}
        style={styles.row}
      >
        <AppIcon appId={item.appId} size={appIconSizes.result} />
        <View style={styles.content}>
          <View style={!isLargeText && styles.line}>
            <HighlightedText
              variant="rowTitle"
              numberOfLines={isLargeText ? 3 : 2}
              segments={splitHighlights(item.title, item.titleHighlights)}
              highlightColour={highlightColour}
              style={styles.text}
            />
            <AppText variant="numeric" color="textSecondary" style={styles.time}>
              {time}
            </AppText>
          </View>
          {item.snippet !== "" && (
            <HighlightedText
              color="textSecondary"
              numberOfLines={isLargeText ? 4 : 2}
              segments={splitHighlights(item.snippet, item.snippetHighlights)}
              highlightColour={highlightColour}
            />
          )}
          <View style={styles.line}>
            <AppText
              variant="byline"
              color="textSecondary"
              numberOfLines={isLargeText ? 2 : 1}
              style={styles.text}
            >
              {byline}
            </AppText>
            {item.previewable && <Icon name="show" size={iconSizes.small} color="textSecondary" />}
          </View>
        </View>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  laterCell: { paddingTop: spacing.sm },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
  },
  content: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
  text: { flexShrink: 1, minWidth: 0 },
  time: { flexShrink: 0, paddingTop: spacing.xxs },
});
