import NetInfo from "@react-native-community/netinfo";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import * as WebBrowser from "expo-web-browser";
import { AppState, Platform, Share } from "react-native";

import { createAuthBrowser } from "@/lib/device/auth-browser";
import type { Services } from "@/lib/services";

const SESSION_KEY = "ninefold.session";
const SECURE_STORE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const deviceServices: Services = {
  server: { url: process.env.EXPO_PUBLIC_API_URL || null, allowedProtocols: ["https:"] },

  fetch: (request) => fetch(request),

  tokenStorage: {
    read: () => SecureStore.getItemAsync(SESSION_KEY, SECURE_STORE_OPTIONS),
    write: (value) => SecureStore.setItemAsync(SESSION_KEY, value, SECURE_STORE_OPTIONS),
    remove: () => SecureStore.deleteItemAsync(SESSION_KEY, SECURE_STORE_OPTIONS),
  },

  linkOpener: {
    openUrl: async (url) => {
      await Linking.openURL(url);
    },
    openBrowser: async (url) => {
      await WebBrowser.openBrowserAsync(url);
    },
  },

  authBrowser: createAuthBrowser("ninefold://auth/sso"),

  shareLink: async ({ title, url }) => {
    // Android ignores `url`, so the link is the message there.
    await Share.share(Platform.OS === "ios" ? { title, url } : { title, message: url });
  },

  subscribeToConnectivity: (listener) => {
    // The reachability probe contacts a third party, and fails on a network with no internet access.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no network change to an app in the background.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
