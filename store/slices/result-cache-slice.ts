import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import {
  addToCache,
  pruneCache,
  removeItemFromCache,
  type ResultCache,
} from "@/lib/search/result-cache";
import { itemBecameUnavailable, resultsReceived } from "@/store/slices/search-slice";
import { sessionEnded, sessionStarted } from "@/store/slices/session-slice";

const initialState: ResultCache = [];

export const resultCacheSlice = createSlice({
  name: "resultCache",
  initialState,
  reducers: {
    resultCachePruned(cache, { payload: now }: PayloadAction<number>) {
      const prunedCache = pruneCache(cache, now);
      return prunedCache.length === cache.length ? cache : prunedCache;
    },
    resultCacheCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_, { payload }) => payload.resultCache ?? initialState)
      .addCase(sessionEnded, () => initialState)
      .addCase(resultsReceived, (cache, { payload }) =>
        addToCache(cache, payload.results, payload.receivedAt),
      )
      .addCase(itemBecameUnavailable, (cache, { payload: itemId }) =>
        removeItemFromCache(cache, itemId),
      );
  },
});

export const { resultCachePruned, resultCacheCleared } = resultCacheSlice.actions;
