import {
  checkHealth,
  fetchProfile,
  requestPasswordTokens,
  requestSsoTokens,
} from "@/lib/api/auth-api";
import { hasCode } from "@/lib/api/errors";
import { parseServerAddress, type ServerAddressError } from "@/lib/server-address";
import { serverUrlRecord } from "@/lib/storage/device-records";
import { serverSelected, sessionEnded, signInAttempted } from "@/store/slices/session-slice";
import { startSession } from "@/store/thunks/session";
import type { AppThunk } from "@/store/types";

export type Credentials =
  { method: "password"; email: string; password: string } | { method: "sso"; email: string };

/** Rejects with an `ApiError`, except for a suspension, which Sign-in shows as a notice. */
export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, sessionRecord }) => {
    const { serverUrl } = getState().session;
    if (serverUrl === null) throw new Error("signIn requires session.serverUrl.");
    const connection = { serverUrl, fetch: services.fetch };
    const { email } = credentials;

    dispatch(signInAttempted());
    try {
      const response =
        credentials.method === "password"
          ? await requestPasswordTokens(connection, { email, password: credentials.password })
          : await requestSsoTokens(connection, services.authBrowser, email);
      if (response === null) return;

      const tokens = { accessToken: response.accessToken, refreshToken: response.refreshToken };
      const session = { serverUrl, tokens, profile: await fetchProfile(connection, tokens) };
      // The user may have chosen another server while these requests were in flight.
      if (getState().session.serverUrl !== serverUrl) return;
      await sessionRecord.write(session);
      await dispatch(startSession(session));
    } catch (error) {
      if (!hasCode(error, "membership_suspended")) throw error;
      dispatch(sessionEnded("suspended"));
    }
  };
}

/** Checks a typed address and remembers it. Resolves to null on success. */
export function connectToServer(address: string): AppThunk<Promise<ServerAddressError | null>> {
  return async (dispatch, _, { services }) => {
    const { url, error } = parseServerAddress(address, services.server.allowedProtocols);
    if (url === null) return error;
    try {
      await checkHealth({ serverUrl: url, fetch: services.fetch });
    } catch {
      return "unreachable";
    }
    await serverUrlRecord.write(url);
    dispatch(serverSelected(url));
    return null;
  };
}
