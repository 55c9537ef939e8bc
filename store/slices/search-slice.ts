import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { QUERY_LENGTH } from "@/constants/limits";
import { EMPTY_FILTERS, getSearchKey, normaliseFilters } from "@/lib/search/filters";
import { validateLength } from "@/lib/text";
import type {
  AppId,
  Contact,
  SearchCriteria,
  SearchDefinition,
  SearchFilters,
  SearchResults,
  SortOrder,
} from "@/lib/types";
import { sessionEnded, sessionStarted } from "@/store/slices/session-slice";

type SearchState = {
  /** The field's content, as typed. */
  text: string;
  /** `criteria.query` follows `text` after the debounce delay, and is empty while `text` is invalid. */
  criteria: SearchCriteria;
  /** The people that `criteria.filters.contactIds` names. */
  contacts: Contact[];
  /** Incremented to send the same criteria again. */
  runNumber: number;
  /** The request in flight has passed the time after which Search offers Retry. */
  isSlow: boolean;
  /** Stays on screen while the next results load. */
  latestResults: SearchResults | null;
  /** The chips' counts. They outlive a change of app, whose response counts that app alone. */
  matchCounts: Partial<Record<AppId, number>>;
  /** Items that Preview found to be gone since `latestResults` arrived. */
  unavailableItemIds: string[];
  /** The search that an expired session interrupted. The next new search resumes it. */
  interruptedSearch: SearchDefinition | null;
};

export const DEFAULT_SORT: SortOrder = "relevance";

const initialState: SearchState = {
  text: "",
  criteria: { query: "", filters: EMPTY_FILTERS, sort: DEFAULT_SORT },
  contacts: [],
  runNumber: 0,
  isSlow: false,
  latestResults: null,
  matchCounts: {},
  unavailableItemIds: [],
  interruptedSearch: null,
};

export const searchSlice = createSlice({
  name: "search",
  initialState,
  reducers: {
    searchOpened(
      state,
      { payload: { query, filters, contacts } }: PayloadAction<SearchDefinition>,
    ) {
      return {
        ...initialState,
        text: query,
        criteria: { query: toQuery(query), filters: normaliseFilters(filters), sort: DEFAULT_SORT },
        contacts,
        runNumber: state.runNumber + 1,
      };
    },
    textChanged(state, { payload: text }: PayloadAction<string>) {
      state.text = text;
      if (toQuery(text) === "") {
        state.criteria.query = "";
        clearResults(state);
      }
    },
    typingPaused(state) {
      state.criteria.query = toQuery(state.text);
    },
    searchSubmitted(state) {
      state.criteria.query = toQuery(state.text);
      state.runNumber += 1;
    },
    filtersChanged(state, { payload: changes }: PayloadAction<Partial<SearchFilters>>) {
      state.criteria.filters = normaliseFilters({ ...state.criteria.filters, ...changes });
    },
    contactsChanged(state, { payload: contacts }: PayloadAction<Contact[]>) {
      state.contacts = contacts;
      state.criteria.filters.contactIds = contacts.map((contact) => contact.id).sort();
    },
    sortChanged(state, { payload: sort }: PayloadAction<SortOrder>) {
      state.criteria.sort = sort;
    },
    filtersCleared(state) {
      state.criteria.filters = EMPTY_FILTERS;
      state.contacts = [];
    },
    requestBecameSlow(state) {
      state.isSlow = true;
    },
    requestFinished(state) {
      state.isSlow = false;
    },
    resultsReceived(
      state,
      { payload: { results } }: PayloadAction<{ results: SearchResults; receivedAt: number }>,
    ) {
      if (!canKeepMatchCounts(state.latestResults, results)) state.matchCounts = {};
      for (const appId of results.criteria.filters.appIds) delete state.matchCounts[appId];
      for (const group of results.response.groups)
        state.matchCounts[group.appId] = group.matchCount;
      state.latestResults = results;
      state.unavailableItemIds = [];
    },
    searchFailed: clearResults,
    itemBecameUnavailable(state, { payload: itemId }: PayloadAction<string>) {
      state.unavailableItemIds.push(itemId);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_, { payload }) => ({
        ...initialState,
        interruptedSearch: payload.interruptedSearch,
      }))
      .addCase(sessionEnded, () => initialState);
  },
});

export const {
  searchOpened,
  textChanged,
  typingPaused,
  searchSubmitted,
  filtersChanged,
  contactsChanged,
  sortChanged,
  filtersCleared,
  requestBecameSlow,
  requestFinished,
  resultsReceived,
  searchFailed,
  itemBecameUnavailable,
} = searchSlice.actions;

function toQuery(text: string): string {
  const query = text.trim();
  return validateLength(query, QUERY_LENGTH) === null ? query : "";
}

function clearResults(state: SearchState): void {
  state.latestResults = null;
  state.matchCounts = {};
}

/** The other apps' counts still hold when `next` is the same search, narrowed to an app. */
function canKeepMatchCounts(previous: SearchResults | null, next: SearchResults): boolean {
  const getKeyWithoutApps = ({ criteria, response }: SearchResults): string =>
    getSearchKey({
      query: response.correctedQuery ?? criteria.query,
      filters: { ...criteria.filters, appIds: [] },
    });
  return (
    previous !== null &&
    next.criteria.filters.appIds.length > 0 &&
    getKeyWithoutApps(previous) === getKeyWithoutApps(next)
  );
}
