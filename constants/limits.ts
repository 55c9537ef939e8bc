/** Lengths are in code points, as the server counts them. */
export const QUERY_LENGTH = { min: 2, max: 200 };
export const FEEDBACK_LENGTH = { min: 10, max: 2_000 };
export const PASSWORD_LENGTH = { min: 12, max: 256 };
export const SAVED_SEARCH_NAME_LENGTH = { min: 1, max: 60 };

export const MAX_SAVED_SEARCH_COUNT = 50;
export const MAX_FILTER_CONTACT_COUNT = 50;

/** The server counts matches exactly up to this value. A larger count means "more". */
export const MAX_EXACT_MATCH_COUNT = 99;
