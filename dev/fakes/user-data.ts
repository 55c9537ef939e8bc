import dayjs from "dayjs";

import { APPS } from "@/dev/fakes/catalogue";
import { PEOPLE } from "@/dev/fakes/people";
import testLogins from "@/dev/test-logins.json";
import { normaliseFilters } from "@/lib/search/filters";
import { DEFAULT_SETTINGS } from "@/lib/settings";
import type { FeedbackRequest, SavedSearch, SearchFilters, SearchSettings } from "@/lib/types";

export type UserData = {
  password: string;
  settings: SearchSettings;
  savedSearches: SavedSearch[];
  feedback: FeedbackRequest[];
};

type SavedSearchSeed = {
  name: string;
  query: string;
  filters?: Partial<SearchFilters>;
  createdAt?: string | null;
  lastRunAt?: string | null;
};

const MEMBER_SAVED_SEARCHES: SavedSearchSeed[] = [
  { name: "Budget files", query: "budget", filters: { appIds: ["files"], dateRange: "d7" } },
  {
    name: "From Daniel",
    query: "approval",
    filters: { appIds: ["mail"], contactIds: [PEOPLE.daniel.id] },
  },
  { name: "Onboarding", query: "new starter" },
];

let savedSearchCount = 0;

export function buildSavedSearch(userId: string, seed: SavedSearchSeed): SavedSearch {
  const filters = normaliseFilters(seed.filters ?? {});
  savedSearchCount += 1;
  return {
    id: `saved-search-${savedSearchCount}`,
    userId,
    name: seed.name,
    query: seed.query,
    filters,
    contacts: Object.values(PEOPLE).filter(({ id }) => filters.contactIds.includes(id)),
    createdAt: seed.createdAt ?? new Date().toISOString(),
    lastRunAt: seed.lastRunAt ?? null,
  };
}

export function createUserData(userId: string): UserData {
  const seeds = userId === PEOPLE.maya.id ? MEMBER_SAVED_SEARCHES : [];
  return {
    password: testLogins.password,
    settings: {
      ...DEFAULT_SETTINGS,
      userId,
      appOrder: Object.values(APPS).map((app) => app.id),
      updatedAt: new Date(0).toISOString(),
    },
    savedSearches: seeds.map((seed, index) =>
      buildSavedSearch(userId, {
        ...seed,
        createdAt: dayjs()
          .subtract(index + 3, "day")
          .toISOString(),
      }),
    ),
    feedback: [],
  };
}
