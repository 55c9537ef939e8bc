import type { ReactElement, ReactNode } from "react";
import { type LayoutChangeEvent, StyleSheet } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Touchable } from "@/components/atoms/touchable";
import { radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

/** The space above and below a chip that its touch target needs. */
export const CHIP_HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: ReactNode;
  /** A count after the label. */
  detail?: string;
  /** Defined for a chip in a single-choice group, which makes it a radio button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export function Chip({
  label,
  onPress,
  icon,
  detail,
  isSelected,
  accessibilityLabel,
  onLayout,
}: ChipProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
    >
      {icon}
      <AppText
        variant="control"
        color={isSelected ? "onPrimary" : "textPrimary"}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="numeric" color={isSelected ? "onPrimary" : "textSecondary"}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.inline,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { maxWidth: 220 },
});
