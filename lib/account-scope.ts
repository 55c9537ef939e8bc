import type { QueryClient } from "@tanstack/react-query";

import { AccountApi } from "@/lib/api/account-api";
import { createQueryClient, createSharedQueries, type SharedQueries } from "@/lib/api/queries";
import { createSessionClient, type SessionListeners } from "@/lib/api/session-client";
import type { ServerConnection } from "@/lib/api/transport";
import type { Services } from "@/lib/services";
import { createAccountRecords, type AccountRecords } from "@/lib/storage/account-records";
import { persistQuery } from "@/lib/storage/persist-query";
import type { StoredRecord } from "@/lib/storage/record";
import type { StoredSession } from "@/lib/storage/session-record";
import { createTaskQueue, type TaskQueue } from "@/lib/task-queue";
import type { TokenPair } from "@/lib/types";

/**
 * Everything that belongs to one sign-in. Work that outlives the sign-in still holds the closed
 * scope, whose requests all reject, so it cannot show, store or send anything under the next one.
 */
export type AccountScope = {
  connection: ServerConnection;
  api: AccountApi;
  queryClient: QueryClient;
  queries: SharedQueries;
  records: AccountRecords;
  /** Runs one outbox flush at a time. */
  outboxQueue: TaskQueue;
  getTokens: () => TokenPair;
  updateSession: (changes: Partial<StoredSession>) => Promise<void>;
  close: () => void;
};

type Options = SessionListeners & {
  fetch: Services["fetch"];
  sessionRecord: StoredRecord<StoredSession>;
};

export async function openAccountScope(
  initialSession: StoredSession,
  { fetch, sessionRecord, ...listeners }: Options,
): Promise<AccountScope> {
  let session = initialSession;
  const controller = new AbortController();
  const connection = { serverUrl: session.serverUrl, fetch };
  const getTokens = (): TokenPair => session.tokens;

  async function updateSession(changes: Partial<StoredSession>): Promise<void> {
    if (controller.signal.aborted) return;
    session = { ...session, ...changes };
    await sessionRecord.write(session);
  }

  const api = new AccountApi(
    createSessionClient({
      ...listeners,
      connection,
      getTokens,
      saveTokens: (tokens) => updateSession({ tokens }),
      sessionSignal: controller.signal,
    }),
  );
  const queryClient = createQueryClient();
  const queries = createSharedQueries(api);
  const records = createAccountRecords(session.serverUrl, session.profile.user.id);
  const unsubscribeFunctions = await Promise.all([
    persistQuery(queryClient, queries.apps.queryKey, records.apps),
    persistQuery(queryClient, queries.settings.queryKey, records.settings),
    persistQuery(queryClient, queries.savedSearches.queryKey, records.savedSearches),
  ]);

  function close(): void {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    controller.abort();
    queryClient.clear();
  }

  return {
    connection,
    api,
    queryClient,
    queries,
    records,
    outboxQueue: createTaskQueue(),
    getTokens,
    updateSession,
    close,
  };
}
