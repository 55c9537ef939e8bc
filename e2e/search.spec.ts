import { expect, test } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import {
  getAppChip,
  getButton,
  getResults,
  getSearchField,
  runSearch,
  signIn,
  TALL_VIEWPORT,
} from "./support/app";

const { member } = testLogins.accounts;

/** The member's matches for "budget" in the demo organisation, in the default app order. */
const BUDGET_GROUPS = [
  { appId: "mail", name: "Mail", matchCount: 24 },
  { appId: "chat", name: "Team Chat", matchCount: 1 },
  { appId: "intranet", name: "Intranet", matchCount: 2 },
  { appId: "docs", name: "Documents", matchCount: 4 },
  { appId: "sheets", name: "Spreadsheets", matchCount: 7 },
  { appId: "slides", name: "Presentations", matchCount: 3 },
  { appId: "files", name: "Files", matchCount: 5 },
  { appId: "meetings", name: "Meetings", matchCount: 5 },
  { appId: "training", name: "Training", matchCount: 3 },
];

test("results come grouped in app order, five at most, with the keyword highlighted", async ({
  page,
}) => {
  await page.setViewportSize(TALL_VIEWPORT);
  await signIn(page, member);

  await runSearch(page, "budget");

  await expect(getAppChip(page, "All")).toBeChecked();
  await expect(page.getByTestId("result-group-heading")).toHaveText(
    BUDGET_GROUPS.map(({ name }) => name),
  );
  for (const { appId, matchCount } of BUDGET_GROUPS) {
    await expect(page.getByTestId(`result-${appId}`)).toHaveCount(Math.min(matchCount, 5));
  }
  const highlight = page.getByTestId("highlight").filter({ hasText: /^budget$/i });
  await expect(getResults(page).filter({ hasNot: highlight })).toHaveCount(0);
});

test("Show more loads the rest of one app's results", async ({ page }) => {
  await page.setViewportSize(TALL_VIEWPORT);
  await signIn(page, member);
  await runSearch(page, "budget");

  await getButton(page, "Show more in Mail").click();

  await expect(page.getByTestId("result-mail")).toHaveCount(24);
});

test("the contact filter keeps only items that the person owns or takes part in", async ({
  page,
}) => {
  await signIn(page, member);
  await runSearch(page, "budget");

  await getButton(page, "People").click();
  await page.getByRole("searchbox", { name: "Name or email" }).fill("sam");
  await page.getByRole("checkbox", { name: "Sam Whitfield" }).click();
  await getButton(page, "Filter by 1 person").click();

  // Sam sent the message, and attends Gwen's meeting.
  await expect(getResults(page)).toHaveText([
    /^Scanner replacement.*Sam Whitfield/,
    /^Leeds fit-out: weekly check-in.*Gwen Pritchard/,
  ]);
});

test("a member finds nothing in items that are not shared with them", async ({ page }) => {
  await signIn(page, member);
  await getButton(page, "Search all your apps").click();

  await getSearchField(page).fill("confidential");

  await expect(page.getByText("Nothing found for ‘confidential’")).toBeVisible();
});
