import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";

type ScreenLayoutProps = { children: ReactNode };

/** The root of every screen. It keeps its content below the status bar and above the keyboard. */
export function ScreenLayout({ children }: ScreenLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  // Android is edge-to-edge and does not resize for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top + spacing.xs,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body, with the screen margin and clearance for the home indicator. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
