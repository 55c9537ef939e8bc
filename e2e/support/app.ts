/** Steps that a user takes in the app, and locators that several tests share. */
import { expect, type Locator, type Page } from "@playwright/test";

import testLogins from "@/dev/test-logins.json";

import { API_URL } from "./environment";
import type { Account } from "./server";

/** The result list is virtualised. At this height it renders every row of a first page. */
export const TALL_VIEWPORT = { width: 390, height: 5000 };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole("heading", { name, exact: true });
}

/** A chip's name may end with its result count. */
export function getAppChip(page: Page, appName: string): Locator {
  return page.getByRole("radio", { name: new RegExp(`^${appName}(,|$)`) });
}

export function getSearchField(page: Page): Locator {
  return page.getByRole("searchbox", { name: "Search all your apps" });
}

export function getResults(page: Page): Locator {
  return page.getByRole("button").and(page.getByTestId(/^result-/));
}

export async function openApp(page: Page, parameters: Record<string, string> = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ server: API_URL, ...parameters })}`);
}

export async function submitSignIn(
  page: Page,
  { email }: Account,
  password = testLogins.password,
): Promise<void> {
  await page.getByLabel("Work email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await getButton(page, "Sign in").click();
}

/** Opens the app, signs in and waits for Home. */
export async function signIn(page: Page, account: Account): Promise<void> {
  await openApp(page);
  await submitSignIn(page, account);
  await expect(getButton(page, "Mail")).toBeVisible();
}

export async function openTab(page: Page, name: "Home" | "Saved" | "Settings"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Opens Search from Home, types `query` and waits for results. */
export async function runSearch(page: Page, query: string): Promise<void> {
  await getButton(page, "Search all your apps").click();
  await getSearchField(page).fill(query);
  await expect(getResults(page).first()).toBeVisible();
}
