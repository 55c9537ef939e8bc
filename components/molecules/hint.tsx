import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { iconSizes, spacing } from "@/constants/theme";

type HintProps = { icon?: IconName; children: ReactNode };

/** A line of quiet guidance. */
export function Hint({ icon = "hint", children }: HintProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={iconSizes.small} color="textSecondary" />
      </View>
      <AppText color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
  },
  icon: { paddingTop: spacing.xxs },
  text: { flex: 1 },
});
