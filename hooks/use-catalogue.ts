import { onlineManager, useQuery } from "@tanstack/react-query";

import { useAccountScope } from "@/contexts/account-scope-context";
import { getLoadStatus } from "@/lib/api/queries";
import type { LoadStatus, SuiteApp } from "@/lib/types";
import { useStoreDispatch, useStoreSelector } from "@/store/hooks";
import { selectIsAdmin } from "@/store/selectors";
import { refreshProfile } from "@/store/thunks/session";

type Catalogue = {
  status: LoadStatus;
  /** Null unless `status` is "failed". */
  error: Error | null;
  /** The apps that the user's role allows, in catalogue order. */
  apps: SuiteApp[];
  /** Reloads the apps and the role. */
  refresh: () => Promise<void>;
};

export function useCatalogue(): Catalogue {
  const { queries } = useAccountScope();
  const dispatch = useStoreDispatch();
  const isAdmin = useStoreSelector(selectIsAdmin);
  const query = useQuery(queries.apps);
  const { data, error, refetch } = query;

  return {
    status: getLoadStatus(query),
    error: data === undefined ? error : null,
    // The stored catalogue can be older than the role.
    apps: data?.filter((app) => isAdmin || !app.adminOnly) ?? [],
    refresh: async () => {
      // Offline, `refetch` would not settle until the phone reconnects.
      if (onlineManager.isOnline()) await Promise.all([refetch(), dispatch(refreshProfile())]);
    },
  };
}
