import { expect, test } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { getButton, getHeading, runSearch, signIn } from "./support/app";
import { pushPdf, waitUntilSearchable } from "./support/server";

const { member } = testLogins.accounts;

test.use({ timezoneId: "UTC" });

test("a file's preview shows its name, size, owner, modified time and thumbnail", async ({
  page,
  request,
}) => {
  await page.setContent("<h1>Crane inspection</h1><p>The hoist brake passed its load test.</p>");
  await pushPdf(request, await page.pdf(), {
    title: "Crane inspection.pdf",
    owner: { name: "Jonas Lindqvist", email: "jonas@harbourline.example" },
    modifiedAt: "2025-03-14T09:30:00Z",
  });
  // The Celery worker stores the text and the thumbnail together.
  await waitUntilSearchable(request, member, "hoist brake");
  await signIn(page, member);
  await runSearch(page, "crane inspection");

  await getButton(page, /^Crane inspection\.pdf/).click();

  await expect(getHeading(page, "Preview")).toBeVisible();
  await expect(getHeading(page, "Crane inspection.pdf")).toBeVisible();
  await expect(page.getByText(/^Size\s*[\d.]+ KB$/i)).toBeVisible();
  await expect(page.getByText(/^Owner\s*Jonas Lindqvist$/)).toBeVisible();
  await expect(page.getByText(/^Modified\s*14 Mar 2025, 09:30$/)).toBeVisible();
  const thumbnail = page.getByTestId("thumbnail").locator("img");
  await expect(thumbnail).toBeVisible();
  await expect(thumbnail).not.toHaveJSProperty("naturalWidth", 0);
});

test("a post's preview shows its full text and comment count", async ({ page }) => {
  await signIn(page, member);
  await runSearch(page, "how we plan");

  await getButton(page, /^How we plan the 2027 budget/).click();

  await expect(page.getByText(/^The board approves the final budget/)).toBeVisible();
  await expect(page.getByText("12 comments", { exact: true })).toBeVisible();
});
