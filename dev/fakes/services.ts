import { ORGANISATION } from "@/dev/fakes/people";
import type { FakeServer } from "@/dev/fakes/server";
import type { Services } from "@/lib/services";

const REDIRECT_URI = "ninefold://auth/sso";

const FAKE_SERVER_URL = `https://search.${ORGANISATION.domain}`;

/** Connects the app to `server`. Single sign-on succeeds at once for the organisation's domain. */
export function createFakeServices(
  server: FakeServer,
): Pick<Services, "server" | "fetch" | "authBrowser"> {
  return {
    server: { url: FAKE_SERVER_URL, allowedProtocols: ["https:"] },
    fetch: (request) => server.fetch(request),
    authBrowser: {
      redirectUri: REDIRECT_URI,
      open: async (authorizationUrl) => {
        const { searchParams } = new URL(authorizationUrl);
        const email = searchParams.get("login_hint") ?? "";
        const result = new URLSearchParams({ state: searchParams.get("state") ?? "" });
        if (email.endsWith(`@${ORGANISATION.domain}`)) result.set("code", email);
        else result.set("error", "sso_not_configured");
        return `${REDIRECT_URI}?${result}`;
      },
    },
  };
}
