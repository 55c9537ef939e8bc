import { test } from "./support/capture";
import { QUERY } from "./support/content";
import { stubError, stubPendingResponse } from "./support/routes";
import { getProgressIndicator, signInAsMember } from "./support/steps";
import { getButton, getResults, runSearch } from "../support/app";

test("people", async ({ page, capture }) => {
  const nameField = page.getByRole("searchbox", { name: "Name or email" });
  await signInAsMember(page);
  await runSearch(page, QUERY);
  await getButton(page, "People").click();
  await page.getByRole("checkbox").first().click();
  await capture("people", "In these results");

  await nameField.fill("zeppelin");
  await capture("people-no-match", "Nobody matches");

  await stubPendingResponse(page, "/contacts");
  await nameField.fill("xavier");
  await capture("people-loading", getProgressIndicator(page));

  await stubError(page, "/contacts");
  await nameField.fill("dan");
  await capture("people-failed", "Couldn't load the directory");
});

test("more filters", async ({ page, capture }) => {
  await signInAsMember(page);
  await runSearch(page, QUERY);
  await getButton(page, "More filters").click();
  await capture("filters", "Show results");

  await page.getByRole("radio", { name: "Custom" }).click();
  await getButton(page, /^4 /).click();
  await getButton(page, /^8 /).click();
  await capture("filters-custom-range", "Show results");

  await getButton(page, /^2 /).click();
  await capture("filters-invalid-range", page.getByRole("alert"));

  await page.getByRole("radio", { name: "30 days" }).click();
  await page.getByRole("radio", { name: "Post" }).click();
  await getButton(page, "Show results").click();
  await capture("filters-applied", getResults(page));
});
