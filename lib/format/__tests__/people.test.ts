import { formatGreeting, getInitials } from "@/lib/format/people";

it.each([
  ["Maya Okafor", "MO"],
  ["  chloé de la tour ", "CT"],
  ["Finance", "F"],
  ["𠮷田 愛子", "𠮷"],
  ["نور حداد", "ن"],
  ["", ""],
])("abbreviates %j to %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  ["02:00", "Good evening, Maya"],
  ["11:59", "Good morning, Maya"],
  ["12:00", "Good afternoon, Maya"],
  ["18:00", "Good evening, Maya"],
])("greets at %s with %j", (time, expected) => {
  expect(formatGreeting("Maya Okafor", new Date(`2027-01-09T${time}`))).toBe(expected);
});
