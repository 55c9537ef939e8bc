import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

import { SheetProvider } from "@/components/organisms/sheet-provider";
import { ToastHost } from "@/components/organisms/toast-host";
import type { Theme } from "@/constants/theme";
import { useTheme } from "@/contexts/theme-context";
import { useAreFontsReady } from "@/hooks/use-are-fonts-ready";
import { useSession } from "@/hooks/use-session";
import { StackNavigator } from "@/navigation/stack-navigator";

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const baseTheme = scheme === "dark" ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}

/** The app's visible root. The splash screen stays until the first screen can be drawn. */
export function RootNavigator(): ReactElement | null {
  const theme = useTheme();
  const areFontsReady = useAreFontsReady();
  const { status } = useSession();

  if (!areFontsReady || status === "restoring") return null;

  return (
    <>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <SheetProvider>
        <NavigationContainer theme={createNavigationTheme(theme)} onReady={hideSplashScreen}>
          <StackNavigator />
        </NavigationContainer>
      </SheetProvider>
      <ToastHost />
    </>
  );
}
