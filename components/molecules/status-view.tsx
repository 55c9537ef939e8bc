import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Button } from "@/components/atoms/button";
import { Card } from "@/components/atoms/card";
import { FadeInView } from "@/components/atoms/fade-in-view";
import type { LabelledAction } from "@/components/atoms/text-button";
import { Icon, type IconName } from "@/components/ui/icon";
import { iconSizes, radii, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

type StatusViewProps = {
  icon: IconName;
  title: string;
  message: ReactNode;
  action?: LabelledAction;
};

/** An empty or failed state that fills its parent: an icon, a heading, a sentence and an action. */
export function StatusView({ icon, title, message, action }: StatusViewProps): ReactElement {
  useAnnouncement(title);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.container}
    >
      <View style={styles.topSpacer} />
      <FadeInView style={styles.content}>
        <Card style={styles.iconFrame}>
          <Icon name={icon} size={iconSizes.status} color="textSecondary" />
        </Card>
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
        {action && <Button {...action} style={styles.action} />}
      </FadeInView>
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.xxxl, paddingVertical: spacing.lg },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  content: { alignItems: "center", gap: spacing.sm },
  iconFrame: { padding: spacing.xl, marginBottom: spacing.md, borderRadius: radii.sheet },
  text: { alignSelf: "stretch", textAlign: "center" },
  action: { minWidth: 168, maxWidth: "100%", marginTop: spacing.lg },
});
