import type { ReactElement } from "react";
import { Text } from "react-native";

import { AppText, type AppTextProps } from "@/components/atoms/app-text";
import { useTheme } from "@/contexts/theme-context";
import type { TextSegment } from "@/lib/format/highlights";
import type { HighlightColour } from "@/lib/types";

type HighlightedTextProps = Omit<AppTextProps, "children"> & {
  segments: TextSegment[];
  /** Null when highlighting is off. */
  highlightColour: HighlightColour | null;
};

export function HighlightedText({
  segments,
  highlightColour,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const { colors, highlightColors } = useTheme();

  return (
    <AppText {...textProps}>
      {segments.map(({ text, isHighlighted }, index) =>
        isHighlighted && highlightColour ? (
          <Text
            key={index}
            testID="highlight"
            style={{ color: colors.textPrimary, backgroundColor: highlightColors[highlightColour] }}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
