import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";

import type { StoredRecord } from "@/lib/storage/record";

/** Loads `record` into the query as stale data, and then stores each new value of the query. */
export async function persistQuery<T>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  record: StoredRecord<T>,
): Promise<() => void> {
  const storedData = await record.read();
  if (storedData !== null) queryClient.setQueryData(queryKey, storedData, { updatedAt: 0 });

  const queryHash = hashKey(queryKey);
  return queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type === "updated" &&
      event.action.type === "success" &&
      event.query.queryHash === queryHash
    ) {
      void record.write(event.query.state.data);
    }
  });
}
