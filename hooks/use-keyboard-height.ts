import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Android has no "will" events.
const SHOW_EVENT = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
const HIDE_EVENT = Platform.OS === "ios" ? "keyboardWillHide" : "keyboardDidHide";

/** The height that the keyboard covers, from the bottom of the screen. 0 while it is closed. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [reportedHeight, setReportedHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, (event) => setReportedHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height without the system bar beneath the keyboard; iOS includes it.
  return reportedHeight > 0 && Platform.OS === "android"
    ? reportedHeight + insets.bottom
    : reportedHeight;
}
