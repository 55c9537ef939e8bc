import { useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { hasStatus } from "@/lib/api/errors";
import { getStatusWithoutData } from "@/lib/api/queries";
import type { ItemPreview } from "@/lib/types";
import { useStoreDispatch } from "@/store/hooks";
import { itemBecameUnavailable } from "@/store/slices/search-slice";

type PreviewState =
  | { status: "loading" | "offline" | "failed" | "unavailable" }
  | { status: "ready"; preview: ItemPreview };

/** `query` selects the words that are highlighted in the body. */
export function usePreview(
  itemId: string,
  query: string,
): { state: PreviewState; retry: () => void } {
  const { api } = useAccountScope();
  const dispatch = useStoreDispatch();
  const previewQuery = useQuery({
    queryKey: ["preview", itemId, query],
    queryFn: ({ signal }) =>
      api.getPreview(itemId, query, signal).catch((error: unknown) => {
        if (!hasStatus(error, 403, 404)) throw error;
        dispatch(itemBecameUnavailable(itemId));
        return null;
      }),
    // Access can be revoked at any time, so each visit asks the server.
    gcTime: 0,
  });

  function getState(): PreviewState {
    const { data: preview } = previewQuery;
    if (preview === undefined) return { status: getStatusWithoutData(previewQuery) };
    return preview === null ? { status: "unavailable" } : { status: "ready", preview };
  }

  return { state: getState(), retry: () => void previewQuery.refetch() };
}
