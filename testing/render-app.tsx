import { render, screen } from "@testing-library/react-native";

import { createApp } from "@/navigation/create-app";
import { MEMBER_EMAIL, openSearch, searchFor, signIn } from "@/testing/interactions";
import { TestDevice } from "@/testing/test-device";
import { flushUpdates } from "@/testing/time";

/** Starts the whole app, with its real providers, navigators and API client, on `device`. */
export async function renderApp(device = new TestDevice()): Promise<TestDevice> {
  const App = createApp(device.services);
  render(<App />);
  await flushUpdates();
  return device;
}

export async function renderSignedInApp(email = MEMBER_EMAIL): Promise<TestDevice> {
  const device = await renderApp();
  await signIn(email);
  return device;
}

export async function restartApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await renderApp(device);
}

/** Signs in and opens Search, with results for `query` if one is given. */
export async function renderSearch(query?: string): Promise<TestDevice> {
  const device = await renderSignedInApp();
  await openSearch();
  if (query) await searchFor(query);
  return device;
}
