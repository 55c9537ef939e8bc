import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PendingSettings } from "@/lib/settings";
import type { Outbox } from "@/lib/storage/account-records";
import type { FeedbackDraft, FeedbackEntry, FeedbackRequest } from "@/lib/types";
import { sessionEnded, sessionStarted } from "@/store/slices/session-slice";

/** Unsent entries are never dropped, however many there are. */
const MAX_SENT_FEEDBACK_COUNT = 10;

type OutboxState = Outbox & {
  /** True while the latest change is only in memory, because writing it to the device failed. */
  isStorageFull: boolean;
};

export const EMPTY_OUTBOX: Outbox = {
  feedbackDraft: { category: "idea", message: "", includeDiagnostics: false },
  feedbackEntries: [],
  pendingSettings: null,
};

const initialState: OutboxState = { ...EMPTY_OUTBOX, isStorageFull: false };

export const outboxSlice = createSlice({
  name: "outbox",
  initialState,
  reducers: {
    feedbackDraftChanged(state, { payload: changes }: PayloadAction<Partial<FeedbackDraft>>) {
      state.feedbackDraft = { ...state.feedbackDraft, ...changes };
    },
    feedbackQueued(state, { payload: feedback }: PayloadAction<FeedbackRequest>) {
      state.feedbackEntries.unshift({ ...feedback, status: "queued" });
      state.feedbackDraft = EMPTY_OUTBOX.feedbackDraft;
    },
    feedbackSettled(state, { payload }: PayloadAction<{ id: string; status: "sent" | "failed" }>) {
      const entries = state.feedbackEntries.map((entry) =>
        entry.id === payload.id ? { ...entry, ...payload } : entry,
      );
      const excessEntries = entries
        .filter(({ status }) => status === "sent")
        .slice(MAX_SENT_FEEDBACK_COUNT);
      state.feedbackEntries = entries.filter((entry) => !excessEntries.includes(entry));
    },
    /** Moves a failed message back into the form, after any text that is already there. */
    feedbackReopened(state, { payload: entry }: PayloadAction<FeedbackEntry>) {
      state.feedbackDraft = {
        category: entry.category,
        message: [state.feedbackDraft.message.trim(), entry.message].filter(Boolean).join("\n\n"),
        includeDiagnostics: Boolean(entry.diagnostics),
      };
      state.feedbackEntries = state.feedbackEntries.filter(({ id }) => id !== entry.id);
    },
    feedbackRemoved(state, { payload: entry }: PayloadAction<FeedbackEntry>) {
      state.feedbackEntries = state.feedbackEntries.filter(({ id }) => id !== entry.id);
    },
    settingsChanged(state, { payload: { changes, updatedAt } }: PayloadAction<PendingSettings>) {
      state.pendingSettings = {
        changes: { ...state.pendingSettings?.changes, ...changes },
        updatedAt,
      };
    },
    settingsSettled(state) {
      state.pendingSettings = null;
    },
    outboxWriteFinished(state, { payload }: PayloadAction<{ isStored: boolean }>) {
      state.isStorageFull = !payload.isStored;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_, { payload }) => ({ ...initialState, ...payload.outbox }))
      .addCase(sessionEnded, () => initialState);
  },
});

export const {
  feedbackDraftChanged,
  feedbackQueued,
  feedbackSettled,
  feedbackReopened,
  feedbackRemoved,
  settingsChanged,
  settingsSettled,
  outboxWriteFinished,
} = outboxSlice.actions;
