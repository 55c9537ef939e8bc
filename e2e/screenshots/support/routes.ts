/** Replaces the demo server's answers, for states that it does not produce. The latest call wins. */
import type { Page } from "@playwright/test";

import { API_URL } from "../../support/environment";

/** `pathPattern` is a regular expression for the whole path. */
function matchPath(pathPattern: string): (url: URL) => boolean {
  return (url) => url.origin === API_URL && new RegExp(`^${pathPattern}$`).test(url.pathname);
}

export async function stubResponse(page: Page, pathPattern: string, json: unknown): Promise<void> {
  await page.route(matchPath(pathPattern), (route) => route.fulfill({ json }));
}

export async function stubError(
  page: Page,
  pathPattern: string,
  status = 500,
  code = "internal_error",
): Promise<void> {
  await page.route(matchPath(pathPattern), (route) =>
    route.fulfill({ status, json: { code, message: code } }),
  );
}

export async function stubPendingResponse(page: Page, pathPattern: string): Promise<void> {
  await page.route(matchPath(pathPattern), () => undefined);
}
