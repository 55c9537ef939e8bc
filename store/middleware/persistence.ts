import { isAnyOf } from "@reduxjs/toolkit";

import { syncRequested } from "@/store/middleware/sync";
import { outboxWriteFinished } from "@/store/slices/outbox-slice";
import { sessionEnded, sessionStarted } from "@/store/slices/session-slice";
import type { AppThunk, StartListening } from "@/store/types";

/** These actions load or unload an account's data, and do not change it. */
const isSessionBoundary = isAnyOf(sessionStarted, sessionEnded);

/** Writes each persisted slice to the signed-in account's record whenever the slice changes. */
export function addPersistenceListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      state.history !== previous.history && !isSessionBoundary(action),
    effect: async (_, { extra, getState }) => {
      await extra.scope?.records.history.write(getState().history);
    },
  });

  startListening({
    predicate: (action, state, previous) =>
      state.resultCache !== previous.resultCache && !isSessionBoundary(action),
    effect: async (_, { extra, getState }) => {
      await extra.scope?.records.resultCache.write(getState().resultCache);
    },
  });

  startListening({
    predicate: (action, state, previous) => {
      if (syncRequested.match(action)) return state.outbox.isStorageFull;
      return (
        state.outbox !== previous.outbox &&
        !isSessionBoundary(action) &&
        !outboxWriteFinished.match(action)
      );
    },
    effect: (_, { dispatch }) => dispatch(storeOutbox()),
  });
}

function storeOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, dependencies) => {
    const { scope } = dependencies;
    if (scope === null) return;

    let isStored = await scope.records.outbox.write(getState().outbox);
    if (!isStored) {
      // Cached results can be fetched again, so they are evicted to free storage for the outbox.
      await scope.records.resultCache.remove();
      if (dependencies.scope !== scope) return;
      isStored = await scope.records.outbox.write(getState().outbox);
    }
    if (dependencies.scope === scope) dispatch(outboxWriteFinished({ isStored }));
  };
}
