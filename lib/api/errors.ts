/** Statuses that ask for a later attempt, and say nothing about the request's content. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/**
 * A failed request. `code` is the server's, or one of two local codes with a null `status`:
 * "network" when no API response arrived, and "cancelled" when the app abandoned the request.
 */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError("unexpected", String(error));
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server rejected the request itself, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return (
    error.status >= 400 && error.status < 500 && !hasStatus(error, ...RETRYABLE_CLIENT_STATUSES)
  );
}

/** A `catch` handler for requests whose failure needs no report. Programming errors still throw. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}
