import { screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/transport";
import { openSearch, pressButton, searchFor, signIn } from "@/testing/interactions";
import { listSearchParameters } from "@/testing/queries";
import { renderApp, renderSearch, renderSignedInApp, restartApp } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

const RESULT_TITLE = "Q1 budget sign-off";
const SLOW_NOTICE = "Search is taking longer than usual";
const OUTDATED_NOTICE = /may be outdated/;
const OFFLINE_NOTICE = "You're offline. Showing saved searches only";
const FAILURE_TITLE = "Couldn't search";

describe("a slow search", () => {
  async function renderSlowSearch(delayMs: number) {
    const device = await renderSearch();
    device.server.configure({ delayMs });
    await searchFor("budget");
    return device;
  }

  it("shows a notice after 8 seconds", async () => {
    await renderSlowSearch(10_000);

    await advanceTime(7_900);
    expect(screen.queryByText(SLOW_NOTICE)).toBeNull();
    await advanceTime(100);

    expect(screen.getByText(SLOW_NOTICE)).toBeOnTheScreen();
  });

  it("replaces the notice with a late answer", async () => {
    await renderSlowSearch(10_000);

    await advanceTime(10_000);

    expect(screen.getByText(RESULT_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(SLOW_NOTICE)).toBeNull();
  });

  it("is sent again by Retry", async () => {
    const device = await renderSlowSearch(20_000);
    await advanceTime(8_000);
    device.server.configure({ delayMs: 0 });

    await pressButton("Retry");

    expect(screen.getByText(RESULT_TITLE)).toBeOnTheScreen();
  });

  it("fails at the request timeout", async () => {
    await renderSlowSearch(10 * REQUEST_TIMEOUT_MS);

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it("never replaces the results of a newer query", async () => {
    const device = await renderSearch();
    const releaseResponse = device.network.holdNextResponse("GET /search");
    await searchFor("budget");
    await searchFor("roadmap");

    await releaseResponse();

    expect(screen.getByText("#product")).toBeOnTheScreen();
    expect(screen.queryByText(RESULT_TITLE)).toBeNull();
  });
});

describe("a failed search", () => {
  async function repeatSearchAfterRestart(device, failure) {
    device.server.configure({ failure });
    await restartApp(device);
    await openSearch();
    await searchFor("budget");
  }

  it.each(["serverError", "network", "captivePortal"])(
    "shows the same query's cached results as outdated after %s",
    async (failure) => {
      const device = await renderSearch("budget");

      await repeatSearchAfterRestart(device, failure);

      expect(screen.getByText(RESULT_TITLE)).toBeOnTheScreen();
      expect(screen.getByText(OUTDATED_NOTICE)).toBeOnTheScreen();
    },
  );

  it("counts the cached results on the chips", async () => {
    const device = await renderSearch("budget");

    await repeatSearchAfterRestart(device, "serverError");

    expect(screen.getByRole("radio", { name: "Mail, 27 results" })).toBeOnTheScreen();
  });

  it("shows no cached results that are over 7 days old", async () => {
    const device = await renderSearch("budget");
    jest.setSystemTime(new Date("2027-01-17T09:41:00"));

    await repeatSearchAfterRestart(device, "serverError");

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it("shows no results of another query", async () => {
    const device = await renderSearch("budget");
    device.server.configure({ failure: "serverError" });

    await searchFor("roadmap");

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it("loses the outdated banner when Retry succeeds", async () => {
    const device = await renderSearch("budget");
    await repeatSearchAfterRestart(device, "serverError");
    device.server.configure({ failure: "none" });

    await pressButton("Retry");

    expect(screen.queryByText(OUTDATED_NOTICE)).toBeNull();
  });
});

describe("Search while offline", () => {
  it("lists saved searches under the offline banner", async () => {
    const device = await renderSearch();

    await device.setOnline(false);

    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen();
    expect(screen.getAllByTestId("saved-search")).toHaveLength(3);
  });

  it("disables the search button", async () => {
    const device = await renderSearch("budget");

    await device.setOnline(false);

    expect(screen.getByRole("button", { name: "Search" })).toBeDisabled();
  });

  it("shows a saved search's cached results as outdated", async () => {
    const device = await renderSignedInApp();
    await pressButton(/^Budget files/);
    await device.setOnline(false);
    await restartApp(device);

    await pressButton(/^Budget files/);

    expect(screen.getByText("Q1 2027 budget.pdf")).toBeOnTheScreen();
    expect(screen.getByText(OUTDATED_NOTICE)).toBeOnTheScreen();
  });

  it("runs the typed query on reconnect", async () => {
    const device = await renderSearch();
    await device.setOnline(false);
    await searchFor("roadmap");
    await searchFor("budget");

    await device.setOnline(true);

    expect(listSearchParameters(device)).toMatchObject([{ q: "budget" }]);
  });
});

it("does not say that nothing was found while the catalogue is still loading", async () => {
  const device = await renderApp();
  device.network.holdNextResponse("GET /apps");
  await signIn();
  await openSearch();

  await searchFor("budget");

  expect(screen.queryByText(/Nothing found/)).toBeNull();
});
