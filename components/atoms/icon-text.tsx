import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { type ColorToken, iconSizes, MAX_FONT_SCALE, spacing, typography } from "@/constants/theme";

type IconTextProps = ViewProps & { icon: IconName; color: ColorToken };

/** A paragraph with a small icon centred on its first line. */
export function IconText({
  icon,
  color,
  children,
  style,
  ...viewProps
}: IconTextProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View accessible style={[styles.row, style]} {...viewProps}>
      <View style={[styles.icon, { height: typography.paragraph.lineHeight * fontScale }]}>
        <Icon name={icon} size={iconSizes.small} color={color} />
      </View>
      <AppText color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.inline, paddingHorizontal: spacing.xs },
  icon: { justifyContent: "center" },
  text: { flex: 1 },
});
