import { formatFilterSummary } from "@/lib/format/filters";
import { EMPTY_FILTERS } from "@/lib/search/filters";

const APPS = [{ id: "files", name: "Files" }];
const CONTACTS = [{ id: "daniel", name: "Daniel Reyes" }];

it.each([
  [{}, ""],
  [{ appIds: ["files"], dateRange: "d7" }, "Files · Last 7 days"],
  [{ contactIds: ["daniel"] }, "Daniel Reyes"],
  [{ contactIds: ["removed"] }, "1 person"],
  [{ contactIds: ["daniel", "priya"] }, "2 people"],
  [{ dateRange: "custom", from: "2027-01-04", to: "2027-01-08" }, "4 Jan – 8 Jan"],
  [{ dateRange: "custom", from: "2026-12-01" }, "Since 1 Dec 2026"],
  [{ dateRange: "custom", to: "2027-01-08" }, "Until 8 Jan"],
  [{ dateRange: "custom" }, ""],
  [{ itemType: "image", ownedByMe: true }, "Image · Mine"],
])("summarises %j as %j", (filters, expected) => {
  expect(
    formatFilterSummary({ filters: { ...EMPTY_FILTERS, ...filters }, contacts: CONTACTS }, APPS),
  ).toBe(expected);
});
