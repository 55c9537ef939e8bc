import { AppState } from "react-native";

import type { Services } from "@/lib/services";

const DEEP_LINK_TIMEOUT_MS = 2_000;

/**
 * Opens `url`, and calls `onFailure` when that rejects or is still pending after the timeout.
 * `onSuccess` can follow a timeout, when the other app was only slow to start.
 */
export async function openDeepLink(
  linkOpener: Services["linkOpener"],
  url: string,
  { onSuccess, onFailure }: { onSuccess: () => void; onFailure: () => void },
): Promise<void> {
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    onFailure();
  }, DEEP_LINK_TIMEOUT_MS);
  // Android pauses timers in the background, so a running one would fire on the user's return.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") clearTimeout(timer);
  });
  try {
    await linkOpener.openUrl(url);
    onSuccess();
  } catch {
    if (!hasTimedOut) onFailure();
  } finally {
    clearTimeout(timer);
    subscription.remove();
  }
}
