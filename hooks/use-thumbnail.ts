import { useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { getStatusWithoutData } from "@/lib/api/queries";
import type { SearchItem, ThumbnailState } from "@/lib/types";

/** The image lives only in the account's query cache. Render it with `cachePolicy="none"`. */
export function useThumbnail({ id, thumbnailKey }: SearchItem): ThumbnailState {
  const { api } = useAccountScope();
  const query = useQuery({
    queryKey: ["thumbnail", id, thumbnailKey],
    queryFn: ({ signal }) => api.getThumbnailUri(id, signal),
    enabled: thumbnailKey !== null,
    staleTime: "static",
  });

  if (thumbnailKey === null) return { status: "none" };
  if (query.data !== undefined) return { status: "ready", uri: query.data };
  return { status: getStatusWithoutData(query) === "loading" ? "loading" : "failed" };
}
