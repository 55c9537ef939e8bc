import { useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { useIsOnline } from "@/hooks/use-is-online";
import { useSettings } from "@/hooks/use-settings";
import { findInCache } from "@/lib/search/result-cache";
import type { SearchResults } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { fetchResults } from "@/store/thunks/search";

type SearchRequest = {
  /** The response, or else the best substitute: earlier results while loading, or cached ones. */
  results: SearchResults | null;
  isLoading: boolean;
  error: Error | null;
};

/** Requests the current criteria. A change of criteria aborts the request that is in flight. */
export function useSearchRequest(): SearchRequest {
  const { api } = useAccountScope();
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();
  const { perAppLimit } = useSettings().settings;
  const criteria = useStoreSelector((state) => state.search.criteria);
  const runNumber = useStoreSelector((state) => state.search.runNumber);
  const latestResults = useStoreSelector((state) => state.search.latestResults);
  const resultCache = useStoreSelector((state) => state.resultCache);

  const { data, error, isPending } = useQuery({
    queryKey: ["search", criteria, perAppLimit, runNumber],
    queryFn: ({ signal }) => dispatch(fetchResults(api, criteria, perAppLimit, signal)),
    enabled: criteria.query !== "",
    // Shown results never reload by themselves, which would lose the pages from "Show more".
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: 0,
  });

  const isLoading = isOnline && isPending;
  const earlierResults = isLoading ? latestResults : null;
  return {
    results: data ?? earlierResults ?? findInCache(resultCache, criteria),
    isLoading,
    error,
  };
}
