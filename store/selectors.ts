import { createSelector } from "@reduxjs/toolkit";

import { QUERY_LENGTH } from "@/constants/limits";
import { findInCache } from "@/lib/search/result-cache";
import { validateLength, type LengthError } from "@/lib/text";
import type { AppId } from "@/lib/types";
import type { RootState } from "@/store/types";

export type SessionStatus =
  "restoring" | "needsServer" | "signedOut" | "noOrganisation" | "signedIn";

export function selectSessionStatus({ session }: RootState): SessionStatus {
  if (session.isRestoring) return "restoring";
  if (session.serverUrl === null) return "needsServer";
  if (session.profile === null) return "signedOut";
  return session.profile.membership ? "signedIn" : "noOrganisation";
}

export function selectIsAdmin({ session }: RootState): boolean {
  const membership = session.profile?.membership;
  return membership?.role === "admin" && membership.status === "active";
}

export function selectOrganisationId({ session }: RootState): string | undefined {
  return session.profile?.organisation?.id;
}

/** Counts queued and failed entries, and the draft if it has text. */
export function selectUnsentFeedbackCount({ outbox }: RootState): number {
  const draftCount = outbox.feedbackDraft.message.trim() === "" ? 0 : 1;
  return draftCount + outbox.feedbackEntries.filter(({ status }) => status !== "sent").length;
}

export function selectHasQueuedWrites({ outbox }: RootState): boolean {
  return (
    outbox.pendingSettings !== null ||
    outbox.feedbackEntries.some(({ status }) => status === "queued")
  );
}

export function selectQueryLengthError({ search }: RootState): LengthError | null {
  return validateLength(search.text.trim(), QUERY_LENGTH);
}

/** The cached response supplies the counts of outdated results, and reflects removed items. */
export const selectMatchCounts = createSelector(
  [
    (state: RootState) => state.search.matchCounts,
    (state: RootState) => state.search.criteria,
    (state: RootState) => state.resultCache,
  ],
  (matchCounts, criteria, resultCache): Partial<Record<AppId, number>> => {
    const counts = { ...matchCounts };
    for (const { appId, matchCount } of findInCache(resultCache, criteria)?.response.groups ?? []) {
      counts[appId] = matchCount > 0 ? matchCount : undefined;
    }
    return counts;
  },
);
