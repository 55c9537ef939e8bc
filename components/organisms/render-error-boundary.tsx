import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ReactNode } from "react";

import { StatusView } from "@/components/molecules/status-view";
import { ScreenLayout } from "@/components/organisms/screen-layout";

type RenderErrorBoundaryProps = { children: ReactNode };
type RenderErrorBoundaryState = { hasFailed: boolean };

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    // An error during launch would otherwise stay behind the splash screen.
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;

    return (
      <ScreenLayout>
        <StatusView
          icon="warning"
          title="Ninefold hit a problem"
          message="Your searches and settings are safe."
          action={{ label: "Reload", onPress: () => this.setState({ hasFailed: false }) }}
        />
      </ScreenLayout>
    );
  }
}
