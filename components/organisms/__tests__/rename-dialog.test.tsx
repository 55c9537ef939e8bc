import { render, screen } from "@testing-library/react-native";

import { RenameDialog } from "@/components/organisms/rename-dialog";
import { ApiError } from "@/lib/api/errors";
import { pressButton, typeText } from "@/testing/interactions";

async function submitName(name: string, onSave = jest.fn().mockResolvedValue(undefined)) {
  render(<RenameDialog initialName="Budget" onSave={onSave} onCancel={jest.fn()} />);
  await typeText("Name", name);
  await pressButton("Save");
  return onSave;
}

it("saves the trimmed name", async () => {
  expect(await submitName("  Q1 budget ")).toHaveBeenCalledWith("Q1 budget");
});

it("counts an emoji as one of the 60 characters", async () => {
  expect(await submitName("🎉".repeat(60))).toHaveBeenCalled();
});

it.each([
  ["   ", "Enter a name."],
  ["a".repeat(61), "Use 60 characters or fewer."],
])("rejects the name %j inline", async (name, expected) => {
  await submitName(name);

  expect(screen.getByRole("alert")).toHaveTextContent(expected);
});

it("shows why a save failed", async () => {
  await submitName("Q1 budget", jest.fn().mockRejectedValue(new ApiError("network", "")));

  expect(screen.getByRole("alert")).toHaveTextContent(/Can't reach the server/);
});
