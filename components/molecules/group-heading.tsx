import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { SkeletonBlock } from "@/components/atoms/skeleton";
import { spacing, typography } from "@/constants/theme";

type GroupHeadingProps = {
  title: string;
  /** A count or an action at the trailing edge. */
  accessory?: ReactNode;
  testID?: string;
};

export function GroupHeading({ title, accessory, testID }: GroupHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="overline"
        color="textSecondary"
        testID={testID}
        style={styles.title}
      >
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

export function GroupHeadingSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width="28%" height={typography.overline.lineHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
