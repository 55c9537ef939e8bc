import type { Services } from "@/lib/services";

const SESSION_KEY = "ninefold-preview.session";

/**
 * Stand-ins for what a browser lacks. `appLinkMode` sets what an app's scheme does: "installed"
 * succeeds, "pending" never settles, and any other value rejects as a missing app would.
 */
export function createBrowserServices(appLinkMode: string | null): Partial<Services> {
  async function openTab(url: string): Promise<void> {
    window.open(url, "_blank", "noopener");
  }

  return {
    tokenStorage: {
      read: async () => localStorage.getItem(SESSION_KEY),
      write: async (value) => localStorage.setItem(SESSION_KEY, value),
      remove: async () => localStorage.removeItem(SESSION_KEY),
    },
    linkOpener: {
      openUrl: async (url) => {
        if (/^https?:/.test(url)) return openTab(url);
        if (appLinkMode === "pending") return new Promise(() => undefined);
        if (appLinkMode !== "installed") throw new Error(`No installed app handles ${url}`);
      },
      openBrowser: openTab,
    },
    shareLink: ({ url }) => navigator.clipboard.writeText(url),
  };
}
