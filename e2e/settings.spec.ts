import { expect, test } from "@playwright/test";

import { getAppChip, getButton, getResults, openTab, runSearch, signIn } from "./support/app";
import { dragAbove } from "./support/gestures";
import { addMember } from "./support/server";

test("a new search follows the dragged app order and the default app", async ({ page }) => {
  await signIn(page, addMember());
  await openTab(page, "Settings");
  await getButton(page, "App order").click();
  await dragAbove(page.getByTestId("app-order-sheets"), page.getByTestId("app-order-mail"));
  await expect(page.getByTestId(/^app-order-/).first()).toHaveText("Spreadsheets");
  await getButton(page, "Back").click();
  await page.getByTestId("default-app").click();
  await page.getByRole("dialog").getByLabel("Mail", { exact: true }).click();

  await openTab(page, "Home");
  await runSearch(page, "budget");

  await expect(getAppChip(page, "Mail")).toBeChecked();
  await getAppChip(page, "All").click();
  await expect(page.getByTestId("result-group-heading").nth(0)).toHaveText("Spreadsheets");
  await expect(page.getByTestId("result-group-heading").nth(1)).toHaveText("Mail");
});

test("results show no highlight after highlighting is turned off", async ({ page }) => {
  await signIn(page, addMember());
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Highlight matches" }).click();

  await openTab(page, "Home");
  await runSearch(page, "budget");

  await expect(getResults(page).first()).toContainText("budget");
  await expect(getResults(page).getByTestId("highlight")).toHaveCount(0);
});
