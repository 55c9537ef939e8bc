import Constants from "expo-constants";
import { Platform } from "react-native";

/** Versions only. Never add a query, a token or an item's text. */
export function collectDiagnostics(): Record<string, string> {
  return {
    appVersion: Constants.expoConfig?.version ?? "unknown",
    platform: Platform.OS,
    platformVersion: String(Platform.Version),
  };
}
