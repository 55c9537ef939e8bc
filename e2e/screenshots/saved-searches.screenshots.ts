import { test } from "./support/capture";
import { FIFTY_SAVED_SEARCHES, LONG_SEARCH_NAME, SAVED_SEARCHES } from "./support/content";
import { stubError, stubPendingResponse, stubResponse } from "./support/routes";
import { ACCOUNTS, scrollUntilVisible, signInAsMember } from "./support/steps";
import { getButton, openApp, openTab, submitSignIn } from "../support/app";
import { swipeLeft } from "../support/gestures";

test("editing saved searches", async ({ page, context, capture }) => {
  const rows = page.getByTestId("saved-search");
  await signInAsMember(page);
  await openTab(page, "Saved");
  await capture("saved", rows);

  await swipeLeft(rows.nth(2));
  await capture("saved-swiped", getButton(page, /^Rename/));

  await context.setOffline(true);
  await capture("saved-offline", "Reconnect to edit");

  await context.setOffline(false);
  await getButton(page, /^Rename/).click();
  await capture("saved-rename", "Rename search");

  await page.getByRole("textbox", { name: "Name" }).fill(`${LONG_SEARCH_NAME} and 2028`);
  await getButton(page, "Save").click();
  await capture("saved-rename-error", "60 characters or fewer");

  await getButton(page, "Cancel").click();
  await stubResponse(page, "/saved-searches/Onboarding", {});
  await stubResponse(page, "/saved-searches", SAVED_SEARCHES.toSpliced(3, 1));
  await swipeLeft(rows.nth(3));
  await getButton(page, "Delete Onboarding").click();
  await capture("saved-undo", "Undo");
});

test("50 saved searches", async ({ page, capture }) => {
  await signInAsMember(page, FIFTY_SAVED_SEARCHES);
  await openTab(page, "Saved");
  await capture("saved-50", "50 / 50");

  await scrollUntilVisible(
    page.getByTestId("saved-search-list"),
    page.getByText("Swipe a search left"),
  );
  await capture("saved-50-end", "Swipe a search left");
});

test("no saved searches", async ({ page, capture }) => {
  await signInAsMember(page, []);
  await openTab(page, "Saved");
  await capture("saved-empty", "No saved searches yet");
});

test("saved searches that do not load", async ({ page, capture }) => {
  await stubPendingResponse(page, "/saved-searches");
  await openApp(page);
  await submitSignIn(page, ACCOUNTS.member);
  await openTab(page, "Saved");
  await capture("saved-loading", page.getByLabel("Loading your saved searches"));

  await stubError(page, "/saved-searches");
  await page.reload();
  await openTab(page, "Saved");
  await capture("saved-failed", "Couldn't load your saved searches");
});
