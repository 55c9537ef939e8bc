import type { AccountScope } from "@/lib/account-scope";
import { hasStatus, ignoreApiError } from "@/lib/api/errors";
import type { NewSavedSearch, SavedSearch, SavedSearchUpdate } from "@/lib/types";

export function createSavedSearch(
  scope: AccountScope,
  search: NewSavedSearch,
): Promise<SavedSearch> {
  return writeAndReload(scope, async () => {
    const created = await scope.api.createSavedSearch(search);
    await updateList(scope, (list) =>
      [created, ...list.filter(({ id }) => id !== created.id)].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      ),
    );
    return created;
  });
}

export function updateSavedSearch(
  scope: AccountScope,
  id: string,
  changes: SavedSearchUpdate,
): Promise<SavedSearch> {
  return writeAndReload(scope, async () => {
    const updated = await scope.api.updateSavedSearch(id, changes);
    await updateList(scope, (list) => list.map((entry) => (entry.id === id ? updated : entry)));
    return updated;
  });
}

export function deleteSavedSearch(scope: AccountScope, id: string): Promise<void> {
  return writeAndReload(scope, async () => {
    try {
      await scope.api.deleteSavedSearch(id);
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
    }
    await updateList(scope, (list) => list.filter((entry) => entry.id !== id));
  });
}

/** Undoes a deletion. The original times keep the entry's position and its new-match count. */
export async function restoreSavedSearch(
  scope: AccountScope,
  { name, query, filters, createdAt, lastRunAt }: SavedSearch,
): Promise<void> {
  await createSavedSearch(scope, { name, query, filters, createdAt, lastRunAt });
  void scope.queryClient.invalidateQueries({ queryKey: scope.queries.newMatchCounts.queryKey });
}

/** A failure is not reported: its only effect is that the new-match count returns. */
export async function markSavedSearchAsRun(
  scope: AccountScope,
  { id }: SavedSearch,
): Promise<void> {
  const { queryKey } = scope.queries.newMatchCounts;
  await scope.queryClient.cancelQueries({ queryKey });
  scope.queryClient.setQueryData(queryKey, (counts) => counts && { ...counts, [id]: 0 });
  await updateSavedSearch(scope, id, { markAsRun: true }).catch(ignoreApiError);
  void scope.queryClient.invalidateQueries({ queryKey });
}

/** Reloads after a failure too, since the server may have applied a write whose response was lost. */
async function writeAndReload<T>(scope: AccountScope, write: () => Promise<T>): Promise<T> {
  try {
    return await write();
  } finally {
    void scope.queryClient.invalidateQueries({ queryKey: scope.queries.savedSearches.queryKey });
  }
}

async function updateList(
  scope: AccountScope,
  update: (list: SavedSearch[]) => SavedSearch[],
): Promise<void> {
  const { queryKey } = scope.queries.savedSearches;
  // A list that was requested before the write would otherwise overwrite this update.
  await scope.queryClient.cancelQueries({ queryKey });
  scope.queryClient.setQueryData(queryKey, (list) => list && update(list));
}
