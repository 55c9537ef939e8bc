import type { IncomingMessage, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";
import type { Provider } from "oidc-provider";

import testLogins from "../test-logins.json";
import { renderLoginPage } from "./pages";

/** Shows the login form on GET. On POST, accepts any email address with the test password. */
export async function handleLogin(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, response);
  if (request.method !== "POST") {
    sendPage(response, 200, renderLoginPage(String(params.login_hint ?? "")));
    return;
  }

  const form = new URLSearchParams(await text(request));
  if (form.has("cancel")) {
    await provider.interactionFinished(request, response, { error: "access_denied" });
    return;
  }

  const email = form.get("email")?.trim().toLowerCase() ?? "";
  if (email === "" || form.get("password") !== testLogins.password) {
    sendPage(response, 401, renderLoginPage(email, "That email and password don’t match."));
    return;
  }

  // Granting the requested scopes here skips the consent page, as for a first-party client.
  const grant = new provider.Grant({ accountId: email, clientId: String(params.client_id) });
  grant.addOIDCScope(String(params.scope));
  await provider.interactionFinished(request, response, {
    login: { accountId: email },
    consent: { grantId: await grant.save() },
  });
}

export function sendPage(response: ServerResponse, statusCode: number, html: string): void {
  response.writeHead(statusCode, {
    "Cache-Control": "no-store",
    "Content-Type": "text/html; charset=utf-8",
  });
  response.end(html);
}
