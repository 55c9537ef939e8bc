import { onlineManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import type { AccountScope } from "@/lib/account-scope";
import { ignoreApiError, isRefusal } from "@/lib/api/errors";
import { collectDiagnostics } from "@/lib/device/diagnostics";
import { getNextUpdatedAt } from "@/lib/settings";
import type { FeedbackStatus, SettingsValues } from "@/lib/types";
import {
  feedbackQueued,
  feedbackSettled,
  settingsChanged,
  settingsSettled,
} from "@/store/slices/outbox-slice";
import type { AppThunk } from "@/store/types";

export function changeSettings(changes: Partial<SettingsValues>): AppThunk {
  return (dispatch, getState, { scope }) => {
    const serverUpdatedAt = scope?.queryClient.getQueryData(
      scope.queries.settings.queryKey,
    )?.updatedAt;
    const pendingUpdatedAt = getState().outbox.pendingSettings?.updatedAt;
    const updatedAt = serverUpdatedAt
      ? getNextUpdatedAt(serverUpdatedAt, pendingUpdatedAt ?? serverUpdatedAt)
      : null;
    dispatch(settingsChanged({ changes, updatedAt }));
  };
}

/** Queues the draft. Resolves to its status after one attempt, or to null if the session ended. */
export function submitFeedback(): AppThunk<Promise<FeedbackStatus | null>> {
  return async (dispatch, getState, { scope }) => {
    const { category, message, includeDiagnostics } = getState().outbox.feedbackDraft;
    const id = randomUUID();
    dispatch(
      feedbackQueued({
        id,
        category,
        message: message.trim(),
        diagnostics: includeDiagnostics ? collectDiagnostics() : null,
        createdAt: new Date().toISOString(),
      }),
    );
    await scope?.outboxQueue.waitUntilIdle();
    return getState().outbox.feedbackEntries.find((entry) => entry.id === id)?.status ?? null;
  };
}

/** Makes one attempt to send everything queued. What cannot be delivered now stays queued. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, _, { scope }) => {
    if (scope === null || !onlineManager.isOnline()) return;
    await scope.outboxQueue.enqueue(async () => {
      await Promise.all([
        dispatch(sendPendingSettings(scope)).catch(ignoreApiError),
        dispatch(sendQueuedFeedback(scope)).catch(ignoreApiError),
      ]);
    });
  };
}

function sendPendingSettings({ api, queries, queryClient }: AccountScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const pending = getState().outbox.pendingSettings;
    if (pending === null) return;
    try {
      // PUT replaces every field. Reading first keeps the fields that this phone did not change.
      const current = await api.getSettings();
      const updatedAt = pending.updatedAt ?? getNextUpdatedAt(current.updatedAt);
      const stored = await api.putSettings({ ...current, ...pending.changes, updatedAt });
      await queryClient.cancelQueries({ queryKey: queries.settings.queryKey });
      queryClient.setQueryData(queries.settings.queryKey, stored);
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
    // A change made during the request replaced `pending`, and the next flush sends it.
    if (getState().outbox.pendingSettings === pending) dispatch(settingsSettled());
  };
}

function sendQueuedFeedback({ api }: AccountScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queuedEntries = getState().outbox.feedbackEntries.filter(
      ({ status }) => status === "queued",
    );
    for (const entry of queuedEntries.reverse()) {
      try {
        await api.sendFeedback(entry);
        dispatch(feedbackSettled({ id: entry.id, status: "sent" }));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        dispatch(feedbackSettled({ id: entry.id, status: "failed" }));
      }
    }
  };
}
