import { combineSlices } from "@reduxjs/toolkit";

import { historySlice } from "@/store/slices/history-slice";
import { outboxSlice } from "@/store/slices/outbox-slice";
import { resultCacheSlice } from "@/store/slices/result-cache-slice";
import { searchSlice } from "@/store/slices/search-slice";
import { sessionSlice } from "@/store/slices/session-slice";

export const rootReducer = combineSlices(
  sessionSlice,
  searchSlice,
  historySlice,
  resultCacheSlice,
  outboxSlice,
);
