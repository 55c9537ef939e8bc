import { Platform } from "react-native";

import { ignoreApiError } from "@/lib/api/errors";
import type { SessionClient } from "@/lib/api/session-client";
import type {
  Contact,
  FeedbackRequest,
  ItemPreview,
  NewSavedSearch,
  Profile,
  SavedSearch,
  SavedSearchUpdate,
  SearchCriteria,
  SearchResponse,
  SearchSettings,
  SettingsValues,
  SuiteApp,
} from "@/lib/types";

type SearchRequest = SearchCriteria & { orgId: string | undefined; limit: number; offset: number };

/** The routes that need a signed-in user. Each method rejects with an `ApiError`. */
export class AccountApi {
  constructor(private readonly session: SessionClient) {}

  getProfile(): Promise<Profile> {
    return this.session.send((client) => client.GET("/me"));
  }

  /** A change revokes every token, so this phone then signs in again with the new password. */
  async changePassword(
    email: string,
    body: { currentPassword: string; newPassword: string },
  ): Promise<void> {
    await this.session.send((client) => client.PUT("/me/password", { body }));
    await this.session
      .renewTokens((client) =>
        client.POST("/auth/login", { body: { email, password: body.newPassword } }),
      )
      .catch(ignoreApiError);
  }

  listApps(signal: AbortSignal): Promise<SuiteApp[]> {
    const platform = Platform.OS === "ios" ? "ios" : "android";
    return this.session.send(
      (client) => client.GET("/apps", { params: { query: { platform } } }),
      signal,
    );
  }

  search(
    { query: q, filters, ...rest }: SearchRequest,
    signal?: AbortSignal,
  ): Promise<SearchResponse> {
    const query = {
      ...rest,
      q,
      apps: filters.appIds,
      contacts: filters.contactIds,
      range: filters.dateRange,
      from: filters.from,
      to: filters.to,
      type: filters.itemType,
      mine: filters.ownedByMe,
      // Only a custom range needs the time zone, and the server refuses one such as "GMT+05:30".
      timeZone: filters.dateRange === "custom" ? getTimeZone() : undefined,
    };
    return this.session.send((client) => client.GET("/search", { params: { query } }), signal);
  }

  listContacts(q: string, signal: AbortSignal): Promise<Contact[]> {
    return this.session.send(
      (client) => client.GET("/contacts", { params: { query: { q } } }),
      signal,
    );
  }

  getPreview(id: string, q: string, signal: AbortSignal): Promise<ItemPreview> {
    const params = { path: { id }, query: { q } };
    return this.session.send((client) => client.GET("/items/{id}/preview", { params }), signal);
  }

  /** Returns a data URI, because expo-image's own loader bypasses token refresh and the timeout. */
  getThumbnailUri(id: string, signal: AbortSignal): Promise<string> {
    return this.session.send(async (client) => {
      const { data, error, response } = await client.GET("/items/{id}/thumbnail", {
        params: { path: { id } },
        parseAs: "arrayBuffer",
      });
      const mediaType = response.headers.get("Content-Type");
      // On Android, Expo's fetch resolves with a partial body when the connection drops.
      const expectedByteCount = Number(response.headers.get("Content-Length"));
      const isCompleteImage =
        data !== undefined &&
        data.byteLength >= expectedByteCount &&
        mediaType?.startsWith("image/");
      return {
        data: isCompleteImage ? `data:${mediaType};base64,${encodeBase64(data)}` : undefined,
        error,
        response,
      };
    }, signal);
  }

  listSavedSearches(signal: AbortSignal): Promise<SavedSearch[]> {
    return this.session.send((client) => client.GET("/saved-searches"), signal);
  }

  createSavedSearch(body: NewSavedSearch): Promise<SavedSearch> {
    return this.session.send((client) => client.POST("/saved-searches", { body }));
  }

  updateSavedSearch(id: string, body: SavedSearchUpdate): Promise<SavedSearch> {
    return this.session.send((client) =>
      client.PATCH("/saved-searches/{id}", { params: { path: { id } }, body }),
    );
  }

  async deleteSavedSearch(id: string): Promise<void> {
    await this.session.send((client) =>
      client.DELETE("/saved-searches/{id}", { params: { path: { id } } }),
    );
  }

  /** Returns the count for each saved search id. */
  async getNewMatchCounts(signal: AbortSignal): Promise<Record<string, number>> {
    const params = { query: { timeZone: getTimeZone() } };
    const counts = await this.session.send(
      (client) => client.GET("/saved-searches/new-match-counts", { params }),
      signal,
    );
    return Object.fromEntries(counts.map((entry) => [entry.savedSearchId, entry.newMatchCount]));
  }

  getSettings(signal?: AbortSignal): Promise<SearchSettings> {
    return this.session.send((client) => client.GET("/settings"), signal);
  }

  putSettings(body: SettingsValues & { updatedAt: string }): Promise<SearchSettings> {
    return this.session.send((client) => client.PUT("/settings", { body }));
  }

  async sendFeedback({
    id,
    category,
    message,
    diagnostics,
    createdAt,
  }: FeedbackRequest): Promise<void> {
    const body = { id, category, message, diagnostics, createdAt };
    await this.session.send((client) => client.POST("/feedback", { body }));
  }
}

function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function encodeBase64(buffer: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(buffer), (byte) => String.fromCharCode(byte)).join(""));
}
