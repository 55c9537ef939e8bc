import type { AccountApi } from "@/lib/api/account-api";
import { hasCode } from "@/lib/api/errors";
import { EMPTY_FILTERS } from "@/lib/search/filters";
import type { SearchCriteria, SearchResults, SettingsValues } from "@/lib/types";
import { selectOrganisationId } from "@/store/selectors";
import { searchRecorded } from "@/store/slices/history-slice";
import {
  requestBecameSlow,
  requestFinished,
  resultsReceived,
  searchFailed,
  searchOpened,
  typingPaused,
} from "@/store/slices/search-slice";
import type { AppThunk } from "@/store/types";

const SLOW_SEARCH_MS = 8_000;

export function openNewSearch(defaultAppId: SettingsValues["defaultAppId"]): AppThunk {
  return (dispatch, getState) => {
    const filters = { ...EMPTY_FILTERS, appIds: defaultAppId === "all" ? [] : [defaultAppId] };
    dispatch(
      searchOpened(getState().search.interruptedSearch ?? { query: "", filters, contacts: [] }),
    );
  };
}

/** Ends the debounce delay early, and returns the criteria for the text that is in the field. */
export function commitTypedText(): AppThunk<SearchCriteria> {
  return (dispatch, getState) => {
    dispatch(typingPaused());
    return getState().search.criteria;
  };
}

export function recordCurrentSearch(): AppThunk {
  return (dispatch, getState) => {
    const {
      criteria: { query, filters },
      contacts,
    } = getState().search;
    if (query !== "")
      dispatch(searchRecorded({ query, filters, contacts, runAt: new Date().toISOString() }));
  };
}

/** Fetches the first page of every group. */
export function fetchResults(
  api: AccountApi,
  criteria: SearchCriteria,
  limit: number,
  signal: AbortSignal,
): AppThunk<Promise<SearchResults>> {
  return async (dispatch, getState) => {
    const timer = setTimeout(() => dispatch(requestBecameSlow()), SLOW_SEARCH_MS);
    try {
      const orgId = selectOrganisationId(getState());
      const results = {
        criteria,
        response: await api.search({ ...criteria, orgId, limit, offset: 0 }, signal),
      };
      dispatch(resultsReceived({ results, receivedAt: Date.now() }));
      return results;
    } catch (error) {
      if (!hasCode(error, "cancelled")) dispatch(searchFailed());
      throw error;
    } finally {
      clearTimeout(timer);
      dispatch(requestFinished());
    }
  };
}
