import { useCatalogue } from "@/hooks/use-catalogue";
import { useIsOnline } from "@/hooks/use-is-online";
import { useResultGroups } from "@/hooks/use-result-groups";
import { useSearchRequest } from "@/hooks/use-search-request";
import { toApiError, type ApiError } from "@/lib/api/errors";
import type { AppId, ResultGroup } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectQueryLengthError } from "@/store/selectors";
import { searchSubmitted } from "@/store/slices/search-slice";

export type SearchState =
  | { status: "idle" }
  | { status: "tooShort" }
  | { status: "tooLong" }
  | { status: "offline" }
  | { status: "loading"; isSlow: boolean }
  | { status: "failed"; error: ApiError }
  | { status: "empty"; query: string }
  | {
      status: "results";
      /** The query that the items matched, which is the corrected one after a correction. */
      query: string;
      correctedQuery: string | null;
      groups: ResultGroup[];
      /** These are earlier results, and the next ones are loading. */
      isUpdating: boolean;
      isSlow: boolean;
      /** The server could not be asked, or failed. */
      isOutdated: boolean;
    };

type SearchResultsView = {
  state: SearchState;
  retry: () => void;
  showMore: (appId: AppId) => void;
};

export function useSearchResults(): SearchResultsView {
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();
  const catalogue = useCatalogue();
  const lengthError = useStoreSelector(selectQueryLengthError);
  const isSlow = useStoreSelector((state) => state.search.isSlow);
  const { results, isLoading, error } = useSearchRequest();
  const { groups, showMore } = useResultGroups(results);

  function getState(): SearchState {
    if (results !== null && groups.length > 0) {
      const { correctedQuery } = results.response;
      return {
        status: "results",
        query: correctedQuery ?? results.criteria.query,
        correctedQuery,
        groups,
        isUpdating: isLoading,
        isSlow: isLoading && isSlow,
        isOutdated: !isOnline || error !== null,
      };
    }
    if (!isOnline) return { status: "offline" };
    if (lengthError !== null) return { status: lengthError === "required" ? "idle" : lengthError };
    // Groups are built from the catalogue, so without it `groups` is empty whatever matched.
    const failure = error ?? catalogue.error;
    if (failure !== null) return { status: "failed", error: toApiError(failure) };
    if (isLoading || results === null || catalogue.status === "loading")
      return { status: "loading", isSlow };
    return { status: "empty", query: results.criteria.query };
  }

  return {
    state: getState(),
    retry: () => {
      dispatch(searchSubmitted());
      if (catalogue.status === "failed") void catalogue.refresh();
    },
    showMore,
  };
}
