import { expect, test } from "@playwright/test";

import {
  getAppChip,
  getButton,
  getResults,
  getSearchField,
  openTab,
  runSearch,
  signIn,
} from "./support/app";
import { swipeLeft } from "./support/gestures";
import { addMember, createSavedSearch } from "./support/server";

test("a starred search restores its query and filters after a restart", async ({ page }) => {
  await signIn(page, addMember());
  await runSearch(page, "budget");
  await getAppChip(page, "Files").click();
  await getButton(page, "More filters").click();
  await page.getByRole("radio", { name: "7 days" }).click();
  await getButton(page, "Show results").click();
  await getButton(page, "Save search").click();
  await expect(getButton(page, "Remove saved search")).toBeVisible();

  await page.reload();
  await openTab(page, "Saved");
  await page.getByTestId("saved-search").click();

  await expect(getSearchField(page)).toHaveValue("budget");
  await expect(getAppChip(page, "Files")).toBeChecked();
  await expect(getResults(page)).toHaveText([/^Q1 2027 budget/, /^Where the budget goes/]);
  await getButton(page, "More filters, 1 active").click();
  await expect(page.getByRole("radio", { name: "7 days" })).toBeChecked();
});

test("a tap closes a swiped row without running its search, under reduced motion", async ({
  page,
  request,
}) => {
  const account = addMember();
  await createSavedSearch(request, account, { name: "Leeds", query: "leeds" });
  await page.emulateMedia({ reducedMotion: "reduce" });
  await signIn(page, account);
  await openTab(page, "Saved");
  await swipeLeft(page.getByTestId("saved-search"));
  await expect(getButton(page, "Delete Leeds")).toBeVisible();

  // An open row's parent receives its pointer events.
  await page.getByTestId("saved-search").click({ force: true });

  await expect(getButton(page, "Delete Leeds")).toBeHidden();
  await expect(getSearchField(page)).toBeHidden();
});

test("a saved search deleted by swipe stays deleted after a restart", async ({ page, request }) => {
  const account = addMember();
  await createSavedSearch(request, account, { name: "Leeds", query: "leeds" });
  await createSavedSearch(request, account, { name: "Policies", query: "policy" });
  await signIn(page, account);
  await openTab(page, "Saved");
  const rows = page.getByTestId("saved-search");

  await swipeLeft(rows.filter({ hasText: "Leeds" }));
  const deleteResponse = page.waitForResponse(
    (response) => response.request().method() === "DELETE",
  );
  await getButton(page, "Delete Leeds").click();
  await deleteResponse;

  await expect(rows).toHaveText([/^Policies/]);
  await page.reload();
  await openTab(page, "Saved");
  await expect(rows).toHaveText([/^Policies/]);
});
