import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { SheetForm } from "@/components/organisms/sheet-form";

it("keeps its footer above the keyboard", () => {
  render(
    <SheetForm
      title="People"
      resetAction={{ label: "Clear", onPress: jest.fn() }}
      footer={null}
      onClose={jest.fn()}
    />,
  );

  act(() => {
    for (const eventName of ["keyboardWillShow", "keyboardDidShow"]) {
      DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } });
    }
  });

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});
