import { useState } from "react";

import { useServices } from "@/contexts/services-context";
import { useCatalogue } from "@/hooks/use-catalogue";
import { openDeepLink } from "@/lib/links";
import type { LaunchFallback, SearchItem, SuiteApp } from "@/lib/types";

type Launcher = {
  openApp: (app: SuiteApp) => void;
  openItem: (item: SearchItem) => void;
  /** Not null while the sheet with the store and browser options is to be shown. */
  fallback: LaunchFallback | null;
  dismissFallback: () => void;
  openStore: (url: string) => Promise<void>;
  openBrowser: (url: string) => Promise<void>;
};

export function useLauncher(): Launcher {
  const { linkOpener } = useServices();
  const { apps } = useCatalogue();
  const [fallback, setFallback] = useState<LaunchFallback | null>(null);

  function dismissFallback(): void {
    setFallback(null);
  }

  function openLink(app: SuiteApp, url: string | null, webUrl: string): void {
    const showFallback = (): void => setFallback({ app, storeUrl: app.storeUrl, webUrl });
    if (url === null) {
      showFallback();
    } else {
      void openDeepLink(linkOpener, url, { onSuccess: dismissFallback, onFailure: showFallback });
    }
  }

  return {
    openApp: (app) => openLink(app, app.launchUrl, app.webUrl),
    openItem: (item) => {
      const app = apps.find(({ id }) => id === item.appId);
      if (app)
        openLink(app, item.deepLink ?? item.webUrl ?? app.launchUrl, item.webUrl ?? app.webUrl);
    },
    fallback,
    dismissFallback,
    openStore: linkOpener.openUrl,
    openBrowser: linkOpener.openBrowser,
  };
}
