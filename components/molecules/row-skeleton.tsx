import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/atoms/card";
import { Skeleton, SkeletonBlock } from "@/components/atoms/skeleton";
import { GroupHeadingSkeleton } from "@/components/molecules/group-heading";
import { appIconSizes, radii, spacing } from "@/constants/theme";

const TITLE_WIDTHS = ["55%", "70%", "45%"] as const;

type RowListSkeletonProps = { label: string };

/** The placeholder for a list of two-line rows while it loads. */
export function RowListSkeleton({ label }: RowListSkeletonProps): ReactElement {
  return (
    <Skeleton label={label} style={styles.rows}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth} style={styles.row}>
          <SkeletonBlock width={appIconSizes.row} height={appIconSizes.row} radius={radii.row} />
          <View style={styles.lines}>
            <SkeletonBlock width={titleWidth} />
            <SkeletonBlock width="85%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

/** The placeholder for two groups of search results while they load. */
export function ResultListSkeleton(): ReactElement {
  return (
    <Skeleton label="Searching" style={styles.results}>
      <ResultGroupSkeleton />
      <ResultGroupSkeleton />
    </Skeleton>
  );
}

function ResultGroupSkeleton(): ReactElement {
  return (
    <View>
      <GroupHeadingSkeleton />
      <Card>
        {TITLE_WIDTHS.map((titleWidth) => (
          <View key={titleWidth} style={styles.row}>
            <SkeletonBlock
              width={appIconSizes.result}
              height={appIconSizes.result}
              radius={radii.row}
            />
            <View style={styles.lines}>
              <SkeletonBlock width={titleWidth} />
              <SkeletonBlock />
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="30%" />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  results: { flex: 1, overflow: "hidden", marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md, borderRadius: radii.row },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
});
