import { render, screen } from "@testing-library/react-native";

import { DefaultAppPicker } from "@/components/molecules/default-app-picker";
import { runAccessibilityAction } from "@/testing/interactions";

async function adjustFromAllApps(actionName: string) {
  const onChange = jest.fn();
  render(
    <DefaultAppPicker apps={[{ id: "mail", name: "Mail" }]} value="all" onChange={onChange} />,
  );
  await runAccessibilityAction(screen.getByRole("adjustable"), actionName);
  return onChange;
}

it("selects the next app on a screen reader's increment", async () => {
  expect(await adjustFromAllApps("increment")).toHaveBeenCalledWith("mail");
});

it("ignores a decrement on the first option", async () => {
  expect(await adjustFromAllApps("decrement")).not.toHaveBeenCalled();
});
