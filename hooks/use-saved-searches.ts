import { useMutation, useMutationState, useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { useIsOnline } from "@/hooks/use-is-online";
import { getLoadStatus } from "@/lib/api/queries";
import { deleteSavedSearch, restoreSavedSearch, updateSavedSearch } from "@/lib/saved-searches";
import type { LoadStatus, SavedSearch } from "@/lib/types";

const DELETE_MUTATION_KEY = ["deleteSavedSearch"];

/** `rename`, `remove` and `restore` reject with an `ApiError`. */
type SavedSearches = {
  status: LoadStatus;
  savedSearches: SavedSearch[];
  /** By saved search id: the matches modified since it last ran. */
  newMatchCounts: Record<string, number>;
  canEdit: boolean;
  refresh: () => Promise<void>;
  rename: (savedSearch: SavedSearch, name: string) => Promise<SavedSearch>;
  /** Hides the entry at once. It returns if the request fails. */
  remove: (savedSearch: SavedSearch) => Promise<void>;
  restore: (savedSearch: SavedSearch) => Promise<void>;
};

export function useSavedSearches(): SavedSearches {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  const listQuery = useQuery(scope.queries.savedSearches);
  const countsQuery = useQuery(scope.queries.newMatchCounts);
  const { mutateAsync: deleteById } = useMutation({
    mutationKey: DELETE_MUTATION_KEY,
    mutationFn: (id: string) => deleteSavedSearch(scope, id),
  });
  const deletingIds = useMutationState({
    filters: { mutationKey: DELETE_MUTATION_KEY, status: "pending" },
    select: (mutation) => mutation.state.variables,
  });

  return {
    status: getLoadStatus(listQuery),
    savedSearches: listQuery.data?.filter(({ id }) => !deletingIds.includes(id)) ?? [],
    newMatchCounts: countsQuery.data ?? {},
    canEdit: isOnline,
    refresh: async () => {
      if (isOnline) await Promise.all([listQuery.refetch(), countsQuery.refetch()]);
    },
    rename: ({ id }, name) => updateSavedSearch(scope, id, { name: name.trim() }),
    remove: ({ id }) => deleteById(id),
    restore: (savedSearch) => restoreSavedSearch(scope, savedSearch),
  };
}
