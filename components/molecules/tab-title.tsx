import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { spacing } from "@/constants/theme";

type TabTitleProps = { title: string; counter?: string };

/** The large title of a tab's screen. */
export function TabTitle({ title, counter }: TabTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {counter !== undefined && (
        <AppText variant="numeric" color="textSecondary">
          {counter}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  title: { flexShrink: 1 },
});
