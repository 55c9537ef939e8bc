import { expect, test } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { getButton, openTab, signIn } from "./support/app";
import { runCli } from "./support/server";

const { member } = testLogins.accounts;

test("offline, Search shows the banner, is disabled and lists saved searches", async ({
  page,
  context,
}) => {
  await signIn(page, member);
  await expect(getButton(page, /^Budget files/)).toBeVisible();
  await context.setOffline(true);

  await getButton(page, "Search all your apps").click();

  await expect(page.getByText(/^You.re offline\. Showing saved searches only/)).toBeVisible();
  await expect(getButton(page, "Search")).toBeDisabled();
  await expect(page.getByTestId("saved-search")).toHaveText([
    /^Budget files/,
    /^From Daniel/,
    /^Contracts up for renewal/,
    /^Onboarding/,
    /^Board decks/,
  ]);
});

test("feedback submitted offline is queued, then sent on reconnection", async ({
  page,
  context,
}) => {
  const message = "Preview was blank on the train";
  await signIn(page, member);
  await context.setOffline(true);
  await openTab(page, "Settings");
  await getButton(page, "Send feedback").click();
  await page.getByRole("textbox", { name: "Message" }).fill(message);
  await getButton(page, "Send feedback").click();
  await expect(page.getByTestId("feedback-entry")).toContainText("Queued");

  await context.setOffline(false);

  await expect(page.getByTestId("feedback-entry")).toContainText("Sent");
  expect(runCli(["feedback", "export"])).toContain(message);
});
