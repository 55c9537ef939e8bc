import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { type LabelledAction, TextButton } from "@/components/atoms/text-button";
import { Icon, type IconName } from "@/components/ui/icon";
import { radii, spacing, type Tone, toneColors } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";

type BannerProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
};

/** A notice that stays until its cause ends. */
export function Banner({
  message,
  tone = "warning",
  icon = "warning",
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <AppText role="alert" variant="control" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

/** A `Banner` with the screen margin, for the space between a screen's header and its body. */
export function ScreenBanner(bannerProps: Omit<BannerProps, "style">): ReactElement {
  return <Banner {...bannerProps} style={styles.screenBanner} />;
}

const styles = StyleSheet.create({
  screenBanner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.row,
  },
  message: { flex: 1 },
});
