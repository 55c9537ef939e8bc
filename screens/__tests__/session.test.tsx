import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakes/responses";
import {
  MEMBER_EMAIL,
  openFeedback,
  openSearch,
  pressButton,
  searchFor,
  sendFeedback,
  signIn,
  signOut,
  submitQuery,
  typeText,
} from "@/testing/interactions";
import { readStoredText } from "@/testing/queries";
import { renderSignedInApp, restartApp } from "@/testing/render-app";

const MESSAGE = "Please add a Welsh translation.";

describe("an expired access token", () => {
  it("is refreshed without interrupting the search", async () => {
    const device = await renderSignedInApp();
    await openSearch();
    device.server.expireAccessTokens();

    await searchFor("budget");

    expect(screen.getByText("Q1 budget sign-off")).toBeOnTheScreen();
  });

  it("is refreshed once for concurrent requests", async () => {
    const device = await renderSignedInApp();
    device.server.expireAccessTokens();

    await restartApp(device);

    expect(device.network.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it("is replaced in secure storage", async () => {
    const device = await renderSignedInApp();
    device.server.expireAccessTokens();
    await device.leaveAndReturn();

    await restartApp(device);

    expect(device.network.listRequests("POST /auth/refresh")).toHaveLength(1);
  });

  it.each([
    ["a network error", () => new Error("Network request failed")],
    ["a 503", () => createErrorResponse(503, "overloaded")],
    ["a 429", () => createErrorResponse(429, "rate_limited")],
    ["a captive portal's 200", () => new Response("<html></html>")],
    ["a captive portal's 401", () => new Response("<html></html>", { status: 401 })],
  ])("does not sign the user out when the refresh gets %s", async (_, createResponse) => {
    const device = await renderSignedInApp();
    device.server.expireAccessTokens();
    device.network.replaceNextResponse("POST /auth/refresh", createResponse());

    await device.leaveAndReturn();

    expect(device.network.listRequests("POST /auth/refresh")).toHaveLength(1);
    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });
});

describe("a refused refresh", () => {
  async function expireSession(device) {
    device.server.expireSessions();
    await device.leaveAndReturn();
  }

  it("returns to Sign-in and says why", async () => {
    const device = await renderSignedInApp();

    await expireSession(device);

    expect(screen.getByText(/Your session has expired/)).toBeOnTheScreen();
  });

  it("prefills the user's email", async () => {
    const device = await renderSignedInApp();

    await expireSession(device);

    expect(screen.getByLabelText("Work email")).toHaveDisplayValue(MEMBER_EMAIL);
  });

  it("keeps the feedback draft", async () => {
    const device = await renderSignedInApp();
    await openFeedback();
    await typeText("Message", MESSAGE);

    await expireSession(device);
    await signIn();
    await openFeedback();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
  });

  it("keeps queued feedback, and sends it after the next sign-in", async () => {
    const device = await renderSignedInApp();
    await openFeedback();
    device.server.expireSessions();

    await sendFeedback(MESSAGE);
    await signIn();

    expect(device.server.getUserData(MEMBER_EMAIL).feedback).toMatchObject([{ message: MESSAGE }]);
  });

  it("keeps the query", async () => {
    const device = await renderSignedInApp();
    await openSearch();
    device.server.expireSessions();

    await searchFor("budget");
    await signIn();
    await openSearch();

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("budget");
  });
});

describe("a suspension", () => {
  it("signs the user out with a message", async () => {
    const device = await renderSignedInApp();
    await openSearch();
    device.server.configure({ membershipStatus: "suspended" });

    await searchFor("budget");

    expect(screen.getByText(/has been suspended/)).toBeOnTheScreen();
  });

  it("clears stored results and history", async () => {
    const device = await renderSignedInApp();
    await openSearch();
    await submitQuery("budget");

    device.server.configure({ membershipStatus: "suspended" });
    await device.leaveAndReturn();

    expect(await readStoredText()).not.toContain("budget");
  });
});

it("shows the no-organisation screen when the membership is removed", async () => {
  const device = await renderSignedInApp();
  await openSearch();
  device.server.configure({ membershipStatus: "missing" });

  await searchFor("budget");

  expect(screen.getByText("Your account is not part of an organisation")).toBeOnTheScreen();
});

describe("signing out", () => {
  it("clears stored results and history", async () => {
    await renderSignedInApp();
    await openSearch();
    await submitQuery("budget");
    await pressButton("Back");

    await signOut();

    expect(await readStoredText()).not.toContain("budget");
  });

  it("revokes the refresh token", async () => {
    const device = await renderSignedInApp();

    await signOut();

    expect(device.network.listRequests("POST /auth/logout")).toHaveLength(1);
  });

  it("works offline", async () => {
    const device = await renderSignedInApp();
    await device.setOnline(false);

    await signOut();

    expect(screen.getByText("Sign in to Ninefold")).toBeOnTheScreen();
    expect(device.secureStorageValue).toBeNull();
  });

  it("asks first when the feedback form holds a draft", async () => {
    await renderSignedInApp();
    await openFeedback();
    await typeText("Message", MESSAGE);
    await pressButton("Back");

    await pressButton("Sign out");

    expect(screen.getByRole("button", { name: "Sign out anyway" })).toBeOnTheScreen();
  });

  it("asks first when feedback is unsent", async () => {
    const device = await renderSignedInApp();
    await device.setOnline(false);
    await openFeedback();
    await sendFeedback(MESSAGE);
    await pressButton("Back");

    await pressButton("Sign out");

    expect(screen.getByRole("button", { name: "Sign out anyway" })).toBeOnTheScreen();
  });
});
