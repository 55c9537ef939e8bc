import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/atoms/app-text";
import { type LabelledAction, TextButton } from "@/components/atoms/text-button";
import { sizes, spacing } from "@/constants/theme";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

type SheetFormProps = {
  title: string;
  resetAction: LabelledAction;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A scroll view or a list, which takes the remaining height. */
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer: ReactNode;
  /** Called by VoiceOver's escape gesture. */
  onClose: () => void;
};

/** The content of a fixed-height `Sheet`: a title, a scrolling body and a submit button. */
export function SheetForm({
  title,
  resetAction,
  header,
  children,
  footer,
  onClose,
}: SheetFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(useKeyboardHeight(), insets.bottom);

  return (
    <View onAccessibilityEscape={onClose} style={[styles.form, { paddingBottom }]}>
      <View style={styles.section}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <TextButton {...resetAction} />
        </View>
        {header}
      </View>
      {children}
      <View style={[styles.section, styles.footer]}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  section: { paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  footer: { paddingVertical: spacing.md },
});
