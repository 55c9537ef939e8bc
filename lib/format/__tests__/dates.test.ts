import { formatCompactTime, formatDate, formatRecentTime } from "@/lib/format/dates";

const NOW = new Date("2027-01-09T09:41:00");

it.each([
  ["2027-01-09T00:05:00", "00:05"],
  ["2027-01-08T23:55:00", "Fri"],
  ["2027-01-03T08:00:00", "Sun"],
  ["2027-01-02T23:00:00", "2 Jan"],
  ["2026-12-20T08:00:00", "20 Dec 2026"],
  ["2027-01-10T08:00:00", "10 Jan"],
])("formats the result time %s as %s", (time, expected) => {
  expect(formatCompactTime(time, NOW)).toBe(expected);
});

it.each([
  ["2027-01-09T08:15:00", "Today, 08:15"],
  ["2027-01-04T08:15:00", "4 Jan"],
])("formats the feedback time %s as %s", (time, expected) => {
  expect(formatRecentTime(time, NOW)).toBe(expected);
});

it("reads a day without a time as a local day", () => {
  expect(formatDate("2027-01-04")).toBe("4 Jan 2027");
});
