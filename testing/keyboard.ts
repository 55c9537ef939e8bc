import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

/** Emits the events that the platform sends when its keyboard opens. */
export function showKeyboard(height: number): void {
  const event = { endCoordinates: { height } };
  act(() => {
    if (Platform.OS === "ios") DeviceEventEmitter.emit("keyboardWillShow", event);
    DeviceEventEmitter.emit("keyboardDidShow", event);
  });
}
