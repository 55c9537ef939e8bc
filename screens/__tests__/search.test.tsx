import { screen } from "@testing-library/react-native";

import { createItem } from "@/dev/fakes/item";
import { ORGANISATION } from "@/dev/fakes/people";
import {
  MEMBER_EMAIL,
  pressButton,
  searchFor,
  submitQuery,
  typeQuery,
} from "@/testing/interactions";
import { listResultTitles, listSearchParameters } from "@/testing/queries";
import { renderSearch } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

describe("the query", () => {
  it("is sent 300 ms after typing stops", async () => {
    const device = await renderSearch();

    await typeQuery("bud");
    await advanceTime(280);
    await typeQuery("budget");
    await advanceTime(280);
    expect(listSearchParameters(device)).toEqual([]);
    await advanceTime(20);

    expect(listSearchParameters(device)).toMatchObject([{ q: "budget" }]);
  });

  it("is sent at once by the search button", async () => {
    const device = await renderSearch();

    await submitQuery("budget");

    expect(listSearchParameters(device)).toMatchObject([{ q: "budget" }]);
  });

  it("is trimmed", async () => {
    const device = await renderSearch("  budget ");

    expect(listSearchParameters(device)).toMatchObject([{ q: "budget" }]);
  });

  it.each([
    ["one character", " b "],
    ["one character of two UTF-16 units", "🎉"],
    ["201 characters", "b".repeat(201)],
  ])("is not sent with %s", async (_, query) => {
    const device = await renderSearch(query);

    expect(listSearchParameters(device)).toEqual([]);
  });

  it("is sent with 200 characters, counted in code points", async () => {
    const device = await renderSearch("🎉".repeat(200));

    expect(listSearchParameters(device)).toHaveLength(1);
  });

  it("is sent with the organisation and the user's token", async () => {
    const device = await renderSearch("budget");

    const [request] = device.network.listRequests("GET /search");
    expect(request.parameters.get("orgId")).toBe(ORGANISATION.id);
    expect(request.accessToken).toContain(MEMBER_EMAIL);
  });

  it("cancels the previous query's request", async () => {
    const device = await renderSearch();
    device.server.configure({ delayMs: 5_000 });
    await searchFor("budget");

    await searchFor("roadmap");

    const requests = device.network.listRequests("GET /search");
    expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
  });
});

describe("the results", () => {
  it("hold at most five items for each app", async () => {
    await renderSearch("budget");

    expect(screen.getAllByTestId("result-mail")).toHaveLength(5);
  });

  it("highlight the match in the title and in the snippet", async () => {
    await renderSearch("permits");

    expect(screen.getAllByTestId("highlight").map(({ props }) => props.children)).toEqual([
      "permits",
      "permits",
    ]);
  });

  it("stay while the next ones load", async () => {
    const device = await renderSearch("budget");
    device.server.configure({ delayMs: 5_000 });

    await searchFor("roadmap");

    expect(screen.getByText("Q1 budget sign-off")).toBeOnTheScreen();
  });

  it("do not return for the next query once the field was cleared", async () => {
    const device = await renderSearch("budget");
    await pressButton("Clear search");
    device.server.configure({ delayMs: 5_000 });

    await searchFor("roadmap");

    expect(screen.queryByText("Q1 budget sign-off")).toBeNull();
  });

  it("name the corrected query", async () => {
    await renderSearch("bugdet");

    expect(screen.getByText("Showing results for budget")).toBeOnTheScreen();
  });

  it("say when nothing was found", async () => {
    await renderSearch("leeds lease");

    expect(screen.getByText("Nothing found for ‘leeds lease’")).toBeOnTheScreen();
  });
});

describe("Show more", () => {
  it("loads 20 more items for that app", async () => {
    await renderSearch("budget");

    await pressButton("Show more in Mail");

    expect(listResultTitles("mail")).toHaveLength(25);
  });

  it("disappears after the last page", async () => {
    const device = await renderSearch();
    device.server.items = device.server.items.slice(0, 7);
    await searchFor("budget");

    await pressButton("Show more in Mail");

    expect(screen.queryByRole("button", { name: "Show more in Mail" })).toBeNull();
  });

  it("repeats no item when a new one shifted the pages", async () => {
    const device = await renderSearch("budget");
    device.server.items.push(
      createItem("new", { appId: "mail", title: "New budget", ageInHours: 0 }),
    );

    await pressButton("Show more in Mail");

    const titles = listResultTitles("mail");
    expect(titles).toHaveLength(24);
    expect(new Set(titles).size).toBe(24);
  });

  it("continues the corrected query", async () => {
    const device = await renderSearch("bugdet");

    await pressButton("Show more in Mail");

    expect(listSearchParameters(device).at(-1)).toMatchObject({
      q: "budget",
      apps: "mail",
      offset: "5",
    });
  });

  it("adds no late page to the results of a newer query", async () => {
    const device = await renderSearch("budget");
    const releaseResponse = device.network.holdNextResponse("GET /search");
    await pressButton("Show more in Mail");
    await searchFor("permits");

    await releaseResponse();

    expect(listResultTitles("mail")).toEqual(["Parking permits for Leeds"]);
  });
});
