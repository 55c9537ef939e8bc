import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/fakes/responses";
import {
  MEMBER_EMAIL,
  openFeedback,
  pressButton,
  pressControl,
  sendFeedback,
  typeText,
} from "@/testing/interactions";
import { renderSignedInApp, restartApp } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

const MESSAGE = "Please add a Welsh translation.";
const ROUTE = "POST /feedback";

async function renderFeedback() {
  const device = await renderSignedInApp();
  await openFeedback();
  return device;
}

function listServerFeedback(device) {
  return device.server.getUserData(MEMBER_EMAIL).feedback;
}

describe("the form", () => {
  it("confirms a sent message", async () => {
    await renderFeedback();

    await sendFeedback(MESSAGE);

    expect(screen.getByText("Thanks for your feedback")).toBeOnTheScreen();
  });

  it.each([0, 9, 2_001])("sends no message of %i characters", async (length) => {
    const device = await renderFeedback();

    await sendFeedback("a".repeat(length));

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(device.network.listRequests(ROUTE)).toEqual([]);
  });

  it("sends no diagnostics by default", async () => {
    const device = await renderFeedback();

    await sendFeedback(MESSAGE);

    expect(listServerFeedback(device)).toMatchObject([{ diagnostics: null }]);
  });

  it("sends only versions as diagnostics", async () => {
    const device = await renderFeedback();
    await pressControl("switch", "Include diagnostics");

    await sendFeedback(MESSAGE);

    expect(Object.keys(listServerFeedback(device)[0].diagnostics)).toEqual([
      "appVersion",
      "platform",
      "platformVersion",
    ]);
  });

  it("keeps its draft across a restart", async () => {
    const device = await renderFeedback();
    await typeText("Message", MESSAGE);

    await restartApp(device);
    await openFeedback();

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
  });
});

describe("the outbox", () => {
  it("shows an offline message as queued until the phone reconnects", async () => {
    const device = await renderFeedback();
    await device.setOnline(false);

    await sendFeedback(MESSAGE);
    expect(screen.getByText("Queued")).toBeOnTheScreen();
    await device.setOnline(true);

    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  it.each([
    ["a network error", () => new Error("Network request failed")],
    ["a 408", () => createErrorResponse(408, "timeout")],
    ["a 429", () => createErrorResponse(429, "rate_limited")],
    ["a 500", () => createErrorResponse(500, "internal_error")],
    ["a captive portal's 200", () => new Response("<html></html>")],
    ["a captive portal's 403", () => new Response("<html></html>", { status: 403 })],
    ["an empty 200", () => new Response("")],
  ])("keeps feedback queued after %s", async (_, createResponse) => {
    const device = await renderFeedback();
    device.network.replaceNextResponse(ROUTE, createResponse());

    await sendFeedback(MESSAGE);

    expect(screen.getByText("Queued")).toBeOnTheScreen();
  });

  it("marks a refused message as failed", async () => {
    const device = await renderFeedback();
    device.network.replaceNextResponse(ROUTE, createErrorResponse(422, "invalid_input"));

    await sendFeedback(MESSAGE);

    expect(screen.getByText("Failed")).toBeOnTheScreen();
  });

  it("returns a failed message's text to the form", async () => {
    const device = await renderFeedback();
    device.network.replaceNextResponse(ROUTE, createErrorResponse(422, "invalid_input"));
    await sendFeedback(MESSAGE);

    await pressButton("Edit");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
  });

  it("doubles the delay between attempts", async () => {
    const device = await renderFeedback();
    device.server.configure({ failure: "serverError" });
    await sendFeedback(MESSAGE);

    await advanceTime(2_000 + 4_000 + 8_000);

    expect(device.network.listRequests(ROUTE)).toHaveLength(4);
  });

  it("tries again when the app returns to the foreground", async () => {
    const device = await renderFeedback();
    device.network.replaceNextResponse(ROUTE, new Error("Network request failed"));
    await sendFeedback(MESSAGE);

    await device.leaveAndReturn();

    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  it("stores a message once when its response is lost", async () => {
    const device = await renderFeedback();
    device.network.dropNextResponse(ROUTE);

    await sendFeedback(MESSAGE);
    await advanceTime(2_000);

    expect(device.network.listRequests(ROUTE)).toHaveLength(2);
    expect(listServerFeedback(device)).toHaveLength(1);
  });

  it("stores a message once when the app restarts mid-send", async () => {
    const device = await renderFeedback();
    device.network.holdNextResponse(ROUTE);
    await sendFeedback(MESSAGE);

    await restartApp(device);

    expect(device.network.listRequests(ROUTE)).toHaveLength(2);
    expect(listServerFeedback(device)).toHaveLength(1);
  });
});
