import { test } from "./support/capture";
import { stubError, stubPendingResponse } from "./support/routes";
import { ACCOUNTS, getProgressIndicator, signInAsMember } from "./support/steps";
import { getButton, openApp, submitSignIn } from "../support/app";
import { API_URL } from "../support/environment";

test("server address", async ({ page, capture }) => {
  await page.goto("/");
  await capture("server-address", "Connect to your organisation");

  await page.getByLabel("Server address").fill(API_URL);
  await getButton(page, "Continue").click();
  await capture("sign-in-with-server", getButton(page, "Change server"));

  await stubError(page, "/health");
  await getButton(page, "Change server").click();
  await getButton(page, "Continue").click();
  await capture("server-address-error", "No Ninefold server answered");
});

test("password sign-in", async ({ page, capture }) => {
  await openApp(page);
  await capture("sign-in", "Sign in to Ninefold");

  await getButton(page, "Sign in").click();
  await capture("sign-in-required", "Enter your work email");

  await submitSignIn(page, ACCOUNTS.member, "incorrect!");
  await capture("sign-in-wrong-password", "don't match");

  await stubError(page, "/auth/login", 429, "rate_limited");
  await submitSignIn(page, ACCOUNTS.member);
  await capture("sign-in-rate-limited", "Too many attempts");

  await stubPendingResponse(page, "/auth/login");
  await submitSignIn(page, ACCOUNTS.member);
  await capture("sign-in-pending", getProgressIndicator(page));
});

test("single sign-on error", async ({ page, capture }) => {
  await openApp(page);
  await page.getByLabel("Work email").fill("maya@unknown.example");
  await getButton(page, "Use single sign-on").click();
  await capture("sign-in-sso-error", page.getByRole("alert"));
});

test("suspended member", async ({ page, capture }) => {
  await openApp(page);
  await submitSignIn(page, ACCOUNTS.suspended);
  await capture("sign-in-suspended", "has been suspended");
});

test("expired session", async ({ page, capture }) => {
  await signInAsMember(page);
  await stubError(page, "/.*", 401, "unauthenticated");
  await page.reload();
  await capture("sign-in-expired", "has expired");
});

test("no organisation", async ({ page, capture }) => {
  await openApp(page);
  await submitSignIn(page, ACCOUNTS.noOrganisation);
  await capture("no-organisation", "not part of an organisation");
});
