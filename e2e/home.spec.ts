import { expect, test } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { getButton, getHeading, signIn } from "./support/app";

const { member, admin } = testLogins.accounts;

const GROUP_HEADING_PATTERN = /^(Communication|Content|Collaboration|Admin)$/;

/** Each group's heading, followed by its tiles. */
const MEMBER_LAUNCHER = [
  ["Communication", /^Mail/, /^Team Chat/, /^Intranet/],
  ["Content", /^Documents/, /^Spreadsheets/, /^Presentations/],
  ["Collaboration", /^Files/, /^Meetings/, /^Training/],
].flat();

test("a member sees nine tiles in three groups and no Admin group", async ({ page }) => {
  await signIn(page, member);

  const headingsAndTiles = getHeading(page, GROUP_HEADING_PATTERN).or(page.getByTestId("app-tile"));
  await expect(headingsAndTiles).toHaveText(MEMBER_LAUNCHER);
});

test("an administrator also sees Mail Admin under Admin", async ({ page }) => {
  await signIn(page, admin);

  const headingsAndTiles = getHeading(page, GROUP_HEADING_PATTERN).or(page.getByTestId("app-tile"));
  await expect(headingsAndTiles).toHaveText([...MEMBER_LAUNCHER, "Admin", /^Mail Admin/]);
});

test("a missing app's tile offers the store and the browser within two seconds", async ({
  page,
}) => {
  // The two seconds pass on the page's own clock, so the machine's speed does not matter.
  await page.clock.install();
  await signIn(page, member);
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, "Spreadsheets").click();
  await page.clock.runFor(2000);

  await expect(getHeading(page, /^Couldn.t open Spreadsheets$/)).toBeAttached();
  await page.clock.resume();
  await expect(getButton(page, "Get the app")).toBeInViewport();
  await expect(getButton(page, "Open in browser")).toBeInViewport();
});
