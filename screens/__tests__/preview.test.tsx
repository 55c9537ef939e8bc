import { screen } from "@testing-library/react-native";

import { APPS } from "@/dev/fakes/catalogue";
import { createItem } from "@/dev/fakes/item";
import { createErrorResponse } from "@/dev/fakes/responses";
import { THUMBNAIL_SVG } from "@/dev/fakes/thumbnail";
import { pressButton, searchFor } from "@/testing/interactions";
import { listSearchParameters, readStoredText } from "@/testing/queries";
import { renderSearch } from "@/testing/render-app";

const TITLE = "Lease.pdf";
const WEB_URL = "https://files.harbourline.example/lease";
const DEEP_LINK = "nextcloud://lease";
const PREVIEW_ROUTE = "GET /items/{id}/preview";

async function renderResult(fields = {}) {
  const device = await renderSearch();
  device.server.items = [
    createItem("lease", {
      appId: "files",
      title: TITLE,
      webUrl: WEB_URL,
      deepLink: DEEP_LINK,
      ...fields,
    }),
  ];
  await searchFor("lease");
  return device;
}

function openResult() {
  return pressButton(/^Lease\.pdf/);
}

describe("Preview", () => {
  it("shows a file's thumbnail", async () => {
    await renderResult({ thumbnailKey: "lease" });

    await openResult();

    const uri = `data:image/svg+xml;base64,${Buffer.from(THUMBNAIL_SVG).toString("base64")}`;
    expect(screen.getByTestId("thumbnail")).toHaveProp("source", [{ uri }]);
  });

  it("shows the file's icon in place of a truncated thumbnail", async () => {
    const device = await renderResult({ thumbnailKey: "lease", body: "" });
    const headers = { "Content-Type": "image/webp", "Content-Length": "9000" };
    device.network.replaceNextResponse(
      "GET /items/{id}/thumbnail",
      new Response("RIFF", { headers }),
    );

    await openResult();

    expect(screen.getByText("No preview for this file")).toBeOnTheScreen();
  });

  it.each([403, 404])("says that the item is no longer available after a %i", async (status) => {
    const device = await renderResult();
    device.network.replaceNextResponse(PREVIEW_ROUTE, createErrorResponse(status, "refused"));

    await openResult();

    expect(screen.getByText("This item is no longer available.")).toBeOnTheScreen();
  });

  it("removes a deleted item from the result cache", async () => {
    const device = await renderResult();
    device.server.items = [];

    await openResult();

    expect(await readStoredText()).not.toContain(TITLE);
  });

  it("removes a deleted item from the results on screen", async () => {
    const device = await renderResult();
    device.server.items = [];

    await openResult();
    await pressButton("Back to results");

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it("removes a deleted item from its chip's count", async () => {
    const device = await renderResult();
    device.server.items = [];

    await openResult();
    await pressButton("Back to results");

    expect(screen.getByRole("radio", { name: /^Files/ })).toHaveAccessibleName("Files");
  });

  it("can be retried after a proxy's 404 page", async () => {
    const device = await renderResult();
    device.network.replaceNextResponse(
      PREVIEW_ROUTE,
      new Response("<html></html>", { status: 404 }),
    );
    await openResult();

    await pressButton("Retry");

    expect(screen.getByRole("button", { name: "Open in app" })).toBeOnTheScreen();
  });

  it("returns to the same results without searching again", async () => {
    const device = await renderResult();

    await openResult();
    await pressButton("Back");

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(listSearchParameters(device)).toHaveLength(1);
  });
});

describe("Share link", () => {
  it.each([
    ["the item's web URL", WEB_URL, WEB_URL],
    ["the deep link of an item with no web URL", null, DEEP_LINK],
  ])("shares %s", async (_, webUrl, expectedUrl) => {
    const device = await renderResult({ webUrl });
    await openResult();

    await pressButton("Share link");

    expect(device.shareLink).toHaveBeenCalledWith({ title: TITLE, url: expectedUrl });
  });

  it("is hidden for an item with no link", async () => {
    await renderResult({ webUrl: null, deepLink: null });

    await openResult();

    expect(screen.queryByRole("button", { name: "Share link" })).toBeNull();
  });
});

describe("opening an item", () => {
  it("follows the deep link of a result that has no preview", async () => {
    const device = await renderResult({ previewable: false });

    await openResult();

    expect(device.openUrl).toHaveBeenCalledWith(DEEP_LINK);
  });

  it("opens the app itself for an item with no link", async () => {
    const device = await renderResult({ webUrl: null, deepLink: null });
    await openResult();

    await pressButton("Open in app");

    expect(device.openUrl).toHaveBeenCalledWith(APPS.files.launchUrl);
  });

  it.each([
    ["the item's web URL", WEB_URL, WEB_URL],
    ["the app's web URL for an item with none", null, APPS.files.webUrl],
  ])("falls back to %s", async (_, webUrl, expectedUrl) => {
    const device = await renderResult({ webUrl });
    device.openUrl.mockRejectedValue(new Error("No handler"));
    await openResult();

    await pressButton("Open in app");
    await pressButton("Open in browser");

    expect(device.openBrowser).toHaveBeenCalledWith(expectedUrl);
  });
});
