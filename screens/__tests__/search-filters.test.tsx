import { screen } from "@testing-library/react-native";

import {
  ADMIN_EMAIL,
  openSearch,
  pressButton,
  pressControl,
  typeText,
} from "@/testing/interactions";
import { listResultTitles, listSearchParameters } from "@/testing/queries";
import { renderSearch, renderSignedInApp } from "@/testing/render-app";
import { advanceTime } from "@/testing/time";

async function applyMoreFilter(role: string, name: string) {
  await pressButton(/^More filters/);
  await pressControl(role, name);
  await pressButton("Show results");
}

describe("the app chips", () => {
  it("leave out Mail Admin for a member", async () => {
    await renderSearch();

    expect(screen.queryByRole("radio", { name: "Mail Admin" })).toBeNull();
  });

  it("include Mail Admin for an administrator", async () => {
    await renderSignedInApp(ADMIN_EMAIL);
    await openSearch();

    expect(screen.getByRole("radio", { name: "Mail Admin" })).toBeOnTheScreen();
  });

  it("select one app at a time", async () => {
    const device = await renderSearch("budget");

    await pressControl("radio", /^Mail/);
    await pressControl("radio", /^Files/);

    expect(device.network.listRequests("GET /search").at(-1).parameters.getAll("apps")).toEqual([
      "files",
    ]);
  });

  it("keep the other apps' counts when one is selected", async () => {
    await renderSearch("budget");

    await pressControl("radio", /^Files/);

    expect(screen.getByRole("radio", { name: "Mail, 27 results" })).toBeOnTheScreen();
  });

  it("clear an item type that the selected app does not have", async () => {
    const device = await renderSearch("budget");
    await applyMoreFilter("radio", "Post");

    await pressControl("radio", /^Files/);

    expect(listSearchParameters(device).at(-1)).not.toHaveProperty("type");
  });

  it("keep an item type that the selected app has", async () => {
    const device = await renderSearch("budget");
    await applyMoreFilter("radio", "Message");

    await pressControl("radio", /^Team Chat/);

    expect(listSearchParameters(device).at(-1)).toMatchObject({ apps: "chat", type: "message" });
  });
});

describe("the contact filter", () => {
  it("finds items that any selected person owns or takes part in", async () => {
    await renderSearch("budget");

    await pressButton("People");
    await pressControl("checkbox", /^Daniel Reyes/);
    await pressControl("checkbox", /^Tomasz Wójcik/);
    await pressButton("Filter by 2 people");

    expect(listResultTitles("mail")).toEqual([
      "Q1 budget sign-off",
      "Re: Marketing budget 2027",
      "Supplier renewal terms",
    ]);
  });

  it("keeps its selection when the phone is briefly offline", async () => {
    const device = await renderSearch("budget");
    await pressButton("People");
    await pressControl("checkbox", /^Daniel Reyes/);

    await device.setOnline(false);
    await device.setOnline(true);

    expect(screen.getByRole("checkbox", { name: /^Daniel Reyes/ })).toBeChecked();
  });

  it("searches the directory", async () => {
    await renderSearch();
    await pressButton("People");

    await typeText("Name or email", "amara");
    await advanceTime(300);

    expect(screen.getByRole("checkbox")).toHaveAccessibleName(/^Amara Boateng/);
  });
});

describe("a custom date range", () => {
  async function openCustomRange() {
    await pressButton("More filters");
    await pressControl("radio", "Custom");
  }

  async function pickDate(field: RegExp, date: string) {
    await pressButton(field);
    await pressButton(date);
  }

  it("sends both days with the phone's time zone", async () => {
    const device = await renderSearch("budget");
    await openCustomRange();

    await pickDate(/^From/, "4 January 2027");
    await pickDate(/^To/, "8 January 2027");
    await pressButton("Show results");

    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    expect(listSearchParameters(device).at(-1)).toMatchObject({
      range: "custom",
      from: "2027-01-04",
      to: "2027-01-08",
      timeZone,
    });
  });

  it("is the only range that sends the time zone", async () => {
    const device = await renderSearch("budget");

    await applyMoreFilter("radio", "7 days");

    expect(listSearchParameters(device).at(-1)).not.toHaveProperty("timeZone");
  });

  it("may leave From empty", async () => {
    const device = await renderSearch("budget");
    await openCustomRange();

    await pickDate(/^To/, "8 January 2027");
    await pressButton("Show results");

    const { from, to } = listSearchParameters(device).at(-1);
    expect([from, to]).toEqual([undefined, "2027-01-08"]);
  });

  it("is rejected inline when From is after To", async () => {
    await renderSearch("budget");
    await openCustomRange();

    await pickDate(/^From/, "8 January 2027");
    await pickDate(/^To/, "4 January 2027");

    expect(screen.getByRole("alert")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Show results" })).toBeDisabled();
  });
});

describe("Clear filters", () => {
  it("keeps the query and selects All", async () => {
    await renderSearch("roadmap");
    await pressControl("radio", /^Files/);
    await applyMoreFilter("switch", "Only items I own");

    await pressButton("Clear filters");

    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
    expect(screen.getByText("#product")).toBeOnTheScreen();
  });

  it("keeps the sort order", async () => {
    const device = await renderSearch("roadmap");
    await applyMoreFilter("radio", "Newest");
    await pressControl("radio", /^Files/);

    await pressButton("Clear filters");

    expect(listSearchParameters(device).at(-1)).toMatchObject({ sort: "newest" });
  });
});
