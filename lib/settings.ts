import type { AppId, SettingsValues, SuiteApp } from "@/lib/types";

/** Shown until the server's settings have been read once. An empty order is the catalogue's. */
export const DEFAULT_SETTINGS: SettingsValues = {
  appOrder: [],
  defaultAppId: "all",
  highlight: true,
  highlightColour: "yellow",
  perAppLimit: 5,
  keepHistory: true,
};

/** Changes that the server has not acknowledged. */
export type PendingSettings = {
  changes: Partial<SettingsValues>;
  /** Null when the changes were made before the server's settings were first read. */
  updatedAt: string | null;
};

/** Returns the current time, or 1 ms after the latest of `knownTimes` when the clock is behind it. */
export function getNextUpdatedAt(...knownTimes: string[]): string {
  return new Date(
    Math.max(Date.now(), ...knownTimes.map((time) => Date.parse(time) + 1)),
  ).toISOString();
}

/** Apps that `appOrder` does not name come last, in catalogue order. */
export function orderApps(apps: SuiteApp[], appOrder: AppId[]): SuiteApp[] {
  const appIds = new Set([...appOrder, ...apps.map((app) => app.id)]);
  return Array.from(appIds).flatMap((appId) => apps.filter((app) => app.id === appId));
}
