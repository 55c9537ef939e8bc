import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Badge } from "@/components/atoms/badge";
import { Touchable } from "@/components/atoms/touchable";
import { Icon } from "@/components/ui/icon";
import { iconSizes, sizes, spacing } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/use-is-large-text";

type FilterBarProps = {
  /** The selected people, or null for everyone. */
  peopleLabel: string | null;
  /** The number of active filters inside the More filters sheet. */
  moreFilterCount: number;
  onOpenPeople: () => void;
  onOpenMoreFilters: () => void;
};

export function FilterBar({
  peopleLabel,
  moreFilterCount,
  onOpenPeople,
  onOpenMoreFilters,
}: FilterBarProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.bar, isLargeText && styles.wrappingBar]}>
      <Touchable
        aria-label={peopleLabel ? `People: ${peopleLabel}` : "People"}
        onPress={onOpenPeople}
        style={[styles.button, styles.shrinkable]}
      >
        <Icon name="people" />
        <AppText variant="control" numberOfLines={1} style={styles.shrinkable}>
          {peopleLabel ?? "People"}
        </AppText>
        <Icon name="expand" size={iconSizes.tiny} />
      </Touchable>
      <Touchable
        aria-label={
          moreFilterCount > 0 ? `More filters, ${moreFilterCount} active` : "More filters"
        }
        onPress={onOpenMoreFilters}
        style={styles.button}
      >
        <Icon name="filters" />
        <AppText variant="control">More filters</AppText>
        {moreFilterCount > 0 && <Badge label={String(moreFilterCount)} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    columnGap: spacing.lg,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  wrappingBar: { flexWrap: "wrap" },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.inline,
    minHeight: sizes.touchTarget,
  },
  shrinkable: { flexShrink: 1 },
});
