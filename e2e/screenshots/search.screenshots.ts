import { test } from "./support/capture";
import { buildItem, buildSearchResponse, LONG_NAME, QUERY, UNUSUAL_ITEMS } from "./support/content";
import { stubError, stubPendingResponse, stubResponse } from "./support/routes";
import { getProgressIndicator, scrollUntilVisible, signInAsMember } from "./support/steps";
import {
  getAppChip,
  getButton,
  getResults,
  getSearchField,
  runSearch,
  signIn,
} from "../support/app";
import { addMember } from "../support/server";

test("first search", async ({ page, context, capture }) => {
  await signInAsMember(page, []);
  await getButton(page, "Search all your apps").click();
  await capture("search-first-use", "One search for every app");

  await getSearchField(page).fill("b");
  await capture("search-too-short", "Type at least");

  await getSearchField(page).fill("budget ".repeat(30));
  await capture("search-too-long", "Shorten your search");

  await getSearchField(page).fill("zeppelin");
  await capture("search-nothing-found", "Nothing found");

  await getButton(page, "Clear search").click();
  await context.setOffline(true);
  await capture("search-offline-empty", "No saved searches yet");
});

test("results and suggestions", async ({ page, context, capture }) => {
  await signInAsMember(page);
  await runSearch(page, QUERY);
  await getButton(page, "Search").click();
  await capture("search-results", getResults(page));

  await getSearchField(page).fill("bugdet");
  await capture("search-corrected", "Showing results for");

  await getAppChip(page, "Files").click();
  await getSearchField(page).fill(QUERY);
  await capture("search-one-app", page.getByTestId("result-files"));

  await getSearchField(page).fill("zeppelin lease");
  await getButton(page, "Search").click();
  await capture("search-nothing-found-filtered", "Nothing found");

  await getButton(page, "Clear search").click();
  await capture("search-suggestions", page.getByTestId("recent-search"));

  await context.setOffline(true);
  await capture("search-offline", "Showing saved searches only");
});

test("slow search", async ({ page, capture }) => {
  await signInAsMember(page);
  await stubPendingResponse(page, "/search");
  await getButton(page, "Search all your apps").click();
  await getSearchField(page).fill(QUERY);
  await capture("search-loading", getProgressIndicator(page));
  await capture("search-slow", "Search is taking longer than usual");
});

test("failed search", async ({ page, context, capture }) => {
  await signInAsMember(page);
  await runSearch(page, QUERY);
  await stubError(page, "/search");
  await getButton(page, "Show more in Mail").click();
  await capture("search-show-more-failed", "Couldn't load more");

  await getSearchField(page).fill("roadmap");
  await capture("search-failed", "Couldn't search");

  await getSearchField(page).fill(QUERY);
  await capture("search-outdated", "may be outdated");

  await context.setOffline(true);
  await capture("search-outdated-offline", "offline. These results");
});

test("star", async ({ page, capture }) => {
  await signIn(page, addMember());
  await runSearch(page, QUERY);
  await getButton(page, "Save search").click();
  await capture("search-starred", "Saved as");

  await stubError(page, "/saved-searches", 409, "saved_search_limit_reached");
  await getAppChip(page, "Intranet").click();
  await getButton(page, "Save search").click();
  await capture("search-star-limit", "50 saved searches");
});

test("long, CJK and right-to-left results", async ({ page, capture }) => {
  await signInAsMember(page);
  await stubResponse(page, "/search", buildSearchResponse(UNUSUAL_ITEMS));
  await runSearch(page, QUERY);
  await getButton(page, "People").click();
  await page.getByRole("checkbox", { name: LONG_NAME }).click();
  await capture("people-long-text", "Filter by 1 person");

  await getButton(page, "Filter by 1 person").click();
  await capture("search-long-text", getResults(page));
});

test("200 results", async ({ page, capture }) => {
  await signInAsMember(page);
  await stubResponse(
    page,
    "/search",
    buildSearchResponse(Array.from({ length: 200 }, (_, index) => buildItem(index))),
  );
  await runSearch(page, QUERY);
  await scrollUntilVisible(page.getByTestId("result-list"), page.getByText("report 200"));
  await capture("search-200-results", "report 200");
});
