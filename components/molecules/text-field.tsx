import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { AppTextInput, type AppTextInputProps } from "@/components/atoms/app-text-input";
import { Card } from "@/components/atoms/card";
import { FieldError } from "@/components/molecules/field-error";
import { sizes, spacing, typography } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

export type TextFieldProps = Omit<AppTextInputProps, "style" | "onFocus" | "onBlur"> & {
  label: string;
  error?: string | null;
  /** Guidance below the field. An error replaces it. */
  hint?: string;
  /** A length counter beside the label. */
  counter?: string;
  /** A control inside the field's trailing edge. */
  accessory?: ReactNode;
};

export function TextField({
  label,
  error,
  hint,
  counter,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.surface;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText aria-hidden variant="overline" color="textSecondary">
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText variant="numeric" color="textSecondary">
            {counter}
          </AppText>
        )}
      </View>
      <Card style={[styles.frame, { borderColor: error ? colors.errorText : focusColor }]}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {accessory}
      </Card>
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <AppText variant="footnote" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
  },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.field,
    borderWidth: sizes.focusRing,
  },
  input: { paddingHorizontal: spacing.md, paddingVertical: spacing.md },
  multilineInput: {
    minHeight: 128,
    maxHeight: 220,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: "top",
  },
  hint: { paddingHorizontal: spacing.xs },
});
