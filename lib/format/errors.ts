import { ApiError } from "@/lib/api/errors";

const TOO_MANY_REQUESTS = 429;

const MESSAGES_BY_CODE: Record<string, string> = {
  network: "Can't reach the server. Check your connection and try again.",
  invalid_credentials: "That email and password don't match.",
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
