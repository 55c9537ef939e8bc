import { expect, type Locator, type Page } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { NEW_MATCH_COUNTS, SAVED_SEARCHES } from "./content";
import { stubResponse } from "./routes";
import { signIn } from "../../support/app";

export const ACCOUNTS = testLogins.accounts;

/** Signs the demo member in with `savedSearches`, and leaves the server's own list unchanged. */
export async function signInAsMember(page: Page, savedSearches = SAVED_SEARCHES): Promise<void> {
  await stubResponse(page, "/saved-searches", savedSearches);
  await stubResponse(page, "/saved-searches/new-match-counts", NEW_MATCH_COUNTS);
  await signIn(page, ACCOUNTS.member);
}

export function getProgressIndicator(page: Page): Locator {
  return page.getByRole("progressbar");
}

/** Scrolls a virtualised `list` until it has rendered `target`. */
export async function scrollUntilVisible(list: Locator, target: Locator): Promise<void> {
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
}
