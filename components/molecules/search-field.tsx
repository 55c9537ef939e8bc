import { type ReactElement, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { AppTextInput } from "@/components/atoms/app-text-input";
import { Card } from "@/components/atoms/card";
import { IconButton } from "@/components/atoms/icon-button";
import { Icon } from "@/components/ui/icon";
import { iconSizes, sizes, spacing } from "@/constants/theme";

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Makes the magnifier a button. The keyboard's search key also calls it. */
  onSubmit?: () => void;
  isSubmitDisabled?: boolean;
  autoFocus?: boolean;
};

export function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  isSubmitDisabled = false,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function handleSubmit(): void {
    inputRef.current?.blur();
    if (!isSubmitDisabled) onSubmit?.();
  }

  function handleClear(): void {
    onChangeText("");
    inputRef.current?.focus();
  }

  return (
    <Card style={styles.frame}>
      {onSubmit ? (
        <IconButton
          icon="search"
          label="Search"
          iconSize={iconSizes.medium}
          color="textSecondary"
          isDisabled={isSubmitDisabled}
          onPress={handleSubmit}
        />
      ) : (
        <View style={styles.icon}>
          <Icon name="search" color="textSecondary" />
        </View>
      )}
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={handleSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="clear"
          label="Clear search"
          iconSize={iconSizes.medium}
          color="textSecondary"
          isFilled
          onPress={handleClear}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", alignItems: "center", minHeight: sizes.touchTarget },
  icon: { width: sizes.touchTarget, alignItems: "center" },
  input: { marginStart: -spacing.xs, paddingVertical: spacing.sm },
});
