import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.ninefold.hub";

// Expo evaluates this file without resolving TypeScript imports, so these repeat the theme's
// `background` tokens. constants/__tests__/theme.test.ts checks that they are equal.
const LIGHT_BACKGROUND = "#EFF2F6";
const DARK_BACKGROUND = "#14171D";

const config: ExpoConfig = {
  name: "Ninefold",
  slug: "ninefold",
  scheme: "ninefold",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "1",
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png" },
    infoPlist: {
      // iOS shows this only when the server is on the phone's own network.
      NSLocalNetworkUsageDescription: "Ninefold connects to your organisation's server.",
      // Cleartext HTTP is allowed only on the local network, where development builds find Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
