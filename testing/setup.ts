import AsyncStorage from "@react-native-async-storage/async-storage";
import { format } from "node:util";

// Only libraries that need native code are mocked. The app's own modules never are.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// The shipped mock draws a sheet inside its screen, which is hidden from screen readers meanwhile.
jest.mock("@gorhom/bottom-sheet", () => {
  const { Portal, PortalProvider } = jest.requireActual("@gorhom/portal");
  return {
    ...jest.requireActual("@gorhom/bottom-sheet/mock"),
    BottomSheetModal: Portal,
    BottomSheetModalProvider: PortalProvider,
  };
});

jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_: string, text: string) =>
      crypto.createHash("sha256").update(text).digest("base64"),
  };
});

const consoleMessages: string[] = [];

beforeEach(async () => {
  // Time passes only when a test advances it, so a slow machine cannot change a result.
  jest.useFakeTimers({
    now: new Date("2027-01-09T09:41:00"),
    doNotFake: ["nextTick", "queueMicrotask"],
  });
  for (const method of ["warn", "error"] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
