import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Avatar } from "@/components/atoms/avatar";
import { ScaleTouchable } from "@/components/atoms/scale-touchable";
import { Touchable } from "@/components/atoms/touchable";
import { Icon } from "@/components/ui/icon";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { formatWeekdayAndDate } from "@/lib/format/dates";
import { SEARCH_FIELD_LABEL } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/lists";
import { formatGreeting } from "@/lib/format/people";

type HomeHeaderProps = {
  userName: string;
  organisationName?: string;
  now: Date;
  onOpenAccount: () => void;
  onOpenSearch: () => void;
};

export function HomeHeader({
  userName,
  organisationName,
  now,
  onOpenAccount,
  onOpenSearch,
}: HomeHeaderProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.header}>
      <View style={styles.greetingRow}>
        <View style={styles.greeting}>
          <AppText variant="overline" color="textSecondary" numberOfLines={1}>
            {joinDetails(organisationName, formatWeekdayAndDate(now))}
          </AppText>
          <AppText role="heading" variant="largeTitle" numberOfLines={3}>
            {formatGreeting(userName, now)}
          </AppText>
        </View>
        <Touchable aria-label="Account" hitSlop={spacing.xs} onPress={onOpenAccount}>
          <Avatar name={userName} />
        </Touchable>
      </View>
      <ScaleTouchable
        aria-label={SEARCH_FIELD_LABEL}
        onPress={onOpenSearch}
        style={[styles.searchBar, { backgroundColor: colors.surface }]}
      >
        <Icon name="search" color="textSecondary" />
        <AppText variant="input" color="textSecondary" numberOfLines={1} style={styles.placeholder}>
          {SEARCH_FIELD_LABEL}
        </AppText>
      </ScaleTouchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  greetingRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingStart: spacing.xs,
  },
  greeting: { flex: 1, gap: spacing.xs },
  searchBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  placeholder: { flex: 1 },
});
