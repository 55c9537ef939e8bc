import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Touchable } from "@/components/atoms/touchable";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { formatDate } from "@/lib/format/dates";

type DateFieldProps = {
  label: string;
  /** `YYYY-MM-DD`, or null for an open end. */
  date: string | null;
  /** Whether the calendar edits this field. */
  isActive: boolean;
  isInvalid: boolean;
  onPress: () => void;
};

export function DateField({
  label,
  date,
  isActive,
  isInvalid,
  onPress,
}: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const value = date ? formatDate(date) : "Any date";
  const accentColor = isInvalid ? "errorText" : "textPrimary";

  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      aria-selected={isActive}
      onPress={onPress}
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderColor: colors[isActive ? accentColor : "surface"],
        },
      ]}
    >
      <AppText color="textSecondary">{label}</AppText>
      <AppText
        variant={date ? "emphasis" : "paragraph"}
        color={date ? accentColor : "textSecondary"}
      >
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.focusRing,
    borderRadius: radii.row,
  },
});
