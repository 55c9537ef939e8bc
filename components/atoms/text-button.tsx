import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Touchable } from "@/components/atoms/touchable";
import { type ColorToken, sizes, spacing } from "@/constants/theme";

/** A labelled callback, as banners, toasts, headings and status views take it. */
export type LabelledAction = { label: string; onPress: () => void; isDisabled?: boolean };

type TextButtonProps = LabelledAction & {
  /** Replaces `label` for screen readers where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  color?: ColorToken;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color,
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={{ left: spacing.md, right: spacing.md }}
      style={styles.button}
    >
      <AppText variant="emphasis" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target from stretching the parent row.
  button: { minHeight: sizes.touchTarget, marginVertical: -spacing.md, justifyContent: "center" },
});
