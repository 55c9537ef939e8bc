import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Card } from "@/components/atoms/card";
import { spacing } from "@/constants/theme";

type DetailListProps = {
  /** Values by label, in display order. An entry without a value is omitted. */
  details: Record<string, string | null | undefined>;
};

export function DetailList({ details }: DetailListProps): ReactElement {
  return (
    <Card style={styles.card}>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="control" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1, maxWidth: "100%" },
});
