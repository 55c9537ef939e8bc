import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { APPS } from "@/dev/fakes/catalogue";
import { ADMIN_EMAIL, pressButton } from "@/testing/interactions";
import { renderSignedInApp, restartApp } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

const SHEET_TITLE = "Couldn't open Mail";

describe("the tiles", () => {
  it("are nine for a member, with no Admin group", async () => {
    await renderSignedInApp();

    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
    expect(screen.queryByText("Admin")).toBeNull();
  });

  it("include Mail Admin for an administrator", async () => {
    await renderSignedInApp(ADMIN_EMAIL);

    expect(screen.getByRole("button", { name: "Mail Admin" })).toBeOnTheScreen();
  });

  it("follow a change of role when the app returns to the foreground", async () => {
    const device = await renderSignedInApp();
    device.server.configure({ role: "admin" });

    await device.leaveAndReturn();

    expect(screen.getByRole("button", { name: "Mail Admin" })).toBeOnTheScreen();
  });

  it("are requested for this phone's store", async () => {
    const device = await renderSignedInApp();

    expect(device.network.listRequests("GET /apps")[0].parameters.get("platform")).toBe(
      Platform.OS,
    );
  });

  it("are shown to a returning user before any response arrives", async () => {
    const device = await renderSignedInApp();
    device.server.configure({ delayMs: 60_000 });

    await restartApp(device);

    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });
});

describe("tapping a tile", () => {
  it("opens the companion app's link", async () => {
    const device = await renderSignedInApp();

    await pressButton("Mail");

    expect(device.openUrl).toHaveBeenCalledWith("ms-outlook://");
  });

  it("shows no sheet after the link has opened", async () => {
    await renderSignedInApp();

    await pressButton("Mail");
    await advanceTime(2_000);

    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  });

  it("shows the sheet at once when no app handles the link", async () => {
    const device = await renderSignedInApp();
    device.openUrl.mockRejectedValue(new Error("No handler"));

    await pressButton("Mail");

    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  });

  it("shows the sheet when the link has been pending for 2 seconds", async () => {
    const device = await renderSignedInApp();
    device.openUrl.mockReturnValue(new Promise(() => undefined));
    await pressButton("Mail");

    await advanceTime(1_900);
    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
    await advanceTime(100);

    expect(screen.getByText(SHEET_TITLE)).toBeOnTheScreen();
  });

  it("shows no sheet on return from the app that a pending link opened", async () => {
    const device = await renderSignedInApp();
    device.openUrl.mockReturnValue(new Promise(() => undefined));
    await pressButton("Mail");

    await device.leaveAndReturn();
    await advanceTime(2_000);

    expect(screen.queryByText(SHEET_TITLE)).toBeNull();
  });
});

describe("the sheet", () => {
  async function renderSheet() {
    const device = await renderSignedInApp();
    device.openUrl.mockRejectedValueOnce(new Error("No handler"));
    await pressButton("Mail");
    return device;
  }

  it("opens the store page", async () => {
    const device = await renderSheet();

    await pressButton("Get the app");

    expect(device.openUrl).toHaveBeenLastCalledWith(APPS.mail.storeUrl);
  });

  it("opens the app's web URL", async () => {
    const device = await renderSheet();

    await pressButton("Open in browser");

    expect(device.openBrowser).toHaveBeenCalledWith(APPS.mail.webUrl);
  });

  it("offers only the browser for an app with no companion", async () => {
    await renderSignedInApp(ADMIN_EMAIL);

    await pressButton("Mail Admin");

    expect(screen.getByRole("button", { name: "Open in browser" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Get the app" })).toBeNull();
  });
});
