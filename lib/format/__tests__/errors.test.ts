import { ApiError } from "@/lib/api/errors";
import { formatError } from "@/lib/format/errors";

it("rounds a rate limit's delay up to whole minutes", () => {
  expect(formatError(new ApiError("rate_limited", "", 429, 61))).toBe(
    "Too many attempts. Try again in 2 minutes.",
  );
});

it("has no message for a cancelled request", () => {
  expect(formatError(new ApiError("cancelled", "The session ended."))).toBeNull();
});

it("hides the technical message of an unknown error", () => {
  expect(formatError(new ApiError("internal_error", "Traceback", 500))).toBe(
    "Something went wrong. Try again in a moment.",
  );
});
