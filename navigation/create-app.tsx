import * as SplashScreen from "expo-splash-screen";
import type { ComponentType, ReactElement } from "react";

import type { Services } from "@/lib/services";
import { DataProviders } from "@/navigation/data-providers";
import { RootNavigator } from "@/navigation/root-navigator";
import { UiProviders } from "@/navigation/ui-providers";

/** Returns the root component. `RootNavigator` hides the splash screen once it can draw a screen. */
export function createApp(services: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <UiProviders>
        <DataProviders services={services}>
          <RootNavigator />
        </DataProviders>
      </UiProviders>
    );
  };
}
