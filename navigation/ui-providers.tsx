import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { RenderErrorBoundary } from "@/components/organisms/render-error-boundary";
import { ThemeProvider } from "@/contexts/theme-context";

type UiProvidersProps = { children: ReactNode };

/** The providers that components need and that depend on no server or account. */
export function UiProviders({ children }: UiProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <RenderErrorBoundary>{children}</RenderErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
