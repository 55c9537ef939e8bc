import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/atoms/app-text";
import { Icon } from "@/components/ui/icon";
import { iconSizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert" size={iconSizes.small} color="errorText" />
      </View>
      <AppText color="errorText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.inline, paddingHorizontal: spacing.xs },
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 },
});
