import { screen } from "@testing-library/react-native";

import {
  ADMIN_EMAIL,
  MEMBER_EMAIL,
  openFeedback,
  openSearch,
  openTab,
  pressButton,
  pressControl,
  searchFor,
  sendFeedback,
  signIn,
  signOut,
  submitQuery,
  typeText,
} from "@/testing/interactions";
import { readStoredText } from "@/testing/queries";
import { renderApp, renderSignedInApp } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

const MESSAGE = "Please add a Welsh translation.";

async function switchToAdmin() {
  await signOut();
  await signIn(ADMIN_EMAIL);
}

describe("a response that arrives after another user has signed in", () => {
  it("does not show the first user's saved searches", async () => {
    const device = await renderApp();
    const releaseResponse = device.network.holdNextResponse("GET /saved-searches");
    await signIn();
    await switchToAdmin();

    await releaseResponse();

    expect(screen.queryByText("Budget files")).toBeNull();
  });

  it("does not store the first user's results", async () => {
    const device = await renderSignedInApp();
    const releaseResponse = device.network.holdNextResponse("GET /search");
    await openSearch();
    await searchFor("budget");
    await pressButton("Back");
    await switchToAdmin();

    await releaseResponse();

    expect(await readStoredText()).not.toContain("budget");
  });

  it("does not replace the second user's profile", async () => {
    const device = await renderSignedInApp();
    const releaseResponse = device.network.holdNextResponse("GET /me");
    await device.leaveAndReturn();
    await switchToAdmin();

    await releaseResponse();

    expect(screen.getByText("Good morning, Sam")).toBeOnTheScreen();
  });

  it("does not store the first user's refreshed tokens", async () => {
    const device = await renderSignedInApp();
    const releaseResponse = device.network.holdNextResponse("POST /auth/refresh");
    device.server.expireAccessTokens();
    await device.leaveAndReturn();
    await switchToAdmin();

    await releaseResponse();

    expect(device.secureStorageValue).not.toContain(MEMBER_EMAIL);
  });

  it("does not sign the second user out for the first user's refused refresh", async () => {
    const device = await renderSignedInApp();
    const releaseResponse = device.network.holdNextResponse("POST /auth/refresh");
    device.server.expireSessions();
    await device.leaveAndReturn();
    await switchToAdmin();

    await releaseResponse();

    expect(screen.getByText("Good morning, Sam")).toBeOnTheScreen();
  });

  it("does not send the first user's settings under the second", async () => {
    const device = await renderSignedInApp();
    await openTab("settings");
    const releaseResponse = device.network.holdNextResponse("GET /settings");
    await pressControl("switch", "Highlight matches");
    await switchToAdmin();

    await releaseResponse();
    await advanceTime(10_000);

    expect(device.network.listRequests("PUT /settings")).toEqual([]);
  });
});

describe("what an expired session kept", () => {
  it("is not sent under another user", async () => {
    const device = await renderSignedInApp();
    await openFeedback();
    device.server.expireSessions();
    await sendFeedback(MESSAGE);

    await signIn(ADMIN_EMAIL);
    await advanceTime(10_000);

    expect(device.server.getUserData(ADMIN_EMAIL).feedback).toEqual([]);
  });

  it("is not shown in another user's feedback form", async () => {
    const device = await renderSignedInApp();
    await openFeedback();
    await typeText("Message", MESSAGE);
    device.server.expireSessions();
    await device.leaveAndReturn();

    await signIn(ADMIN_EMAIL);
    await openFeedback();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  it("is not shown in another user's Search", async () => {
    const device = await renderSignedInApp();
    await openSearch();
    device.server.expireSessions();
    await submitQuery("roadmap");

    await signIn(ADMIN_EMAIL);
    await openSearch();

    expect(screen.getByRole("searchbox")).toHaveDisplayValue("");
    expect(screen.queryByTestId("recent-search")).toBeNull();
  });
});
