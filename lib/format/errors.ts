import { MAX_SAVED_SEARCH_COUNT } from "@/constants/limits";
import { ApiError } from "@/lib/api/errors";

const TOO_MANY_REQUESTS = 429;

const SERVER_BUSY_MESSAGE = "The server is busy. Try again in a moment.";
const SSO_FAILED_MESSAGE = "Single sign-on didn't finish. Try again.";

const MESSAGES_BY_CODE: Record<string, string> = {
  network: "Can't reach the server. Check your connection and try again.",
  invalid_credentials: "That email and password don't match.",
  saved_search_limit_reached: `You already have ${MAX_SAVED_SEARCH_COUNT} saved searches. Delete one to save another.`,
  overloaded: SERVER_BUSY_MESSAGE,
  database_unavailable: SERVER_BUSY_MESSAGE,
  statement_timeout: SERVER_BUSY_MESSAGE,

  // Single sign-on
  sso_not_configured: "Single sign-on isn't set up for that email. Use your password instead.",
  access_denied: "Sign-in was cancelled or refused at your organisation's sign-in page.",
  provider_unavailable: "Your organisation's sign-in service isn't answering. Try again later.",
  provider_error:
    "Your organisation's sign-in service reported a problem. Tell your administrator.",
  email_not_verified: "Your sign-in service hasn't verified your email. Ask your administrator.",
  email_domain_mismatch: "That account isn't from your organisation. Use your work account.",
  account_conflict: "That email is linked to a different account. Ask your administrator.",
  request_expired: "Signing in took too long. Try again.",
  invalid_request: SSO_FAILED_MESSAGE,
  invalid_sso_code: SSO_FAILED_MESSAGE,
  state_mismatch: SSO_FAILED_MESSAGE,
  sso_failed: SSO_FAILED_MESSAGE,
};

function formatRateLimit(retryAfterSeconds: number | null): string {
  const minuteCount = Math.ceil((retryAfterSeconds ?? 0) / 60);
  return `Too many attempts. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : "a minute"}.`;
}

/** The sentence to show for a failed request. Null when `error` is null or a cancellation. */
export function formatError(error: unknown): string | null {
  if (error === null) return null;
  if (error instanceof ApiError) {
    if (error.code === "cancelled") return null;
    if (error.status === TOO_MANY_REQUESTS) return formatRateLimit(error.retryAfterSeconds);
    const message = MESSAGES_BY_CODE[error.code];
    if (message) return message;
  }
  return "Something went wrong. Try again in a moment.";
}
