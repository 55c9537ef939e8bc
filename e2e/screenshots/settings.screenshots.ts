import type { Page } from "@playwright/test";

import { test } from "./support/capture";
import { FIFTY_SAVED_SEARCHES, LONG_NAME } from "./support/content";
import { stubError } from "./support/routes";
import { signInAsMember } from "./support/steps";
import { getButton, openTab } from "../support/app";
import { API_URL } from "../support/environment";

async function sendFeedback(page: Page, message: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(message);
  await getButton(page, "Send feedback").click();
}

test("settings", async ({ page, capture }) => {
  await signInAsMember(page);
  await openTab(page, "Settings");
  await capture("settings", "App order");

  await getButton(page, "App order").click();
  await capture("settings-app-order", "Hold and drag");

  await getButton(page, "Back").click();
  await page.getByTestId("default-app").click();
  await capture("settings-default-app", page.getByTestId("Team Chat"));

  await page.getByTestId("All apps").click();
  await getButton(page, /^Appearance/).click();
  await capture("settings-appearance", "System switches");
});

test("account", async ({ page, context, capture }) => {
  await signInAsMember(page);
  await getButton(page, "Account").click();
  await capture("account", "Change password");

  await getButton(page, "Change password").click();
  await capture("account-password", "Update password");

  await page.getByLabel("New password").fill("short");
  await getButton(page, "Update password").click();
  await capture("account-password-errors", "Use at least");

  await context.setOffline(true);
  await capture("account-password-offline", "Reconnect to change");
});

test("60-character names", async ({ page, capture }) => {
  await page.route(`${API_URL}/me`, async (route) => {
    const profile = await (await route.fetch()).json();
    profile.user.displayName = LONG_NAME;
    profile.organisation.name = "Harbourline International Freight and Logistics Holdings Ltd";
    await route.fulfill({ json: profile });
  });
  await signInAsMember(page, FIFTY_SAVED_SEARCHES);
  await capture("home-long-text", "99+ new");

  await openTab(page, "Settings");
  await capture("settings-long-text", "App order");

  await getButton(page, /^Account,/).click();
  await capture("account-long-text", "Change password");
});

test("feedback", async ({ page, context, capture }) => {
  const entries = page.getByTestId("feedback-entry");
  await signInAsMember(page);
  await openTab(page, "Settings");
  await getButton(page, "Send feedback").click();
  await capture("feedback", "What is it about?");

  await sendFeedback(page, "Slow");
  await capture("feedback-too-short", "Write at least");

  await sendFeedback(page, "Please add a Welsh translation");
  await capture("feedback-sent", "Thanks for your feedback");

  await stubError(page, "/feedback", 422, "invalid_input");
  await sendFeedback(page, "It would help to pin a saved search to the top of the list.");
  await capture("feedback-failed", "Your text is kept");

  await context.setOffline(true);
  await sendFeedback(page, "Preview was blank on the train");
  await entries.nth(2).scrollIntoViewIfNeeded();
  await capture("feedback-queued", "Queued");

  await getButton(page, "Back").click();
  await page.getByText(/^Ninefold \d/).scrollIntoViewIfNeeded();
  await page.getByText("We'll send it").waitFor({ state: "hidden" });
  await capture("settings-offline", "Changes will sync");

  await getButton(page, "Sign out").click();
  await capture("settings-sign-out", "Sign out anyway");
});
