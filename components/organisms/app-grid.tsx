import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/atoms/skeleton";
import { AppTile } from "@/components/molecules/app-tile";
import { GroupHeading, GroupHeadingSkeleton } from "@/components/molecules/group-heading";
import { radii, spacing } from "@/constants/theme";
import type { SuiteApp } from "@/lib/types";

const CATEGORY_LABELS: Record<SuiteApp["category"], string> = {
  communication: "Communication",
  content: "Content",
  collaboration: "Collaboration",
  admin: "Admin",
};

const MAX_COLUMN_COUNT = 3;
/** The width of "Presentations", the longest default name, at a font scale of 1. */
const LONGEST_NAME_WIDTH = 96;
const TILE_HEIGHT = 120;
const SKELETON_INDEXES = [0, 1, 2];

/** The width that the columns share. Each column includes one gap. */
function getGridWidth(windowWidth: number): number {
  return windowWidth - 2 * spacing.lg + spacing.sm;
}

/** The largest number of columns at which tiles still fit their names. */
export function getColumnCount(windowWidth: number, fontScale: number): number {
  const minColumnWidth = LONGEST_NAME_WIDTH * fontScale + 2 * spacing.xs + spacing.sm;
  const fittingCount = Math.floor(getGridWidth(windowWidth) / minColumnWidth);
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
}

function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.floor(getGridWidth(width) / getColumnCount(width, fontScale)) - spacing.sm;
}

type AppGridProps = { apps: SuiteApp[]; onOpenApp: (app: SuiteApp) => void };

/** The launcher's tiles by category. A category with no app is omitted. */
export function AppGrid({ apps, onOpenApp }: AppGridProps): ReactElement {
  const tileWidth = useTileWidth();

  return (
    <View style={styles.grid}>
      {Object.entries(CATEGORY_LABELS).map(([category, label]) => {
        const categoryApps = apps.filter((app) => app.category === category);
        if (categoryApps.length === 0) return null;
        return (
          <View key={category}>
            <GroupHeading title={label} />
            <View style={styles.tiles}>
              {categoryApps.map((app) => (
                <AppTile
                  key={app.id}
                  app={app}
                  categoryLabel={label}
                  width={tileWidth}
                  onPress={onOpenApp}
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function AppGridSkeleton(): ReactElement {
  const tileWidth = useTileWidth();

  return (
    <Skeleton label="Loading your apps" style={styles.grid}>
      {SKELETON_INDEXES.map((groupIndex) => (
        <View key={groupIndex}>
          <GroupHeadingSkeleton />
          <View style={styles.tiles}>
            {SKELETON_INDEXES.map((tileIndex) => (
              <SkeletonBlock
                key={tileIndex}
                width={tileWidth}
                height={TILE_HEIGHT}
                radius={radii.card}
              />
            ))}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
