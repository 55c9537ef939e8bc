import { fireEvent, screen } from "@testing-library/react-native";

import testLogins from "@/dev/test-logins.json";
import { SEARCH_DEBOUNCE_MS } from "@/store/middleware/search-debounce";
import { advanceTime, flushUpdates } from "@/testing/time";

export const MEMBER_EMAIL = testLogins.accounts.member.email;
export const ADMIN_EMAIL = testLogins.accounts.admin.email;

type Element = Parameters<typeof fireEvent>[0];

async function pressElement(element: Element): Promise<void> {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

/** Runs the screen reader's alternative to a swipe or a drag. */
export async function runAccessibilityAction(element: Element, actionName: string): Promise<void> {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await flushUpdates();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function openTab(name: "home" | "saved" | "settings"): Promise<void> {
  return pressElement(screen.getByTestId(`tab-${name}`));
}

export async function signIn(email = MEMBER_EMAIL, password = testLogins.password): Promise<void> {
  await typeText("Work email", email);
  await typeText("Password", password);
  await pressButton("Sign in");
}

export async function signOut(): Promise<void> {
  await openTab("settings");
  await pressButton("Sign out");
}

export function openSearch(): Promise<void> {
  return pressButton("Search all your apps");
}

export function typeQuery(text: string): Promise<void> {
  return typeText("Search all your apps", text);
}

/** Types into the open Search screen, and waits for the debounce delay. */
export async function searchFor(query: string): Promise<void> {
  await typeQuery(query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

export async function submitQuery(query: string): Promise<void> {
  await typeQuery(query);
  await pressButton("Search");
}

export async function openFeedback(): Promise<void> {
  await openTab("settings");
  await pressButton("Send feedback");
}

export async function sendFeedback(message: string): Promise<void> {
  await typeText("Message", message);
  await pressButton("Send feedback");
}
