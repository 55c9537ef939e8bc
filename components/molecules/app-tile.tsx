import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppIcon } from "@/components/atoms/app-icon";
import { AppText } from "@/components/atoms/app-text";
import { ScaleTouchable } from "@/components/atoms/scale-touchable";
import { appIconSizes, radii, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import type { SuiteApp } from "@/lib/types";

type AppTileProps = {
  app: SuiteApp;
  categoryLabel: string;
  width: number;
  onPress: (app: SuiteApp) => void;
};

export function AppTile({ app, categoryLabel, width, onPress }: AppTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <ScaleTouchable
      testID="app-tile"
      aria-label={app.name}
      accessibilityHint="Opens the app"
      onPress={() => onPress(app)}
      containerStyle={{ width }}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <AppIcon appId={app.id} size={appIconSizes.tile} />
      <AppText variant="emphasis" numberOfLines={2} style={styles.name}>
        {app.name}
      </AppText>
      <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
        {categoryLabel}
      </AppText>
    </ScaleTouchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  name: { marginTop: spacing.sm, textAlign: "center" },
});
