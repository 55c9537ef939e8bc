import { AuthRequest } from "expo-auth-session";

import { ApiError } from "@/lib/api/errors";
import { sendRequest, type ServerConnection } from "@/lib/api/transport";
import type { Services } from "@/lib/services";
import type { Profile, TokenPair } from "@/lib/types";

const SSO_CLIENT_ID = "ninefold";

export async function checkHealth(connection: ServerConnection): Promise<void> {
  const { service } = await sendRequest(connection, (client) => client.GET("/health"));
  if (service !== "ninefold")
    throw new ApiError("network", "GET /health was answered by another service.");
}

export function requestPasswordTokens(
  connection: ServerConnection,
  body: { email: string; password: string },
): Promise<TokenPair> {
  return sendRequest(connection, (client) => client.POST("/auth/login", { body }));
}

/** Runs the authorization code flow with PKCE. Resolves to null when the user closes the browser. */
export async function requestSsoTokens(
  connection: ServerConnection,
  authBrowser: Services["authBrowser"],
  email: string,
): Promise<TokenPair | null> {
  const { redirectUri } = authBrowser;
  // Without this check, an unreachable server would leave the user on the browser's error page.
  await checkHealth(connection);

  const request = new AuthRequest({
    clientId: SSO_CLIENT_ID,
    redirectUri,
    extraParams: { login_hint: email },
  });
  const authorizationEndpoint = `${connection.serverUrl}/auth/sso`;
  const redirectUrl = await authBrowser.open(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
  );
  if (redirectUrl === null) return null;

  const result = request.parseReturnUrl(redirectUrl);
  if (result.type === "error" && result.error)
    throw new ApiError(result.error.code, result.error.message);

  const code = result.type === "success" ? result.params.code : undefined;
  const { codeVerifier } = request;
  if (!code || !codeVerifier)
    throw new ApiError("sso_failed", "The redirect URL has no code parameter.");
  return sendRequest(connection, (client) =>
    client.POST("/auth/sso/token", { body: { code, codeVerifier, redirectUri } }),
  );
}

export function fetchProfile(
  connection: ServerConnection,
  { accessToken }: TokenPair,
): Promise<Profile> {
  return sendRequest(connection, (client) => client.GET("/me"), { accessToken });
}

export async function revokeTokens(
  connection: ServerConnection,
  { refreshToken }: TokenPair,
): Promise<void> {
  await sendRequest(connection, (client) =>
    client.POST("/auth/logout", { body: { refreshToken } }),
  );
}
