import { screen } from "@testing-library/react-native";

import {
  MEMBER_EMAIL,
  openSearch,
  openTab,
  pressButton,
  pressControl,
  runAccessibilityAction,
  searchFor,
  signIn,
} from "@/testing/interactions";
import { renderApp, renderSignedInApp, restartApp } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

function getServerSettings(device) {
  return device.server.getUserData(MEMBER_EMAIL).settings;
}

function getHighlightSwitch() {
  return screen.getByRole("switch", { name: "Highlight matches" });
}

function toggleHighlight() {
  return pressControl("switch", "Highlight matches");
}

async function renderSettings(serverSettings = {}) {
  const device = await renderApp();
  Object.assign(getServerSettings(device), serverSettings);
  await signIn();
  await openTab("settings");
  return device;
}

async function searchFromHome() {
  await openTab("home");
  await openSearch();
  await searchFor("budget");
}

it("shows a new user the defaults", async () => {
  await renderSettings();

  const checkedControls = [
    ["radio", "5"],
    ["radio", "Yellow"],
    ["switch", "Highlight matches"],
    ["switch", "Keep search history"],
  ];
  for (const [role, name] of checkedControls)
    expect(screen.getByRole(role, { name })).toBeChecked();
});

describe("the effect on Search", () => {
  it("orders the groups by the app order, also before it has synced", async () => {
    const device = await renderSettings();
    device.network.holdNextResponse("GET /settings");

    await pressButton("App order");
    await runAccessibilityAction(screen.getByTestId("app-order-chat"), "moveUp");
    await pressButton("Back");
    await searchFromHome();

    expect(screen.getAllByTestId("result-group-heading")[0]).toHaveTextContent(/^Team Chat/);
  });

  it("preselects the default app", async () => {
    await renderSettings({ defaultAppId: "mail" });

    await searchFromHome();

    expect(screen.getByRole("radio", { name: /^Mail/ })).toBeChecked();
  });

  it("preselects All for a demoted administrator whose default was Mail Admin", async () => {
    await renderSettings({ defaultAppId: "mailAdmin" });

    await searchFromHome();

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  });

  it("limits the items for each app", async () => {
    await renderSettings();

    await pressControl("radio", "3");
    await searchFromHome();

    expect(screen.getAllByTestId("result-mail")).toHaveLength(3);
  });

  it("shows no highlight when highlighting is off", async () => {
    await renderSettings();

    await toggleHighlight();
    await searchFromHome();

    expect(screen.queryAllByTestId("highlight")).toEqual([]);
  });
});

describe("syncing", () => {
  it("saves a change at once", async () => {
    const device = await renderSettings();

    await toggleHighlight();

    expect(getServerSettings(device).highlight).toBe(false);
  });

  it("writes nothing on a new phone until the user changes something", async () => {
    const device = await renderSignedInApp();

    expect(device.network.listRequests("PUT /settings")).toEqual([]);
  });

  it("sends an offline change on reconnect, also after a restart", async () => {
    const device = await renderSettings();
    await device.setOnline(false);
    await toggleHighlight();
    await restartApp(device);

    await device.setOnline(true);

    expect(getServerSettings(device).highlight).toBe(false);
  });

  it("lets another phone's later write win over an offline change", async () => {
    const device = await renderSettings();
    await device.setOnline(false);
    await toggleHighlight();
    getServerSettings(device).updatedAt = new Date(Date.now() + 1_000).toISOString();
    await advanceTime(2_000);

    await device.setOnline(true);

    expect(getHighlightSwitch()).toBeChecked();
  });

  it("saves a change when the phone's clock is behind the last write", async () => {
    const device = await renderSettings({ updatedAt: "2027-06-01T00:00:00.000Z" });

    await toggleHighlight();

    expect(getServerSettings(device)).toMatchObject({
      highlight: false,
      updatedAt: "2027-06-01T00:00:00.001Z",
    });
  });

  it("keeps the server's other settings when a change precedes the first read", async () => {
    const device = await renderApp();
    Object.assign(getServerSettings(device), {
      perAppLimit: 10,
      updatedAt: "2027-06-01T00:00:00.000Z",
    });
    device.network.holdNextResponse("GET /settings");
    await signIn();
    await openTab("settings");

    await toggleHighlight();

    expect(getServerSettings(device)).toMatchObject({ highlight: false, perAppLimit: 10 });
  });

  it("keeps a change that is made while the previous one is in flight", async () => {
    const device = await renderSettings();
    const releaseResponse = device.network.holdNextResponse("PUT /settings");
    await toggleHighlight();
    await pressControl("radio", "10");

    await releaseResponse();

    expect(getServerSettings(device)).toMatchObject({ highlight: false, perAppLimit: 10 });
  });

  it("does not undo a change with a read that arrives late", async () => {
    const device = await renderSignedInApp();
    const releaseResponse = device.network.holdNextResponse("GET /settings");
    await restartApp(device);
    await openTab("settings");
    await toggleHighlight();

    await releaseResponse();

    expect(getHighlightSwitch()).not.toBeChecked();
  });

  it("sends a change again after a captive portal answered it", async () => {
    const device = await renderSettings();
    device.network.replaceNextResponse("PUT /settings", new Response("<html></html>"));
    await toggleHighlight();

    await advanceTime(2_000);

    expect(getServerSettings(device).highlight).toBe(false);
  });
});
