import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/atoms/app-text";
import { Button } from "@/components/atoms/button";
import type { LabelledAction } from "@/components/atoms/text-button";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

type DialogProps = {
  title: string;
  children: ReactNode;
  confirmAction: LabelledAction;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Called by the Cancel button and Android Back. */
  onCancel: () => void;
  /** Called once the dialog's window exists, which is when a field can take focus. */
  onShow?: () => void;
};

/** A centred modal with Cancel and one other action. It is visible while mounted. */
export function Dialog({
  title,
  children,
  confirmAction,
  isDestructive,
  isBusy,
  onCancel,
  onShow,
}: DialogProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
          <View style={[styles.dialog, { backgroundColor: colors.background }]}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
            <View style={styles.actions}>
              <Button label="Cancel" tone="neutral" onPress={onCancel} style={styles.action} />
              <Button
                {...confirmAction}
                tone={isDestructive ? "error" : "primary"}
                isBusy={isBusy}
                style={styles.action}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.lg },
  dialog: {
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: { flexGrow: 1, minWidth: 112, maxWidth: "100%" },
});
