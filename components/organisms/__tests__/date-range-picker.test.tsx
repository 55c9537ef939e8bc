import { render, screen } from "@testing-library/react-native";
import { useState } from "react";

import { DateRangePicker } from "@/components/organisms/date-range-picker";
import { pressButton } from "@/testing/interactions";

function StatefulPicker({ from = null, to = null }) {
  const [range, setRange] = useState({ from, to });
  return <DateRangePicker range={range} isInvalid={false} onChange={setRange} />;
}

it("sets From to the first selected day", async () => {
  render(<StatefulPicker />);

  await pressButton("4 January 2027");

  expect(screen.getByLabelText("From, 4 Jan 2027")).toBeOnTheScreen();
});

it("sets To to the second selected day", async () => {
  render(<StatefulPicker />);

  await pressButton("4 January 2027");
  await pressButton("8 January 2027");

  expect(screen.getByLabelText("To, 8 Jan 2027")).toBeOnTheScreen();
});

it("leaves From empty when To is selected first", async () => {
  render(<StatefulPicker />);

  await pressButton("To, Any date");
  await pressButton("8 January 2027");

  expect(screen.getByLabelText("From, Any date")).toBeOnTheScreen();
});

it("empties a field when its own day is selected again", async () => {
  render(<StatefulPicker from="2027-01-04" />);

  await pressButton("4 January 2027");

  expect(screen.getByLabelText("From, Any date")).toBeOnTheScreen();
});

it("marks the days of a range that continues into the next month", async () => {
  render(<StatefulPicker from="2026-12-30" to="2027-01-02" />);

  await pressButton("Next month");

  expect(screen.getAllByRole("button", { name: /January 2027$/, selected: true })).toHaveLength(2);
});
