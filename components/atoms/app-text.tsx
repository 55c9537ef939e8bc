import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorToken, MAX_FONT_SCALE, type TextVariant, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

// At 2x a single word of a 28-point title is wider than a small phone.
const MAX_TITLE_FONT_SCALE = 1.5;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
};

export function AppText({
  variant = "paragraph",
  color = "textPrimary",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={variant === "largeTitle" ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
