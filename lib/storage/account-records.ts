import { z } from "zod/v3";

import type { ResultCache } from "@/lib/search/result-cache";
import type { PendingSettings } from "@/lib/settings";
import {
  contactSchema,
  feedbackRequestSchema,
  filtersSchema,
  savedSearchSchema,
  searchResponseSchema,
  settingsSchema,
  settingsValuesSchema,
  sortOrderSchema,
  suiteAppSchema,
  timestampSchema,
} from "@/lib/storage/api-schemas";
import { createAsyncStorageRecord, type StoredRecord } from "@/lib/storage/record";
import type {
  FeedbackDraft,
  FeedbackEntry,
  RecentSearch,
  SavedSearch,
  SearchDefinition,
  SearchSettings,
  SuiteApp,
} from "@/lib/types";

/** One record holds the draft and the queue, so that a message moves between them in one write. */
export type Outbox = {
  feedbackDraft: FeedbackDraft;
  /** Newest first. */
  feedbackEntries: FeedbackEntry[];
  pendingSettings: PendingSettings | null;
};

export type AccountRecords = {
  apps: StoredRecord<SuiteApp[]>;
  settings: StoredRecord<SearchSettings>;
  savedSearches: StoredRecord<SavedSearch[]>;
  history: StoredRecord<RecentSearch[]>;
  resultCache: StoredRecord<ResultCache>;
  outbox: StoredRecord<Outbox>;
  /** The search that was open when the session expired. */
  interruptedSearch: StoredRecord<SearchDefinition>;
};

const searchDefinitionSchema = z.object({
  query: z.string(),
  filters: filtersSchema,
  contacts: z.array(contactSchema),
});

const recentSearchSchema = searchDefinitionSchema.extend({ runAt: timestampSchema });

const cacheEntrySchema = z.object({
  results: z.object({
    criteria: z.object({ query: z.string(), filters: filtersSchema, sort: sortOrderSchema }),
    response: searchResponseSchema,
  }),
  cachedAt: z.number(),
  byteCount: z.number(),
});

const outboxSchema = z.object({
  feedbackDraft: z.object({
    category: feedbackRequestSchema.shape.category,
    message: z.string(),
    includeDiagnostics: z.boolean(),
  }),
  feedbackEntries: z.array(
    feedbackRequestSchema.extend({ status: z.enum(["queued", "sent", "failed"]) }),
  ),
  pendingSettings: z.nullable(
    z.object({ changes: settingsValuesSchema.partial(), updatedAt: z.nullable(timestampSchema) }),
  ),
});

/** Every key names the server and the user, so that no account reads another's data. */
export function createAccountRecords(serverUrl: string, userId: string): AccountRecords {
  function createAccountRecord<T>(name: string, schema: z.ZodType<T>): StoredRecord<T> {
    return createAsyncStorageRecord(`${serverUrl}:${userId}:${name}`, schema);
  }

  return {
    apps: createAccountRecord<SuiteApp[]>("apps", z.array(suiteAppSchema)),
    settings: createAccountRecord<SearchSettings>("settings", settingsSchema),
    savedSearches: createAccountRecord<SavedSearch[]>("saved-searches", z.array(savedSearchSchema)),
    history: createAccountRecord<RecentSearch[]>("history", z.array(recentSearchSchema)),
    resultCache: createAccountRecord<ResultCache>("result-cache", z.array(cacheEntrySchema)),
    outbox: createAccountRecord<Outbox>("outbox", outboxSchema),
    interruptedSearch: createAccountRecord<SearchDefinition>(
      "interrupted-search",
      searchDefinitionSchema,
    ),
  };
}
