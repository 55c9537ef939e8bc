import { QueryClient, queryOptions, type FetchStatus } from "@tanstack/react-query";

import type { AccountApi } from "@/lib/api/account-api";
import type { LoadStatus } from "@/lib/types";

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed query shows Retry at once, and runs again on reconnect and on foreground.
      queries: { retry: false, staleTime: STALE_TIME_MS, refetchOnReconnect: "always" },
      // A mutation fails offline. Writes that must wait for the network go through the outbox.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** The queries that several screens share. They stay in memory for the whole session. */
export function createSharedQueries(api: AccountApi) {
  return {
    apps: queryOptions({
      queryKey: ["apps"],
      queryFn: ({ signal }) => api.listApps(signal),
      gcTime: Infinity,
    }),
    settings: queryOptions({
      queryKey: ["settings"],
      queryFn: ({ signal }) => api.getSettings(signal),
      gcTime: Infinity,
    }),
    savedSearches: queryOptions({
      queryKey: ["savedSearches"],
      queryFn: ({ signal }) => api.listSavedSearches(signal),
      gcTime: Infinity,
    }),
    newMatchCounts: queryOptions({
      queryKey: ["newMatchCounts"],
      queryFn: ({ signal }) => api.getNewMatchCounts(signal),
      gcTime: Infinity,
    }),
  };
}

export type SharedQueries = ReturnType<typeof createSharedQueries>;

type QuerySnapshot = { data: unknown; isError: boolean; fetchStatus: FetchStatus };

export function getLoadStatus(query: QuerySnapshot): LoadStatus {
  return query.data === undefined ? getStatusWithoutData(query) : "ready";
}

export function getStatusWithoutData({
  fetchStatus,
  isError,
}: QuerySnapshot): Exclude<LoadStatus, "ready"> {
  if (fetchStatus === "paused") return "offline";
  return isError ? "failed" : "loading";
}
