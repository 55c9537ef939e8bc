import type { Page } from "@playwright/test";

import { test } from "./support/capture";
import {
  ARABIC_ITEM,
  buildItem,
  buildPreview,
  buildSearchResponse,
  JAPANESE_ITEM,
  LONG_ITEM,
  LONG_NAME,
  QUERY,
} from "./support/content";
import { stubError, stubPendingResponse, stubResponse } from "./support/routes";
import { getProgressIndicator, signInAsMember } from "./support/steps";
import { getAppChip, getButton, getResults, getSearchField, runSearch } from "../support/app";

const PREVIEW_PATH = "/items/.+/preview";

const DOCUMENT = buildItem(3, {
  appId: "docs",
  type: "document",
  title: "Travel budget guidelines",
  webUrl: "https://office.harbourline.example/1",
});
const ARCHIVE = buildItem(4, {
  appId: "files",
  type: "file",
  title: "Leeds_fit-out_budget_drawings_and_schedules_2027_final_v12.zip",
  mimeType: "application/zip",
  fileSize: 48_200_000,
  ownerName: LONG_NAME,
});
const SPREADSHEET = buildItem(5, {
  appId: "sheets",
  type: "spreadsheet",
  title: "Depot costs.csv",
  mimeType: "text/csv",
  fileSize: 997,
});
const EVENT = buildItem(6, { appId: "meetings", type: "event", title: "Q1 budget review" });

const PREVIEWS = {
  "preview-long-text": buildPreview(LONG_ITEM, LONG_ITEM.snippet, true),
  "preview-cjk": buildPreview(JAPANESE_ITEM, JAPANESE_ITEM.snippet.repeat(3)),
  "preview-right-to-left": buildPreview(ARABIC_ITEM, ARABIC_ITEM.snippet.repeat(3)),
  "preview-file-text": buildPreview(
    DOCUMENT,
    "Book trains two weeks ahead, and charge them to your team's budget.\n\n".repeat(8),
  ),
  "preview-file-icon": buildPreview(ARCHIVE, ""),
  "preview-spreadsheet": buildPreview(
    SPREADSHEET,
    "2027 budget\nDepot\tPlanned\tSpent\tOwner\tNotes\n" +
      "Leeds\t136000\t124000\tGwen Pritchard\tFit-out\nRotterdam\t412000\t\tAiko Tanaka\n".repeat(
        8,
      ),
  ),
  "preview-event": buildPreview(EVENT, "12 Jan 2027, 14:00\nBoardroom\n\nBring your draft."),
};

async function showStubbedResults(page: Page): Promise<void> {
  await signInAsMember(page);
  await stubResponse(
    page,
    "/search",
    buildSearchResponse(Object.values(PREVIEWS).map(({ item }) => item)),
  );
  await runSearch(page, QUERY);
}

async function openNextResult(page: Page, index: number): Promise<void> {
  await getButton(page, "Back").click();
  await getResults(page).nth(index).click();
}

test("demo items", async ({ page, capture }) => {
  await signInAsMember(page);
  await runSearch(page, QUERY);
  await getAppChip(page, "Intranet").click();
  await page.getByTestId("result-intranet").first().click();
  await capture("preview-post", "Open in app");

  await getButton(page, "Back").click();
  await getAppChip(page, "Files").click();
  await page.getByTestId("result-files").filter({ hasText: ".pdf" }).first().click();
  await capture("preview-pdf", page.getByTestId("thumbnail"));

  await getButton(page, "Back").click();
  await getSearchField(page).fill("png");
  await getResults(page).filter({ hasText: ".png" }).first().click();
  await capture("preview-image", page.getByTestId("thumbnail"));
});

test("unusual items", async ({ page, capture }) => {
  await showStubbedResults(page);
  for (const [index, [name, preview]] of Object.entries(PREVIEWS).entries()) {
    await stubResponse(page, PREVIEW_PATH, preview);
    await getResults(page).nth(index).click();
    await capture(name, "Open in app");
    await getButton(page, "Back").click();
  }
});

test("previews that do not load", async ({ page, context, capture }) => {
  await showStubbedResults(page);
  await stubPendingResponse(page, PREVIEW_PATH);
  await getResults(page).first().click();
  await capture("preview-loading-text", getProgressIndicator(page));

  await openNextResult(page, 3);
  await capture("preview-loading-file", getProgressIndicator(page));

  await stubError(page, PREVIEW_PATH);
  await openNextResult(page, 1);
  await capture("preview-failed", "Couldn't load this preview");

  await stubError(page, PREVIEW_PATH, 404, "not_found");
  await openNextResult(page, 2);
  await capture("preview-unavailable", "no longer available");

  await context.setOffline(true);
  await openNextResult(page, 0);
  await capture("preview-offline", "Connect to a network");
});
