import { test } from "./support/capture";
import { stubError, stubPendingResponse, stubResponse } from "./support/routes";
import { ACCOUNTS, signInAsMember } from "./support/steps";
import { getButton, openApp, signIn, submitSignIn } from "../support/app";

test("member's home", async ({ page, capture }) => {
  await signInAsMember(page);
  await capture("home", "3 new");

  await getButton(page, "Spreadsheets").click();
  await capture("home-install-sheet", "Get the app");
});

test("administrator's home", async ({ page, capture }) => {
  await signIn(page, ACCOUNTS.admin);
  await getButton(page, "Mail Admin").scrollIntoViewIfNeeded();
  await capture("home-admin", "Mail Admin");

  await getButton(page, "Mail Admin").click();
  await capture("home-browser-sheet", "Open in browser");
});

test("loading home", async ({ page, capture }) => {
  await stubPendingResponse(page, "/apps");
  await openApp(page);
  await submitSignIn(page, ACCOUNTS.member);
  await capture("home-loading", page.getByLabel("Loading your apps"));
});

test("failed home", async ({ page, capture }) => {
  await stubError(page, "/apps");
  await openApp(page);
  await submitSignIn(page, ACCOUNTS.member);
  await capture("home-failed", "Couldn't load your apps");
});

test("error boundary", async ({ page, capture }) => {
  await stubResponse(page, "/apps", [{ id: "mail", category: "communication", name: {} }]);
  await openApp(page);
  await submitSignIn(page, ACCOUNTS.member);
  await capture("error-boundary", "Ninefold hit a problem");
});
