import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HighlightedText } from "@/components/atoms/highlighted-text";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { splitTable, type TextSegment } from "@/lib/format/highlights";
import type { HighlightColour } from "@/lib/types";

const MAX_ROW_COUNT = 14;
const MAX_COLUMN_COUNT = 4;
const MAX_LARGE_TEXT_COLUMN_COUNT = 2;

type TableExcerptProps = {
  /** Lines of tab-separated cells. */
  segments: TextSegment[];
  highlightColour: HighlightColour | null;
};

/** The first rows and columns of a spreadsheet. A row with one cell, such as a title, spans them all. */
export function TableExcerpt({ segments, highlightColour }: TableExcerptProps): ReactElement {
  const { colors } = useTheme();
  const maxColumnCount = useIsLargeText() ? MAX_LARGE_TEXT_COLUMN_COUNT : MAX_COLUMN_COUNT;
  const rows = splitTable(segments)
    .slice(0, MAX_ROW_COUNT)
    .map((cells) => cells.slice(0, maxColumnCount));
  const columnCount = Math.max(...rows.map((cells) => cells.length));

  return (
    <View>
      {rows.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          style={[styles.row, rowIndex % 2 === 1 && { backgroundColor: colors.background }]}
        >
          {cells.map((cell, columnIndex) => (
            <HighlightedText
              key={columnIndex}
              variant="footnote"
              color="onPage"
              numberOfLines={1}
              segments={cell}
              highlightColour={highlightColour}
              style={[styles.cell, { width: `${cells.length > 1 ? 100 / columnCount : 100}%` }]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: spacing.sm, paddingVertical: spacing.inline },
  cell: { paddingHorizontal: spacing.xs },
});
