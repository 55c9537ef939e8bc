import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { radii, spacing, type Tone, toneColors } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

type BadgeProps = {
  label: string;
  /** `primary` is for counts. The other tones are statuses, set in capitals. */
  tone?: Tone;
};

export function Badge({ label, tone = "primary" }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText variant={tone === "primary" ? "numeric" : "overline"} color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.badge,
  },
});
