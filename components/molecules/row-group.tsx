import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GroupHeading } from "@/components/molecules/group-heading";
import { spacing } from "@/constants/theme";

type RowGroupProps = { title: string; accessory?: ReactNode; children: ReactNode };

/** A heading above a stack of rows. */
export function RowGroup({ title, accessory, children }: RowGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <GroupHeading title={title} accessory={accessory} />
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: spacing.xs },
  rows: { gap: spacing.xs },
});
