import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { CHIP_HIT_SLOP } from "@/components/atoms/chip";
import { Touchable } from "@/components/atoms/touchable";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Four segments fit on a small phone only with less padding.
  const paddingHorizontal = options.length > 3 ? spacing.sm : spacing.md;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { paddingHorizontal },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <AppText variant="control" color={isSelected ? "onPrimary" : "textSecondary"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    padding: TRACK_PADDING,
    borderRadius: radii.row,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.segment,
    minHeight: sizes.chip,
    borderRadius: radii.row - TRACK_PADDING,
  },
});
