import { screen } from "@testing-library/react-native";

import {
  ADMIN_EMAIL,
  openSearch,
  openTab,
  pressButton,
  pressControl,
  submitQuery,
} from "@/testing/interactions";
import { readStoredText } from "@/testing/queries";
import { renderSearch, renderSignedInApp, restartApp } from "@/testing/render-app";

async function toggleHistory() {
  await openTab("settings");
  await pressControl("switch", "Keep search history");
  await openTab("home");
}

it("shows a new user no history and no saved searches", async () => {
  await renderSignedInApp(ADMIN_EMAIL);

  await openSearch();

  expect(screen.queryByTestId(/^(recent|saved)-search$/)).toBeNull();
});

it("keeps a submitted query across a restart", async () => {
  const device = await renderSearch();
  await submitQuery("roadmap");

  await restartApp(device);
  await openSearch();

  expect(screen.getByTestId("recent-search")).toHaveTextContent("roadmap");
});

it("records a query whose result was opened", async () => {
  await renderSearch("roadmap");

  await pressButton(/^#product/);
  await pressButton("Clear search");

  expect(screen.getByTestId("recent-search")).toHaveTextContent("roadmap");
});

it("does not record a pause in typing", async () => {
  await renderSearch("roadmap");

  await pressButton("Clear search");

  expect(screen.queryByTestId("recent-search")).toBeNull();
});

it("stores no entry while history is off", async () => {
  await renderSignedInApp();
  await toggleHistory();
  await openSearch();

  await submitQuery("roadmap");

  expect(await readStoredText()).not.toContain('"runAt"');
});

it("clears the history when it is turned off", async () => {
  await renderSearch();
  await submitQuery("roadmap");
  await pressButton("Back");

  await toggleHistory();
  await toggleHistory();
  await openSearch();

  expect(screen.queryByTestId("recent-search")).toBeNull();
});
