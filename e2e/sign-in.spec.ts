import { expect, test } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { getButton, getHeading, openApp, submitSignIn } from "./support/app";
import { API_URL } from "./support/environment";

const { member, suspended, noOrganisation } = testLogins.accounts;

test("a wrong password shows an inline error", async ({ page }) => {
  await openApp(page);

  await submitSignIn(page, member, "not-the-password");

  await expect(page.getByRole("alert")).toHaveText(/That email and password don.t match/);
});

test("a suspended member is told why they cannot sign in", async ({ page }) => {
  await openApp(page);

  await submitSignIn(page, suspended);

  await expect(page.getByRole("alert")).toContainText("suspended");
});

test("an account with no organisation can only sign out", async ({ page }) => {
  await openApp(page);

  await submitSignIn(page, noOrganisation);

  await expect(getHeading(page, "Your account is not part of an organisation")).toBeVisible();
  await expect(page.getByRole("button")).toHaveText(["Sign out"]);
});

test("a build with no server address asks for it once", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "Server address" }).fill(API_URL);
  await getButton(page, "Continue").click();
  await expect(getHeading(page, "Sign in to Ninefold")).toBeVisible();

  await page.reload();
  await submitSignIn(page, member);

  await expect(getHeading(page, /, Maya$/)).toBeVisible();
});
