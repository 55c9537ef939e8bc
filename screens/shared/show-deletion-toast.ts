import { showConfirmationToast, showErrorToast } from "@/components/organisms/toast-host";
import { formatError } from "@/lib/format/errors";
import type { SavedSearch } from "@/lib/types";

/** Confirms that `savedSearch` was deleted, and offers an Undo that calls `restore`. */
export function showDeletionToast(
  savedSearch: SavedSearch,
  restore: (savedSearch: SavedSearch) => Promise<unknown>,
): void {
  showConfirmationToast(`Deleted “${savedSearch.name}”`, {
    label: "Undo",
    onPress: () => restore(savedSearch).catch((error) => showErrorToast(formatError(error))),
  });
}
