import { render, screen } from "@testing-library/react-native";
import Toast from "react-native-toast-message";

import { ToastHost } from "@/components/organisms/toast-host";
import { showKeyboard } from "@/testing/keyboard";

it("keeps toasts above the keyboard", () => {
  render(<ToastHost />);

  showKeyboard(300);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});
