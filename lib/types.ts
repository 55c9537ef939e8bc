import type { components } from "@/lib/api/schema";

type Schemas = components["schemas"];

export type AppId = Schemas["AppId"];
export type Contact = Schemas["Contact"];
export type DateRange = Schemas["DateRange"];
export type FeedbackCategory = Schemas["FeedbackCategory"];
export type FeedbackRequest = Schemas["FeedbackCreate"];
export type Highlight = Schemas["Highlight"];
export type HighlightColour = Schemas["HighlightColour"];
export type ItemPreview = Schemas["ItemPreview"];
export type ItemType = Schemas["ItemType"];
export type NewSavedSearch = Schemas["SavedSearchCreate"];
export type Organisation = Schemas["Organisation"];
export type Profile = Schemas["Account"];
export type Role = Schemas["Role"];
export type SavedSearch = Schemas["SavedSearch"];
export type SavedSearchUpdate = Schemas["SavedSearchUpdate"];
export type SearchFilters = Schemas["SearchFilters-Output"];
export type SearchItem = Schemas["SearchItem"];
export type SearchResponse = Schemas["SearchResponse"];
export type SearchSettings = Schemas["SearchSettings"];
export type SortOrder = Schemas["SortOrder"];
export type SuiteApp = Schemas["SuiteApp"];
export type TokenPair = Schemas["TokenPair"];
export type User = Schemas["User"];

export type Appearance = "system" | "light" | "dark";

/** "offline" and "failed" apply only while there is no data to show. */
export type LoadStatus = "loading" | "ready" | "offline" | "failed";

export type ThumbnailState =
  { status: "none" | "loading" | "failed" } | { status: "ready"; uri: string };

export type SettingsValues = Omit<SearchSettings, "updatedAt" | "userId">;

export type SearchCriteria = {
  query: string;
  filters: SearchFilters;
  sort: SortOrder;
};

/** A response together with the criteria that it answers. */
export type SearchResults = {
  criteria: SearchCriteria;
  response: SearchResponse;
};

/** A search that can be run again. `contacts` holds the names for `filters.contactIds`. */
export type SearchDefinition = {
  query: string;
  filters: SearchFilters;
  contacts: Contact[];
};

export type RecentSearch = SearchDefinition & { runAt: string };

export type ResultGroup = {
  app: SuiteApp;
  /** Exact up to 99. The value 100 means more. */
  matchCount: number;
  items: SearchItem[];
  /** State of the group's "Show more" control. */
  moreStatus: "none" | "available" | "loading" | "failed";
};

export type FeedbackStatus = "queued" | "sent" | "failed";

export type FeedbackEntry = FeedbackRequest & { status: FeedbackStatus };

export type FeedbackDraft = {
  category: FeedbackCategory;
  message: string;
  includeDiagnostics: boolean;
};

/** What to offer when a companion app did not open. */
export type LaunchFallback = {
  app: SuiteApp;
  storeUrl: string | null;
  webUrl: string;
};
