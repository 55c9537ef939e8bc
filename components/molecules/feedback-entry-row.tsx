import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Badge } from "@/components/atoms/badge";
import { Card } from "@/components/atoms/card";
import { TextButton } from "@/components/atoms/text-button";
import { radii, spacing, type Tone } from "@/constants/theme";
import { formatRecentTime } from "@/lib/format/dates";
import { FEEDBACK_CATEGORY_LABELS } from "@/lib/format/labels";
import { joinDetails } from "@/lib/format/lists";
import type { FeedbackEntry, FeedbackStatus } from "@/lib/types";

const STATUS_BADGES: Record<FeedbackStatus, { label: string; tone: Tone }> = {
  queued: { label: "Queued", tone: "warning" },
  sent: { label: "Sent", tone: "success" },
  failed: { label: "Failed", tone: "error" },
};

type FeedbackEntryRowProps = {
  entry: FeedbackEntry;
  /** Offered for a failed entry, as is `onDiscard`. */
  onEdit: () => void;
  onDiscard: () => void;
};

export function FeedbackEntryRow({
  entry,
  onEdit,
  onDiscard,
}: FeedbackEntryRowProps): ReactElement {
  return (
    <Card testID="feedback-entry" style={styles.card}>
      <View accessible style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="emphasis" numberOfLines={2}>
            {entry.message}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {joinDetails(
              FEEDBACK_CATEGORY_LABELS[entry.category],
              formatRecentTime(entry.createdAt),
            )}
          </AppText>
        </View>
        <Badge {...STATUS_BADGES[entry.status]} />
      </View>
      {entry.status === "failed" && (
        <View style={styles.actions}>
          <TextButton label="Edit" onPress={onEdit} />
          <TextButton label="Discard" color="errorText" onPress={onDiscard} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.row },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  actions: {
    flexDirection: "row",
    gap: spacing.xxl,
    marginTop: -spacing.md,
    paddingVertical: spacing.md,
  },
});
