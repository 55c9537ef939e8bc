import { render, screen } from "@testing-library/react-native";
import { BackHandler, Platform, Text } from "react-native";

import { Sheet } from "@/components/organisms/sheet";
import { SheetProvider } from "@/components/organisms/sheet-provider";

function ScreenWithSheet({ isOpen = true, onClose = jest.fn() }) {
  return (
    <SheetProvider>
      <Text>Screen</Text>
      {isOpen && (
        <Sheet onClose={onClose}>
          <Text>Sheet</Text>
        </Sheet>
      )}
    </SheetProvider>
  );
}

afterEach(() => jest.restoreAllMocks());

it("hides the screen behind an open sheet from screen readers", () => {
  render(<ScreenWithSheet />);

  expect(screen.queryByText("Screen")).toBeNull();
});

it("returns the screen to screen readers after the sheet closes", () => {
  render(<ScreenWithSheet />);

  screen.rerender(<ScreenWithSheet isOpen={false} />);

  expect(screen.getByText("Screen")).toBeOnTheScreen();
});

it("closes on Android Back instead of leaving the screen", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const onClose = jest.fn();
  render(<ScreenWithSheet onClose={onClose} />);

  const [, handleBackPress] = addListener.mock.lastCall;
  const isHandled = handleBackPress();

  expect(onClose).toHaveBeenCalled();
  expect(isHandled).toBe(true);
});
