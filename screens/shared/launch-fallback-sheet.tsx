import type { ReactElement } from "react";

import { InstallSheet } from "@/components/organisms/install-sheet";
import { showErrorToast } from "@/components/organisms/toast-host";
import type { useLauncher } from "@/hooks/use-launcher";

type LaunchFallbackSheetProps = { launcher: ReturnType<typeof useLauncher> };

/** Shows the install sheet while `launcher` has an app that did not open. */
export function LaunchFallbackSheet({ launcher }: LaunchFallbackSheetProps): ReactElement | null {
  if (!launcher.fallback) return null;

  function handleOpenStore(url: string): void {
    launcher.dismissFallback();
    launcher.openStore(url).catch(() => showErrorToast("Couldn't open the store."));
  }

  function handleOpenBrowser(url: string): void {
    launcher.dismissFallback();
    launcher.openBrowser(url).catch(() => showErrorToast("Couldn't open the browser."));
  }

  return (
    <InstallSheet
      fallback={launcher.fallback}
      onOpenStore={handleOpenStore}
      onOpenBrowser={handleOpenBrowser}
      onClose={launcher.dismissFallback}
    />
  );
}
