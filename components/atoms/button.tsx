import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { ScaleTouchable } from "@/components/atoms/scale-touchable";
import { Icon, type IconName } from "@/components/ui/icon";
import { radii, sizes, spacing, type Tone, toneColors } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

type ButtonProps = {
  label: string;
  onPress: () => void;
  tone?: Tone;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  tone = "primary",
  leadingIcon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[isDisabled ? "neutral" : tone];

  function handlePress(): void {
    if (!isBusy) onPress();
  }

  return (
    <ScaleTouchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      containerStyle={style}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && leadingIcon && <Icon name={leadingIcon} color={foreground} />}
      <AppText variant="action" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </ScaleTouchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
