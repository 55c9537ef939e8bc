import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import {
  MEMBER_EMAIL,
  openFeedback,
  openTab,
  pressButton,
  pressControl,
  sendFeedback,
  signIn,
  submitQuery,
} from "@/testing/interactions";
import { readStoredText } from "@/testing/queries";
import { renderApp, renderSearch, renderSignedInApp, restartApp } from "@/testing/render-app";

const MESSAGE = "Please add a Welsh translation.";

describe("a cold start offline", () => {
  async function restartOffline(device) {
    await device.setOnline(false);
    await restartApp(device);
  }

  it("shows Home", async () => {
    await restartOffline(await renderSignedInApp());

    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });

  it("shows the saved searches", async () => {
    await restartOffline(await renderSignedInApp());

    await openTab("saved");

    expect(screen.getAllByTestId("saved-search")).toHaveLength(3);
  });

  it("shows the user's settings", async () => {
    const device = await renderSignedInApp();
    await openTab("settings");
    await pressControl("radio", "10");
    await restartOffline(device);

    await openTab("settings");

    expect(screen.getByRole("radio", { name: "10" })).toBeChecked();
  });
});

describe.each([
  ["truncated JSON", '{"items": [{"id'],
  ["an array of the wrong objects", '[{"id": 7}]'],
  ["an object with the wrong fields", '{"feedbackEntries": "none"}'],
])("stored data replaced by %s", (_, damagedValue) => {
  it("still starts at Home when every record is damaged", async () => {
    const device = await renderSearch();
    await submitQuery("budget");
    await pressButton("Back");
    await openFeedback();
    await sendFeedback(MESSAGE);
    await AsyncStorage.multiSet(
      (await AsyncStorage.getAllKeys()).map((key) => [key, damagedValue]),
    );

    await restartApp(device);

    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });

  it("starts at Sign-in when the session is damaged", async () => {
    const device = await renderSignedInApp();
    device.secureStorageValue = damagedValue;

    await restartApp(device);

    expect(screen.getByText("Sign in to Ninefold")).toBeOnTheScreen();
  });
});

it("signs in when secure storage is unavailable", async () => {
  const device = await renderApp();
  for (const method of ["read", "write", "remove"] as const) {
    jest.spyOn(device.services.tokenStorage, method).mockRejectedValue(new Error("Keystore error"));
  }
  await restartApp(device);

  await signIn();

  expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
});

describe("full storage", () => {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();

  function limitStorage(maxLength: number) {
    setItem.mockImplementation(async (key, value) => {
      if ((await readStoredText()).length + value.length > maxLength)
        throw new Error("SQLITE_FULL");
      await storeItem(key, value);
    });
  }

  afterEach(() => {
    setItem.mockImplementation(storeItem);
  });

  it("evicts the result cache to store queued feedback", async () => {
    const device = await renderSearch("budget");
    await pressButton("Back");
    await openFeedback();
    await device.setOnline(false);
    limitStorage((await readStoredText()).length);

    await sendFeedback(MESSAGE);
    await restartApp(device);
    await device.setOnline(true);

    expect(device.server.getUserData(MEMBER_EMAIL).feedback).toHaveLength(1);
  });

  it("warns when queued feedback could not be stored", async () => {
    const device = await renderSignedInApp();
    await openFeedback();
    await device.setOnline(false);
    limitStorage(0);

    await sendFeedback(MESSAGE);

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  it("still saves a setting to the server", async () => {
    const device = await renderSignedInApp();
    await openTab("settings");
    limitStorage(0);

    await pressControl("radio", "10");

    expect(device.server.getUserData(MEMBER_EMAIL).settings.perAppLimit).toBe(10);
  });

  it("keeps the user signed in across a restart", async () => {
    const device = await renderApp();
    limitStorage(0);
    await signIn();

    await restartApp(device);

    expect(screen.getAllByTestId("app-tile")).toHaveLength(9);
  });
});
