import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { appColors } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

const CORNER_RATIO = 0.28;
const GLYPH_RATIO = 0.56;

type AppIconProps = {
  /** `all` draws the neutral icon that stands for every app. */
  appId: keyof typeof appColors | "all";
  size: number;
};

/** A suite app's glyph on a rounded square of its colour. */
export function AppIcon({ appId, size }: AppIconProps): ReactElement {
  const { colors } = useTheme();
  const isAllApps = appId === "all";
  const backgroundColor = isAllApps ? colors.surfaceVariant : appColors[appId];

  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, borderRadius: size * CORNER_RATIO, backgroundColor },
      ]}
    >
      <Icon
        name={isAllApps ? "allApps" : appId}
        size={Math.round(size * GLYPH_RATIO)}
        color={isAllApps ? "textPrimary" : "onAppColor"}
        isFilled
      />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center", borderCurve: "continuous" },
});
