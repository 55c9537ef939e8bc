import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { AppText } from "@/components/atoms/app-text";
import { type LabelledAction, TextButton } from "@/components/atoms/text-button";
import { Icon } from "@/components/ui/icon";
import { motion, radii, shadows, sizes, spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8400;
/** Clears the tab bar and Preview's buttons. */
const BOTTOM_OFFSET = 80;

type ToastContent = { message: string; isError: boolean; action?: LabelledAction };

function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: "message",
    props: content,
    visibilityTime: content.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function showConfirmationToast(message: string, action?: LabelledAction): void {
  showToast({ message, isError: false, action });
}

/** Shows nothing for a null `message`, which `formatError` returns for a cancelled request. */
export function showErrorToast(message: string | null): void {
  if (message) showToast({ message, isError: true });
}

function ToastMessage({ message, isError, action }: ToastContent): ReactElement {
  const { colors } = useTheme();

  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, { backgroundColor: colors.floatingSurface }]}>
      <Icon
        name={isError ? "alert" : "success"}
        color={isError ? "errorText" : "successText"}
        isFilled
      />
      <AppText variant="control" style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton label={action.label} onPress={handleActionPress} />}
    </View>
  );
}

// A hidden toast renders nothing, so that a screen reader cannot reach an expired action.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Displays the toasts. Mount it once, above the navigator. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const duration = useReducedMotion() ? 0 : motion.longDurationMs;

  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      // The library avoids the keyboard only on iOS, and Android does not resize for it.
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + spacing.md)}
      animationConfig={{ type: "timing", duration }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.md,
    minHeight: sizes.field,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1 },
});
