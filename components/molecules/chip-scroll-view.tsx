import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { CHIP_HIT_SLOP } from "@/components/atoms/chip";
import { spacing } from "@/constants/theme";

type ChipScrollViewProps = Pick<ScrollViewProps, "role" | "aria-label" | "children"> & {
  ref?: Ref<ScrollView>;
};

/** One line of chips that scrolls to the edges of the screen. */
export function ChipScrollView(scrollViewProps: ChipScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.inline, paddingHorizontal: spacing.lg, paddingVertical: CHIP_HIT_SLOP },
});
