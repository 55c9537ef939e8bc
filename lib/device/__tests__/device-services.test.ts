import NetInfo from "@react-native-community/netinfo";
import * as WebBrowser from "expo-web-browser";
import { Linking, Platform, Share } from "react-native";

import { deviceServices } from "@/lib/device/device-services";

jest.mock("expo-web-browser", () => ({
  ...jest.requireActual("expo-web-browser"),
  openAuthSessionAsync: jest.fn(),
}));

it("shares a link in the field that this platform reads", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await deviceServices.shareLink({ title: "Lease", url: "https://files.example/1" });

  const field = Platform.OS === "ios" ? "url" : "message";
  expect(share).toHaveBeenCalledWith({ title: "Lease", [field]: "https://files.example/1" });
});

it.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])("reports the connection state %j as online: %s", (state, expectedIsOnline) => {
  const listener = jest.fn();
  deviceServices.subscribeToConnectivity(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

describe("an auth session that reports dismiss", () => {
  beforeEach(() => {
    jest.mocked(WebBrowser.openAuthSessionAsync).mockResolvedValue({ type: "dismiss" });
  });

  it("resolves to a redirect that arrives just afterwards", async () => {
    const url = "ninefold://auth/sso?code=abc";
    const result = deviceServices.authBrowser.open("https://search.example/auth/sso");

    await jest.advanceTimersByTimeAsync(100);
    jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
    await jest.runOnlyPendingTimersAsync();

    expect(await result).toBe(url);
  });

  it("resolves to null when no redirect follows", async () => {
    const result = deviceServices.authBrowser.open("https://search.example/auth/sso");

    await jest.advanceTimersByTimeAsync(1_000);

    expect(await result).toBeNull();
  });
});
