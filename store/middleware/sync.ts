import { createAction, isAnyOf } from "@reduxjs/toolkit";

import { selectHasQueuedWrites } from "@/store/selectors";
import { feedbackQueued, settingsChanged } from "@/store/slices/outbox-slice";
import { resultCachePruned } from "@/store/slices/result-cache-slice";
import { sessionStarted } from "@/store/slices/session-slice";
import { flushOutbox } from "@/store/thunks/outbox";
import { refreshProfile } from "@/store/thunks/session";
import type { StartListening } from "@/store/types";

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Dispatched when the app returns to the foreground or the phone reconnects. */
export const syncRequested = createAction("sync/requested");

export function addSyncListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, syncRequested),
    effect: async (_, { dispatch }) => {
      dispatch(resultCachePruned(Date.now()));
      await dispatch(refreshProfile());
    },
  });

  startListening({
    matcher: isAnyOf(sessionStarted, syncRequested, feedbackQueued, settingsChanged),
    effect: async (_, listener) => {
      listener.cancelActiveListeners();
      let retryDelayMs = FIRST_RETRY_DELAY_MS;
      while (selectHasQueuedWrites(listener.getState())) {
        await listener.dispatch(flushOutbox());
        await listener.delay(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    },
  });
}
