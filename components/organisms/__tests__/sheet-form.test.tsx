import { render, screen } from "@testing-library/react-native";

import { SheetForm } from "@/components/organisms/sheet-form";
import { showKeyboard } from "@/testing/keyboard";

it("keeps its footer above the keyboard", () => {
  render(
    <SheetForm
      title="People"
      resetAction={{ label: "Clear", onPress: jest.fn() }}
      footer={null}
      onClose={jest.fn()}
    />,
  );

  showKeyboard(300);

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
