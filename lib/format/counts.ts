import { MAX_EXACT_MATCH_COUNT } from "@/constants/limits";

export function formatNumber(value: number): string {
  return value.toLocaleString("en-GB");
}

export function formatMatchCount(count: number): string {
  return count > MAX_EXACT_MATCH_COUNT ? `${MAX_EXACT_MATCH_COUNT}+` : String(count);
}

export function formatResultCount(count: number): string {
  return count === 1 ? "1 result" : `${formatMatchCount(count)} results`;
}

/** "3 new", or undefined when nothing is new. */
export function formatNewMatchCount(count: number | undefined): string | undefined {
  return count ? `${formatMatchCount(count)} new` : undefined;
}

export function formatCommentCount(count: number): string {
  return count === 1 ? "1 comment" : `${formatNumber(count)} comments`;
}

/** "59 / 2,000". */
export function formatCounter(count: number, limit: number): string {
  return `${formatNumber(count)} / ${formatNumber(limit)}`;
}
