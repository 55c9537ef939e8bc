import { MAX_SAVED_SEARCH_COUNT } from "@/constants/limits";
import { APPS } from "@/dev/fakes/catalogue";
import type { FakeItem } from "@/dev/fakes/item";
import { PEOPLE } from "@/dev/fakes/people";
import {
  createEmptyResponse,
  createErrorResponse,
  createJsonResponse,
} from "@/dev/fakes/responses";
import { buildPreview, containsTerms, searchItems, splitTerms } from "@/dev/fakes/search";
import { THUMBNAIL_SVG } from "@/dev/fakes/thumbnail";
import { buildSavedSearch, type UserData } from "@/dev/fakes/user-data";
import type { components } from "@/lib/api/schema";
import type {
  Contact,
  FeedbackRequest,
  NewSavedSearch,
  Role,
  SavedSearch,
  SavedSearchUpdate,
  SearchSettings,
  SuiteApp,
} from "@/lib/types";

type Schemas = components["schemas"];

type RouteContext = {
  userId: string;
  role: Role;
  data: UserData;
  items: FakeItem[];
  /** The `{id}` segment of the path. */
  id: string | null;
  parameters: URLSearchParams;
  body: unknown;
};

/** The routes that need an active membership, by method and path. */
export const MEMBER_ROUTES: Record<string, (context: RouteContext) => Response> = {
  "GET /apps": ({ role }) => createJsonResponse(listApps(role)),

  "GET /search": ({ userId, role, items, parameters }) => {
    const candidates = items.filter(
      (item) => parameters.get("mine") !== "true" || item.ownerId === userId,
    );
    return createJsonResponse(
      searchItems(
        candidates,
        listApps(role).map((app) => app.id),
        parameters,
      ),
    );
  },

  "GET /contacts": ({ parameters }) => {
    const terms = splitTerms(parameters.get("q") ?? "");
    return createJsonResponse<Contact[]>(
      Object.values(PEOPLE).filter(({ name, email }) => containsTerms(`${name} ${email}`, terms)),
    );
  },

  "GET /items/{id}/preview": ({ items, id, parameters }) => {
    const item = items.find((candidate) => candidate.id === id);
    return item
      ? createJsonResponse(buildPreview(item, parameters.get("q") ?? ""))
      : createErrorResponse(404, "not_found");
  },

  "GET /items/{id}/thumbnail": () =>
    new Response(new TextEncoder().encode(THUMBNAIL_SVG), {
      headers: { "Content-Type": "image/svg+xml" },
    }),

  "GET /saved-searches": ({ data }) =>
    createJsonResponse(
      [...data.savedSearches].sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
    ),

  "POST /saved-searches": ({ userId, data, body }) => {
    if (data.savedSearches.length >= MAX_SAVED_SEARCH_COUNT)
      return createErrorResponse(409, "saved_search_limit_reached");
    const request = body as NewSavedSearch;
    const savedSearch = buildSavedSearch(userId, {
      ...request,
      name: findUnusedName(request.name, data.savedSearches),
    });
    data.savedSearches.unshift(savedSearch);
    return createJsonResponse(savedSearch, 201);
  },

  "PATCH /saved-searches/{id}": ({ data, id, body }) => {
    const savedSearch = data.savedSearches.find((entry) => entry.id === id);
    if (!savedSearch) return createErrorResponse(404, "not_found");
    const { name, markAsRun } = body as SavedSearchUpdate;
    if (markAsRun) savedSearch.lastRunAt = new Date().toISOString();
    savedSearch.name = findUnusedName(
      name ?? savedSearch.name,
      data.savedSearches.filter((entry) => entry.id !== id),
    );
    return createJsonResponse(savedSearch);
  },

  "DELETE /saved-searches/{id}": ({ data, id }) => {
    data.savedSearches = data.savedSearches.filter((entry) => entry.id !== id);
    return createEmptyResponse();
  },

  "GET /saved-searches/new-match-counts": ({ data, items }) =>
    createJsonResponse<Schemas["NewMatchCount"][]>(
      data.savedSearches.map((search) => ({
        savedSearchId: search.id,
        newMatchCount: countNewMatches(search, items),
      })),
    ),

  "GET /settings": ({ data }) => createJsonResponse(data.settings),

  "PUT /settings": ({ userId, data, body }) => {
    const settings = { ...(body as SearchSettings), userId };
    if (settings.updatedAt >= data.settings.updatedAt) data.settings = settings;
    return createJsonResponse(data.settings);
  },

  "POST /feedback": ({ userId, data, body }) => {
    const feedback = body as FeedbackRequest;
    if (!data.feedback.some(({ id }) => id === feedback.id)) data.feedback.push(feedback);
    return createJsonResponse<Schemas["Feedback"]>(
      { diagnostics: null, ...feedback, userId, status: "sent" },
      201,
    );
  },
};

function listApps(role: Role): SuiteApp[] {
  return Object.values(APPS).filter((app) => role === "admin" || !app.adminOnly);
}

function findUnusedName(name: string, savedSearches: SavedSearch[]): string {
  const usedNames = savedSearches.map((savedSearch) => savedSearch.name);
  let candidate = name;
  for (let suffix = 2; usedNames.includes(candidate); suffix += 1)
    candidate = `${name} (${suffix})`;
  return candidate;
}

function countNewMatches(
  { query, filters, lastRunAt, createdAt }: SavedSearch,
  items: FakeItem[],
): number {
  return items.filter(
    (item) =>
      item.modifiedAt > (lastRunAt ?? createdAt) &&
      (filters.appIds.length === 0 || filters.appIds.includes(item.appId)) &&
      containsTerms(`${item.title} ${item.body}`, splitTerms(query)),
  ).length;
}
