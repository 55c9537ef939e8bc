import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Card } from "@/components/atoms/card";
import { spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

type DetailListProps = {
  /** Values by label, in display order. An entry without a value is omitted. */
  details: Record<string, string | null | undefined>;
};

export function DetailList({ details }: DetailListProps): ReactElement {
  const isSideBySide = !useIsLargeText();

  return (
    <Card style={styles.card}>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible style={isSideBySide && styles.row}>
            <AppText color="textSecondary">{label}</AppText>
            <AppText variant="control" style={isSideBySide && styles.value}>
              {value}
            </AppText>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  row: { flexDirection: "row", gap: spacing.lg },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
});
