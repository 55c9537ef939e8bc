import * as Linking from "expo-linking";
import * as WebBrowser from "expo-web-browser";

import type { Services } from "@/lib/services";

/** Android can report "dismiss" shortly before it delivers the redirect of a successful sign-in. */
const LATE_REDIRECT_TIMEOUT_MS = 1_000;

export function createAuthBrowser(redirectUri: string): Services["authBrowser"] {
  async function openAuthSession(authorizationUrl: string): Promise<string | null> {
    let deliveredUrl: string | null = null;
    const subscription = Linking.addEventListener("url", ({ url }) => {
      if (url.startsWith(redirectUri)) deliveredUrl = url;
    });
    try {
      const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, redirectUri);
      if (result.type === "success") return result.url;
      if (result.type === WebBrowser.WebBrowserResultType.DISMISS && deliveredUrl === null) {
        await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
      }
      return deliveredUrl;
    } finally {
      subscription.remove();
    }
  }

  return { redirectUri, open: openAuthSession };
}
