import { screen } from "@testing-library/react-native";

import { buildSavedSearch } from "@/dev/fakes/user-data";
import {
  MEMBER_EMAIL,
  openTab,
  pressButton,
  pressControl,
  runAccessibilityAction,
  typeQuery,
  typeText,
} from "@/testing/interactions";
import { listSearchParameters } from "@/testing/queries";
import { renderSearch, renderSignedInApp, restartApp } from "@/testing/render-app";

function getNewestSavedSearch(device) {
  return device.server.getUserData(MEMBER_EMAIL).savedSearches[0];
}

describe("the star", () => {
  it("saves the query with its filters", async () => {
    const device = await renderSearch("roadmap");
    await pressControl("radio", /^Team Chat/);

    await pressButton("Save search");

    expect(getNewestSavedSearch(device)).toMatchObject({
      name: "roadmap",
      query: "roadmap",
      filters: { appIds: ["chat"] },
    });
  });

  it("saves the text in the field before the debounce delay has passed", async () => {
    const device = await renderSearch("road");
    await typeQuery("roadmap");

    await pressButton("Save search");

    expect(getNewestSavedSearch(device).query).toBe("roadmap");
  });

  it("cuts the name to 60 code points", async () => {
    const device = await renderSearch("🎉".repeat(70));

    await pressButton("Save search");

    expect(getNewestSavedSearch(device).name).toBe("🎉".repeat(60));
  });

  it("is filled while an equal search is saved", async () => {
    await renderSearch("new starter");

    expect(screen.getByRole("button", { name: "Remove saved search" })).toBeOnTheScreen();
  });

  it("confirms a duplicate name with its suffix", async () => {
    await renderSearch("Onboarding");

    await pressButton("Save search");

    expect(screen.getByText("Saved as “Onboarding (2)”")).toBeOnTheScreen();
  });

  it("refuses the 51st search with a message", async () => {
    const device = await renderSearch("roadmap");
    device.server.getUserData(MEMBER_EMAIL).savedSearches = Array.from({ length: 50 }, (_, index) =>
      buildSavedSearch("maya", { name: `Search ${index}`, query: "budget" }),
    );

    await pressButton("Save search");

    expect(screen.getByText(/50 (saved )?searches/)).toBeOnTheScreen();
  });

  it("is filled after a save whose response was lost", async () => {
    const device = await renderSearch("roadmap");
    device.network.dropNextResponse("POST /saved-searches");

    await pressButton("Save search");

    expect(screen.getByRole("button", { name: "Remove saved search" })).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    const device = await renderSearch("roadmap");

    await device.setOnline(false);

    expect(screen.getByRole("button", { name: "Save search" })).toBeDisabled();
  });
});

describe("the Saved tab", () => {
  async function renderSavedTab() {
    const device = await renderSignedInApp();
    await openTab("saved");
    return device;
  }

  function runRowAction(actionName: string) {
    return runAccessibilityAction(screen.getByRole("button", { name: /^From Daniel/ }), actionName);
  }

  it("reruns a search with its query and filters", async () => {
    const device = await renderSavedTab();

    await pressButton(/^Budget files/);

    expect(listSearchParameters(device)).toMatchObject([
      { q: "budget", apps: "files", range: "d7" },
    ]);
  });

  it("clears the new-match count of a search that was run", async () => {
    await renderSavedTab();

    await pressButton(/^Budget files.*1 new/);
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /^Budget files/ })).not.toHaveTextContent(/1 new/);
  });

  it("renames a search", async () => {
    await renderSavedTab();

    await runRowAction("rename");
    await typeText("Name", "Approvals");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: /^Approvals/ })).toBeOnTheScreen();
  });

  it("does not bring a deleted search back after a restart", async () => {
    const device = await renderSavedTab();

    await runRowAction("delete");
    await restartApp(device);
    await openTab("saved");

    expect(screen.getAllByTestId("saved-search")).toHaveLength(2);
  });

  it("hides a deleted search before the server has answered", async () => {
    const device = await renderSavedTab();
    device.server.configure({ delayMs: 5_000 });

    await runRowAction("delete");

    expect(screen.getAllByTestId("saved-search")).toHaveLength(2);
  });

  it("shows the search again when deleting it fails", async () => {
    const device = await renderSavedTab();
    device.server.configure({ failure: "network" });

    await runRowAction("delete");

    expect(screen.getAllByTestId("saved-search")).toHaveLength(3);
  });

  it("returns a deleted search to its position on Undo", async () => {
    await renderSavedTab();
    await runRowAction("delete");

    await pressButton("Undo");

    expect(screen.getAllByTestId("saved-search")[1]).toHaveTextContent(/^From Daniel/);
  });

  it("deletes nothing offline", async () => {
    const device = await renderSavedTab();
    await device.setOnline(false);

    await runRowAction("delete");
    await device.setOnline(true);

    expect(screen.getAllByTestId("saved-search")).toHaveLength(3);
  });
});
