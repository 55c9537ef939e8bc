import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { iconSizes, radii } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

type SelectionIndicatorProps = { isSelected: boolean };

/** The check mark of a selectable row. The row around it is the control. */
export function SelectionIndicator({ isSelected }: SelectionIndicatorProps): ReactElement {
  const { colors } = useTheme();

  if (!isSelected)
    return <View style={[styles.circle, styles.outline, { borderColor: colors.textSecondary }]} />;

  return (
    <View style={[styles.circle, { backgroundColor: colors.primary }]}>
      <Icon name="check" size={iconSizes.tiny} color="onPrimary" isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  outline: { borderWidth: 1.5 },
});
