import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppLogo } from "@/components/atoms/app-logo";
import { AppText } from "@/components/atoms/app-text";
import { ScreenLayout, ScreenScrollView } from "@/components/organisms/screen-layout";
import { sizes, spacing } from "@/constants/theme";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

/** The height of the smallest supported screen. A quarter of any extra height goes above the logo. */
const MIN_WINDOW_HEIGHT = 568;

type AuthLayoutProps = { title: string; subtitle: string; children: ReactNode; footer?: ReactNode };

/** The logo, a title and a form, for the screens that come before sign-in. */
export function AuthLayout({ title, subtitle, children, footer }: AuthLayoutProps): ReactElement {
  // The logo and subtitle are hidden while the keyboard would otherwise cover the submit button.
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const extraHeight = Math.max(0, useWindowDimensions().height - MIN_WINDOW_HEIGHT);

  return (
    <ScreenLayout>
      <ScreenScrollView contentContainerStyle={styles.content}>
        {!isKeyboardOpen && (
          <View style={{ paddingTop: spacing.md + extraHeight / 4 }}>
            <AppLogo />
          </View>
        )}
        <View style={styles.introduction}>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
          {!isKeyboardOpen && (
            <AppText variant="input" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.form}>{children}</View>
        {footer}
      </ScreenScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.xxl,
  },
  introduction: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.xxxl },
  form: { flexGrow: 1, gap: spacing.xl },
});
