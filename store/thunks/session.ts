import { onlineManager } from "@tanstack/react-query";

import { openAccountScope } from "@/lib/account-scope";
import { revokeTokens } from "@/lib/api/auth-api";
import { ignoreApiError } from "@/lib/api/errors";
import { removeTrailingSlashes } from "@/lib/server-address";
import type { AccountRecords } from "@/lib/storage/account-records";
import { serverUrlRecord } from "@/lib/storage/device-records";
import { removeSessionOfEarlierInstall, type StoredSession } from "@/lib/storage/session-record";
import { EMPTY_OUTBOX } from "@/store/slices/outbox-slice";
import { resultCacheCleared } from "@/store/slices/result-cache-slice";
import {
  profileChanged,
  serverSelected,
  sessionEnded,
  sessionStarted,
  type SignOutReason,
} from "@/store/slices/session-slice";
import type { AppThunk, RootState } from "@/store/types";

/** Runs once at launch. It reads only the device, so a returning user waits for no request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services, sessionRecord }) => {
    await removeSessionOfEarlierInstall(sessionRecord);
    const [storedServerUrl, session] = await Promise.all([
      serverUrlRecord.read(),
      sessionRecord.read(),
    ]);
    const serverUrl =
      services.server.url === null ? storedServerUrl : removeTrailingSlashes(services.server.url);

    if (session !== null && (serverUrl === null || serverUrl === session.serverUrl)) {
      await dispatch(startSession(session));
    } else {
      dispatch(serverSelected(serverUrl));
    }
  };
}

export function startSession(session: StoredSession): AppThunk<Promise<void>> {
  return async (dispatch, _, dependencies) => {
    const scope = await openAccountScope(session, {
      fetch: dependencies.services.fetch,
      sessionRecord: dependencies.sessionRecord,
      onExpired: () => dispatch(signOut("expired")),
      onSuspended: () => dispatch(signOut("suspended")),
      onMembershipMissing: () => void dispatch(refreshProfile()),
    });
    const [history, resultCache, outbox, interruptedSearch] = await Promise.all([
      scope.records.history.read(),
      scope.records.resultCache.read(),
      scope.records.outbox.read(),
      scope.records.interruptedSearch.read(),
    ]);
    void scope.records.interruptedSearch.remove();

    const { serverUrl, profile } = session;
    dependencies.scope?.close();
    dependencies.scope = scope;
    dispatch(
      sessionStarted({ serverUrl, profile, history, resultCache, outbox, interruptedSearch }),
    );
  };
}

/** Reloads the user, role and organisation. When that fails, the stored profile stays in use. */
export function refreshProfile(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { scope }) => {
    if (scope === null || !onlineManager.isOnline()) return;
    const profile = await scope.api.getProfile().catch(ignoreApiError);
    const previous = getState().session.profile;
    if (!profile || previous === null || JSON.stringify(profile) === JSON.stringify(previous))
      return;

    dispatch(profileChanged(profile));
    if (
      profile.membership?.role !== previous.membership?.role ||
      profile.organisation?.id !== previous.organisation?.id
    ) {
      dispatch(resultCacheCleared());
      void scope.queryClient.invalidateQueries();
    }
    await scope.updateSession({ profile });
  };
}

/** The one routine that ends a session. It waits for neither the network nor storage. */
export function signOut(reason: SignOutReason): AppThunk {
  return (dispatch, getState, dependencies) => {
    const { scope, sessionRecord } = dependencies;
    if (scope === null) return;

    scope.close();
    dependencies.scope = null;
    void sessionRecord.remove();
    clearRecords(scope.records, getState(), reason);
    dispatch(sessionEnded(reason));
    if (reason === "requested")
      void revokeTokens(scope.connection, scope.getTokens()).catch(ignoreApiError);
  };
}

/** Removes the server's data. The user's own unsent work stays, unless they chose to discard it. */
function clearRecords(
  records: AccountRecords,
  { search, outbox }: RootState,
  reason: SignOutReason,
): void {
  void records.apps.remove();
  void records.settings.remove();
  void records.savedSearches.remove();
  void records.resultCache.remove();

  if (reason !== "expired") {
    void records.history.remove();
  } else if (search.text !== "") {
    void records.interruptedSearch.write({
      query: search.text,
      filters: search.criteria.filters,
      contacts: search.contacts,
    });
  }

  if (reason === "requested") {
    const { pendingSettings } = outbox;
    void records.outbox.remove();
    if (pendingSettings !== null) void records.outbox.write({ ...EMPTY_OUTBOX, pendingSettings });
  }
}
