import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import type { AppId } from "@/lib/types";
import type { TestDevice } from "@/testing/test-device";

/** Returns the query string of each search request, oldest first. */
export function listSearchParameters(device: TestDevice): Record<string, string>[] {
  return device.network
    .listRequests("GET /search")
    .map(({ parameters }) => Object.fromEntries(parameters));
}

/** Reads the list's data, because a virtualised list mounts only its first rows in Jest. */
export function listResultTitles(appId: AppId): string[] {
  const entries = screen.getByTestId("result-list").props.data;
  return entries.filter((entry) => entry.item?.appId === appId).map((entry) => entry.item.title);
}

/** Returns every stored value as one string. */
export async function readStoredText(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}
