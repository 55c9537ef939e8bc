import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HighlightedText } from "@/components/atoms/highlighted-text";
import { Touchable } from "@/components/atoms/touchable";
import { PreferenceControl } from "@/components/molecules/preference-item";
import { Icon } from "@/components/ui/icon";
import { iconSizes, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { HighlightColour } from "@/lib/types";

const OPTIONS = [
  { colour: "yellow", label: "Yellow" },
  { colour: "blue", label: "Blue" },
  { colour: "green", label: "Green" },
] as const;

const SAMPLE_SEGMENTS = [
  { text: "The Q1 ", isHighlighted: false },
  { text: "report", isHighlighted: true },
  { text: " is ready", isHighlighted: false },
];

type HighlightColourPickerProps = {
  value: HighlightColour;
  /** True while highlighting is off. */
  isDisabled: boolean;
  onChange: (colour: HighlightColour) => void;
};

export function HighlightColourPicker({
  value,
  isDisabled,
  onChange,
}: HighlightColourPickerProps): ReactElement {
  const { highlightColors } = useTheme();

  return (
    <PreferenceControl
      label="Highlight colour"
      description={
        <HighlightedText
          aria-hidden
          variant="footnote"
          color="textSecondary"
          segments={SAMPLE_SEGMENTS}
          highlightColour={isDisabled ? null : value}
        />
      }
    >
      <View role="radiogroup" aria-label="Highlight colour" style={styles.options}>
        {OPTIONS.map(({ colour, label }) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={label}
            aria-checked={colour === value}
            disabled={isDisabled}
            onPress={() => onChange(colour)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: highlightColors[colour] }]}>
              {colour === value && <Icon name="check" size={iconSizes.small} isFilled />}
            </View>
          </Touchable>
        ))}
      </View>
    </PreferenceControl>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", marginHorizontal: -spacing.sm, marginVertical: -spacing.xxs },
  option: { padding: spacing.sm },
  swatch: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
});
