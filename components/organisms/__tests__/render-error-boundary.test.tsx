import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { RenderErrorBoundary } from "@/components/organisms/render-error-boundary";
import { pressButton } from "@/testing/interactions";

function renderFailingChild() {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation();
  const Child = jest.fn(() => {
    throw new Error("render failed");
  });
  render(
    <RenderErrorBoundary>
      <Child />
    </RenderErrorBoundary>,
  );
  return Child;
}

it("replaces a child that throws with an error screen", () => {
  renderFailingChild();

  expect(screen.getByText("Ninefold hit a problem")).toBeOnTheScreen();
});

it("mounts the child again on Reload", async () => {
  renderFailingChild().mockImplementation(() => <Text>Recovered</Text>);

  await pressButton("Reload");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
