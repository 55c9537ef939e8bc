import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MAX_FONT_SCALE, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed input with no frame. Its parent draws the background and the focus ring. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={scheme}
      cursorColor={colors.textPrimary}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves single-line text off centre.
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
});
