import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { getSearchKey } from "@/lib/search/filters";
import type { RecentSearch } from "@/lib/types";
import { settingsChanged } from "@/store/slices/outbox-slice";
import { sessionEnded, sessionStarted } from "@/store/slices/session-slice";

const MAX_RECENT_SEARCH_COUNT = 20;

/** Newest first. */
const initialState: RecentSearch[] = [];

export const historySlice = createSlice({
  name: "history",
  initialState,
  reducers: {
    searchRecorded: (history, { payload: search }: PayloadAction<RecentSearch>) =>
      [search, ...excludeSearch(history, search)].slice(0, MAX_RECENT_SEARCH_COUNT),
    recentSearchRemoved: (history, { payload: search }: PayloadAction<RecentSearch>) =>
      excludeSearch(history, search),
    historyCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_, { payload }) => payload.history ?? initialState)
      .addCase(sessionEnded, () => initialState)
      .addCase(settingsChanged, (history, { payload }) =>
        payload.changes.keepHistory === false ? initialState : history,
      );
  },
});

export const { searchRecorded, recentSearchRemoved, historyCleared } = historySlice.actions;

function excludeSearch(history: RecentSearch[], search: RecentSearch): RecentSearch[] {
  const key = getSearchKey(search);
  return history.filter((entry) => getSearchKey(entry) !== key);
}
