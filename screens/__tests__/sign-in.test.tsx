import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { createHash } from "node:crypto";

import { createJsonResponse } from "@/dev/fakes/responses";
import testLogins from "@/dev/test-logins.json";
import { MEMBER_EMAIL, openTab, pressButton, signIn, typeText } from "@/testing/interactions";
import { readStoredText } from "@/testing/queries";
import { renderApp, renderSignedInApp, restartApp } from "@/testing/render-app";
import { TestDevice } from "@/testing/test-device";

describe("password sign-in", () => {
  it("shows an inline error for a wrong password", async () => {
    await renderApp();

    await signIn(MEMBER_EMAIL, "not-the-password");

    expect(screen.getByText("That email and password don't match.")).toBeOnTheScreen();
  });

  it("sends no request for a malformed email", async () => {
    const device = await renderApp();

    await signIn("maya");

    expect(device.network.listRequests("POST /auth/login")).toEqual([]);
  });

  it("tells a suspended member why they cannot sign in", async () => {
    await renderSignedInApp(testLogins.accounts.suspended.email);

    expect(screen.getByText(/has been suspended/)).toBeOnTheScreen();
  });

  it("tells an account with no membership that it has no organisation", async () => {
    await renderSignedInApp(testLogins.accounts.noOrganisation.email);

    expect(screen.getByText("Your account is not part of an organisation")).toBeOnTheScreen();
  });

  it("stores the tokens only in secure storage", async () => {
    const device = await renderSignedInApp();

    expect(device.secureStorageValue).toContain("refresh:");
    expect(await readStoredText()).not.toMatch(/access:|refresh:/);
  });

  it("discards tokens that secure storage kept across a reinstall", async () => {
    const device = await renderSignedInApp();
    await AsyncStorage.clear();

    await restartApp(device);

    expect(screen.getByText("Sign in to Ninefold")).toBeOnTheScreen();
    expect(device.secureStorageValue).toBeNull();
  });
});

describe("single sign-on", () => {
  async function signInWithSso(email = MEMBER_EMAIL) {
    await typeText("Work email", email);
    await pressButton("Use single sign-on");
  }

  it("reaches Home", async () => {
    await renderApp();

    await signInWithSso();

    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });

  it("exchanges the code with the verifier of its PKCE challenge", async () => {
    const device = await renderApp();
    const openBrowser = jest.spyOn(device.services.authBrowser, "open");

    await signInWithSso();

    const challenge = new URL(openBrowser.mock.calls[0][0]).searchParams.get("code_challenge");
    const [{ body }] = device.network.listRequests("POST /auth/sso/token");
    expect(createHash("sha256").update(body.codeVerifier).digest("base64url")).toBe(challenge);
  });

  it("shows no error when the user closes the browser", async () => {
    const device = await renderApp();
    jest.spyOn(device.services.authBrowser, "open").mockResolvedValue(null);

    await signInWithSso();

    expect(screen.queryByRole("alert")).toBeNull();
    expect(screen.getByRole("button", { name: "Sign in" })).toBeEnabled();
  });

  it("shows the error that the redirect carries", async () => {
    await renderApp();

    await signInWithSso("maya@elsewhere.example");

    expect(screen.getByRole("alert")).toHaveTextContent(/single sign-on/i);
  });

  it("exchanges no code from a redirect with another state", async () => {
    const device = await renderApp();
    jest
      .spyOn(device.services.authBrowser, "open")
      .mockResolvedValue(`ninefold://auth/sso?code=${MEMBER_EMAIL}&state=other`);

    await signInWithSso();

    expect(device.network.listRequests("POST /auth/sso/token")).toEqual([]);
  });
});

describe("a build with no server address", () => {
  function renderAppWithoutAddress() {
    const device = new TestDevice();
    device.services.server.url = null;
    return renderApp(device);
  }

  async function submitAddress(address: string) {
    await typeText("Server address", address);
    await pressButton("Continue");
  }

  it("remembers an accepted address across a restart", async () => {
    const device = await renderAppWithoutAddress();
    await submitAddress("search.harbourline.example");

    await restartApp(device);

    expect(screen.getByText("Sign in to Ninefold")).toBeOnTheScreen();
  });

  it("refuses an address where another service answers", async () => {
    const device = await renderAppWithoutAddress();
    device.network.replaceNextResponse("GET /health", createJsonResponse({ status: "ok" }));

    await submitAddress("wiki.harbourline.example");

    expect(screen.getByText(/No Ninefold server answered/)).toBeOnTheScreen();
  });
});

describe("changing the password", () => {
  async function changePassword(currentPassword: string) {
    await openTab("settings");
    await pressButton(/^Account/);
    await pressButton("Change password");
    await typeText("Current password", currentPassword);
    await typeText("New password", "a-much-longer-password");
    await pressButton("Update password");
  }

  it("keeps this phone signed in", async () => {
    const device = await renderSignedInApp();

    await changePassword(testLogins.password);
    await restartApp(device);

    expect(device.server.getUserData(MEMBER_EMAIL).password).toBe("a-much-longer-password");
    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });

  it("reports a wrong current password beside its field", async () => {
    await renderSignedInApp();

    await changePassword("not-the-password");

    expect(screen.getByText("That isn't your current password.")).toBeOnTheScreen();
  });
});
