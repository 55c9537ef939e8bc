import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable, type TouchableProps } from "@/components/atoms/touchable";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

export type ListRowProps = Omit<TouchableProps, "children"> & {
  leading?: ReactNode;
  /** The text, which takes the remaining width. */
  children: ReactNode;
  trailing?: ReactNode;
};

/** The pressable row that settings, people, saved searches and apps share. */
export function ListRow({
  leading,
  children,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable style={[styles.row, { backgroundColor: colors.surface }, style]} {...touchableProps}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
  content: { flex: 1 },
});
