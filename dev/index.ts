import { registerRootComponent } from "expo";
import { makeRedirectUri } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import type { ComponentType } from "react";
import { Appearance, Platform } from "react-native";

import { createBrowserServices } from "@/dev/browser-services";
import { withFakeControls } from "@/dev/fakes/controls";
import { FakeServer } from "@/dev/fakes/server";
import { createFakeServices } from "@/dev/fakes/services";
import { createAuthBrowser } from "@/lib/device/auth-browser";
import { deviceServices } from "@/lib/device/device-services";
import type { Services } from "@/lib/services";
import { createApp } from "@/navigation/create-app";

const isBrowser = Platform.OS === "web";

/** The preview's options: `server` (a URL, or "fake"), `controls=hidden` and `links`. */
const options = new URLSearchParams(isBrowser ? window.location.search : "");

function createDevApp(): ComponentType {
  const services: Services = {
    ...deviceServices,
    server: {
      url: options.get("server") ?? deviceServices.server.url,
      allowedProtocols: ["https:", "http:"],
    },
    // Expo Go and the browser cannot receive the app's own scheme.
    authBrowser: createAuthBrowser(makeRedirectUri({ scheme: "ninefold", path: "auth/sso" })),
    ...(isBrowser && createBrowserServices(options.get("links"))),
  };
  if (!process.env.EXPO_PUBLIC_FAKE_SERVER && options.get("server") !== "fake")
    return createApp(services);

  const fakeServer = new FakeServer();
  // Lets the debugger's console and the screenshot scripts change the fake's data.
  Object.assign(globalThis, { fakeServer });
  const App = createApp({ ...services, ...createFakeServices(fakeServer) });
  return options.get("controls") === "hidden" ? App : withFakeControls(App, fakeServer);
}

// react-native-web lacks this method, which only themes the system's own controls.
if (isBrowser) Object.assign(Appearance, { setColorScheme: () => undefined });

// The single sign-on popup only passes its URL to the window that opened it.
const isSsoPopup = isBrowser && maybeCompleteAuthSession().type === "success";
if (!isSsoPopup) registerRootComponent(createDevApp());
