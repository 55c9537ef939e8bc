import { expect, test } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import {
  getButton,
  getHeading,
  getSearchField,
  openTab,
  runSearch,
  signIn,
  submitSignIn,
} from "./support/app";
import { addMember, suspendMember } from "./support/server";

test("a member who is suspended while signed in is signed out with a message", async ({ page }) => {
  const account = addMember();
  await signIn(page, account);
  await runSearch(page, "budget");
  suspendMember(account);

  await getSearchField(page).fill("leeds");

  await expect(getHeading(page, "Sign in to Ninefold")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("suspended");
});

test("a changed password works at the next sign-in", async ({ page }) => {
  const account = addMember();
  const newPassword = "three tugs at high tide";
  await signIn(page, account);
  await getButton(page, "Account").click();
  await getButton(page, "Change password").click();
  await page.getByLabel("Current password", { exact: true }).fill(testLogins.password);
  await page.getByLabel("New password", { exact: true }).fill(newPassword);
  await getButton(page, "Update password").click();
  await getButton(page, "Sign out").click();

  await submitSignIn(page, account, newPassword);

  await expect(getHeading(page, /, Robin$/)).toBeVisible();
});

test("a member who signed out is still signed out after a restart", async ({ page }) => {
  await signIn(page, testLogins.accounts.member);
  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await expect(getHeading(page, "Sign in to Ninefold")).toBeVisible();

  await page.reload();

  await expect(getHeading(page, "Sign in to Ninefold")).toBeVisible();
});
