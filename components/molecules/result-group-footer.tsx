import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Touchable } from "@/components/atoms/touchable";
import { Icon } from "@/components/ui/icon";
import { appIconSizes, iconSizes, radii, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { AppId, ResultGroup } from "@/lib/types";

const FAILURE_MESSAGE = "Couldn't load more. Try again";

type ResultGroupFooterProps = { group: ResultGroup; onShowMore: (appId: AppId) => void };

/** The bottom edge of a group's card, with "Show more" while the app has further results. */
export function ResultGroupFooter({
  group: { app, moreStatus },
  onShowMore,
}: ResultGroupFooterProps): ReactElement {
  const { colors } = useTheme();
  const isLoading = moreStatus === "loading";
  const hasFailed = moreStatus === "failed";
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : null);

  return (
    <View style={[styles.footer, { backgroundColor: colors.surface }]}>
      {moreStatus !== "none" && (
        <Touchable
          aria-label={`Show more in ${app.name}`}
          aria-busy={isLoading}
          disabled={isLoading}
          onPress={() => onShowMore(app.id)}
          style={styles.button}
        >
          <AppText
            variant="emphasis"
            color={hasFailed ? "errorText" : "textPrimary"}
            style={styles.label}
          >
            {hasFailed ? FAILURE_MESSAGE : "Show more"}
          </AppText>
          {moreStatus === "available" && <Icon name="expand" size={iconSizes.tiny} />}
          {isLoading && <ActivityIndicator color={colors.textPrimary} />}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: radii.card,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.inline,
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingStart: appIconSizes.result + 2 * spacing.md,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.md,
  },
  label: { flexShrink: 1 },
});
