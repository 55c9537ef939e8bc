import { expect, test, type Page } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { getButton, getHeading, openApp } from "./support/app";
import type { Account } from "./support/server";

const { member, noOrganisation } = testLogins.accounts;

/** Returns the window with the identity provider's login page. */
async function startSingleSignOn(page: Page, { email }: Account): Promise<Page> {
  await openApp(page);
  await page.getByLabel("Work email", { exact: true }).fill(email);
  const popup = page.waitForEvent("popup");
  await getButton(page, "Use single sign-on").click();
  return popup;
}

async function submitProviderPassword(providerPage: Page): Promise<void> {
  await providerPage.getByLabel("Password").fill(testLogins.password);
  await getButton(providerPage, "Continue").click();
}

test("a member signs in through the identity provider", async ({ page }) => {
  const providerPage = await startSingleSignOn(page, member);

  await submitProviderPassword(providerPage);

  await expect(getHeading(page, /, Maya$/)).toBeVisible();
});

test("single sign-on without a membership shows the no-organisation screen", async ({ page }) => {
  const providerPage = await startSingleSignOn(page, noOrganisation);

  await submitProviderPassword(providerPage);

  await expect(getHeading(page, "Your account is not part of an organisation")).toBeVisible();
});

test("an email that the provider has not verified is refused with a message", async ({ page }) => {
  const providerPage = await startSingleSignOn(page, { email: "unverified@harbourline.example" });

  await submitProviderPassword(providerPage);

  await expect(page.getByRole("alert")).toContainText("verified");
});

test("cancelling at the provider returns to Sign-in with a message", async ({ page }) => {
  const providerPage = await startSingleSignOn(page, member);

  await getButton(providerPage, "Cancel").click();

  await expect(page.getByRole("alert")).toContainText("cancelled");
  await expect(getButton(page, "Use single sign-on")).toBeEnabled();
});
